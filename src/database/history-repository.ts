import * as v from 'valibot';

import { parseJobRow } from './job-row';
import type { HistoryEntry } from '../model/history-entry';
import type { Job } from '../model/job';
import type { Database, SqlValue } from '../services/services';

const STORED_BYTES = `hasSourceCopy * sourceSizeBytes
  + (SELECT total(sizeBytes) FROM Output WHERE jobId = Job.id)`;
const NEWEST_FIRST = 'ORDER BY createdAt DESC, id DESC';

/** The read-only queries that join Job and Output. */
export class HistoryRepository {
  constructor(
    private readonly database: Database,
    private readonly rootUri: string,
  ) {}

  listNewestEntries(limit: number): Promise<HistoryEntry[]> {
    return this.queryEntries(`${NEWEST_FIRST} LIMIT ?`, [limit]);
  }

  listEntriesOlderThan(job: Job, limit: number): Promise<HistoryEntry[]> {
    const clauses = `WHERE (createdAt, id) < (?, ?) ${NEWEST_FIRST} LIMIT ?`;
    return this.queryEntries(clauses, [job.createdAt, job.id, limit]);
  }

  async findEntry(jobId: string): Promise<HistoryEntry | null> {
    const [entry] = await this.queryEntries('WHERE id = ?', [jobId]);
    return entry ?? null;
  }

  async computeTotals(): Promise<{ jobCount: number; storedBytes: number }> {
    const [row] = await this.database.executeSql(
      `SELECT count(*) AS jobCount, total(${STORED_BYTES}) AS storedBytes FROM Job`,
    );
    return v.parse(v.object({ jobCount: v.number(), storedBytes: v.number() }), row);
  }

  private async queryEntries(clauses: string, parameters: SqlValue[]): Promise<HistoryEntry[]> {
    const sql = `SELECT *, ${STORED_BYTES} AS storedBytes FROM Job ${clauses}`;
    const rows = await this.database.executeSql(sql, parameters);
    return rows.map((row) => ({
      job: parseJobRow(row, this.rootUri),
      storedBytes: v.parse(v.number(), row.storedBytes),
    }));
  }
}
