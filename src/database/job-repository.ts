import * as v from 'valibot';

import { createInsertStatement, getRelativePath } from './columns';
import { parseJobRow } from './job-row';
import { createOutputInsertStatement } from './output-repository';
import type { ErrorCode } from '../model/export-error';
import type { Job } from '../model/job';
import type { Output } from '../model/output';
import type { Database, SqlValue } from '../services/services';

/**
 * Each status update names the previous status that it expects, so that of two competing updates
 * only one applies.
 */
export class JobRepository {
  constructor(
    private readonly database: Database,
    private readonly rootUri: string,
  ) {}

  async insertJob({ sourceUri, ...fields }: Job): Promise<void> {
    const sourcePath = getRelativePath(this.rootUri, sourceUri);
    const { sql, parameters } = createInsertStatement('Job', { ...fields, sourcePath });
    await this.database.executeSql(sql, parameters);
  }

  findJob(jobId: string): Promise<Job | null> {
    return this.queryJob('SELECT * FROM Job WHERE id = ?', [jobId]);
  }

  async listJobIds(): Promise<string[]> {
    const rows = await this.database.executeSql('SELECT id FROM Job');
    return rows.map((row) => v.parse(v.string(), row.id));
  }

  listPendingJobs(): Promise<Job[]> {
    return this.queryJobs("SELECT * FROM Job WHERE status IN ('queued', 'running')");
  }

  listJobsWithUnusedSource(): Promise<Job[]> {
    return this.queryJobs(
      "SELECT * FROM Job WHERE hasSourceCopy AND status IN ('done', 'cancelled')",
    );
  }

  async markJobRunning(jobId: string): Promise<void> {
    await this.database.executeSql(
      "UPDATE Job SET status = 'running', currentStep = 1 WHERE id = ? AND status = 'queued'",
      [jobId],
    );
  }

  /** Records the outputs and the status in one transaction. */
  markJobDone(jobId: string, outputs: Output[]): Promise<void> {
    return this.database.executeBatch([
      ...outputs.map((output) => createOutputInsertStatement(output, this.rootUri)),
      {
        sql: `UPDATE Job SET status = 'done', progress = 1, currentStep = totalSteps, finishedAt = ?
              WHERE id = ? AND status = 'running'`,
        parameters: [new Date().toISOString(), jobId],
      },
    ]);
  }

  async markJobFailed(jobId: string, errorCode: ErrorCode): Promise<void> {
    await this.database.executeSql(
      `UPDATE Job SET status = 'failed', errorCode = ?, finishedAt = ?
       WHERE id = ? AND status IN ('queued', 'running')`,
      [errorCode, new Date().toISOString(), jobId],
    );
  }

  async markJobCancelled(jobId: string): Promise<void> {
    await this.database.executeSql(
      `UPDATE Job SET status = 'cancelled', finishedAt = ?
       WHERE id = ? AND status IN ('queued', 'running')`,
      [new Date().toISOString(), jobId],
    );
  }

  /** Resolves with `null` when the job is not failed. */
  requeueFailedJob(jobId: string): Promise<Job | null> {
    return this.queryJob(
      `UPDATE Job
       SET status = 'queued', progress = 0, currentStep = 0, errorCode = NULL, finishedAt = NULL
       WHERE id = ? AND status = 'failed' RETURNING *`,
      [jobId],
    );
  }

  async saveProgress(jobId: string, currentStep: number, progress: number): Promise<void> {
    await this.database.executeSql(
      "UPDATE Job SET currentStep = ?, progress = ? WHERE id = ? AND status = 'running'",
      [currentStep, progress, jobId],
    );
  }

  async saveNextOutputIndex(jobId: string, index: number): Promise<void> {
    const sql = 'UPDATE Job SET nextOutputIndex = ? WHERE id = ?';
    await this.database.executeSql(sql, [index, jobId]);
  }

  async markSourceDeleted(jobId: string): Promise<void> {
    await this.database.executeSql('UPDATE Job SET hasSourceCopy = 0 WHERE id = ?', [jobId]);
  }

  /** Deletes their outputs too. */
  async deleteJobs(jobIds: string[]): Promise<void> {
    const sql = 'DELETE FROM Job WHERE id IN (SELECT value FROM json_each(?))';
    await this.database.executeSql(sql, [JSON.stringify(jobIds)]);
  }

  private async queryJobs(sql: string, parameters?: SqlValue[]): Promise<Job[]> {
    const rows = await this.database.executeSql(sql, parameters);
    return rows.map((row) => parseJobRow(row, this.rootUri));
  }

  private async queryJob(sql: string, parameters: SqlValue[]): Promise<Job | null> {
    const [job] = await this.queryJobs(sql, parameters);
    return job ?? null;
  }
}
