import * as v from 'valibot';

import { booleanColumn, createInsertStatement, getRelativePath } from './columns';
import type { Output } from '../model/output';
import type { Database, SqlStatement } from '../services/services';

const outputRowSchema = v.object({
  id: v.string(),
  jobId: v.string(),
  index: v.number(),
  filePath: v.string(),
  kind: v.picklist(['video', 'image']),
  durationMs: v.nullable(v.number()),
  width: v.number(),
  height: v.number(),
  sizeBytes: v.number(),
  meetsTargetApp: booleanColumn,
  savedToGallery: booleanColumn,
});

export class OutputRepository {
  constructor(
    private readonly database: Database,
    private readonly rootUri: string,
  ) {}

  async listOutputs(jobId: string): Promise<Output[]> {
    const sql = 'SELECT * FROM Output WHERE jobId = ? ORDER BY "index"';
    const rows = await this.database.executeSql(sql, [jobId]);
    return rows.map((row) => {
      const { filePath, ...fields } = v.parse(outputRowSchema, row);
      return { ...fields, fileUri: this.rootUri + filePath };
    });
  }

  async markOutputSaved(outputId: string): Promise<void> {
    await this.database.executeSql('UPDATE Output SET savedToGallery = 1 WHERE id = ?', [outputId]);
  }
}

/** Outputs are inserted only in the transaction that marks their job done. */
export function createOutputInsertStatement(output: Output, rootUri: string): SqlStatement {
  const { fileUri, ...fields } = output;
  return createInsertStatement('Output', {
    ...fields,
    filePath: getRelativePath(rootUri, fileUri),
  });
}
