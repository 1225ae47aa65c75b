import type { TranscodeJob, Transcoder } from '../../../modules/transcoder/contract';

/** Ties each transcode to the page that started it: closing the page is killing the app. */
export class PageSessions {
  private readonly lastJobIdByPageId = new Map<string, string | null>();

  constructor(private readonly transcoder: Transcoder) {}

  openSession(pageId: string): void {
    this.lastJobIdByPageId.set(pageId, null);
  }

  startJob(pageId: string, job: TranscodeJob): Promise<string> {
    if (!this.lastJobIdByPageId.has(pageId)) {
      throw new Error(`pageId (${pageId}) has no open event stream`);
    }
    this.lastJobIdByPageId.set(pageId, job.id);
    return this.transcoder.startJob(job);
  }

  async closeSession(pageId: string): Promise<void> {
    const jobId = this.lastJobIdByPageId.get(pageId) ?? null;
    if (jobId !== null) {
      await this.transcoder.cancelJob(jobId);
    }
    this.lastJobIdByPageId.delete(pageId);
  }

  async closeAllSessions(): Promise<void> {
    await Promise.all([...this.lastJobIdByPageId.keys()].map((id) => this.closeSession(id)));
  }
}
