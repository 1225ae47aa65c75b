import * as v from 'valibot';

import type { SqlStatement, SqlValue } from '../services/services';

/** SQLite stores a boolean as 0 or 1. */
export const booleanColumn = v.pipe(
  v.picklist([0, 1]),
  v.transform((value) => value === 1),
);

/** The keys of `record` are column names, which never come from user input. Values are bound. */
export function createInsertStatement(
  table: 'Job' | 'Output' | 'Settings',
  record: Record<string, SqlValue | boolean>,
): Required<SqlStatement> {
  const columns = Object.keys(record).map((column) => `"${column}"`);
  const placeholders = columns.map(() => '?');
  return {
    sql: `INSERT INTO ${table} (${columns.join(', ')}) VALUES (${placeholders.join(', ')})`,
    parameters: Object.values(record).map((value) =>
      typeof value === 'boolean' ? Number(value) : value,
    ),
  };
}

export function getRelativePath(rootUri: string, uri: string): string {
  if (!uri.startsWith(rootUri)) {
    throw new RangeError(`uri (${uri}) must be inside rootUri (${rootUri})`);
  }
  return uri.slice(rootUri.length);
}
