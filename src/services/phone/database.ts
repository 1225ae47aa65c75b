import type { DB, SQLBatchTuple } from '@op-engineering/op-sqlite';
import { open } from '@op-engineering/op-sqlite';

import type { Database } from '../services';

export function createDatabase(): Database {
  let connection: DB | undefined;
  // Opened on first use, so that a failure reaches the launch screen instead of crashing the entry.
  const getConnection = (): DB => (connection ??= open({ name: 'clearpost.sqlite' }));

  return {
    async executeSql(sql, parameters) {
      const { rows } = await getConnection().execute(sql, parameters);
      return rows;
    },
    async executeBatch(statements) {
      await getConnection().executeBatch(
        statements.map(({ sql, parameters }): SQLBatchTuple =>
          parameters ? [sql, parameters] : [sql],
        ),
      );
    },
  };
}
