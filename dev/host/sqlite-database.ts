import { Database as SqliteConnection } from 'node-sqlite3-wasm';

import type { Database } from '../../src/services/services';

export interface SqliteDatabase extends Database {
  close(): void;
}

/** Opens the SQLite file at `databasePath`, or an in-memory database for `:memory:`. */
export function openSqliteDatabase(databasePath: string): SqliteDatabase {
  const connection = new SqliteConnection(databasePath);

  return {
    async executeSql(sql, parameters) {
      return connection.all(sql, parameters);
    },
    async executeBatch(statements) {
      connection.exec('BEGIN');
      try {
        for (const { sql, parameters } of statements) {
          connection.run(sql, parameters);
        }
        connection.exec('COMMIT');
      } finally {
        if (connection.inTransaction) {
          connection.exec('ROLLBACK');
        }
      }
    },
    close: () => connection.close(),
  };
}
