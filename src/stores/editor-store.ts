import { proxy } from 'valtio';

import { EditorSession } from './editor-session';
import type { SettingsStore } from './settings-store';
import type { Draft, ImportedSource } from '../jobs/draft';
import { getJobOptions } from '../jobs/draft';
import { importSource, SourceLimitError } from '../jobs/import-source';
import type { JobQueue } from '../jobs/job-queue';
import { reclaimSource } from '../jobs/reclaim-source';
import { getErrorCode } from '../model/export-error';
import type { Mode } from '../model/export-options';
import { getSourceKind } from '../model/export-options';
import type { Job } from '../model/job';
import { createDefaultOptions } from '../model/settings';
import type { SourceViolation } from '../planner/input-limits';
import type { Services } from '../services/services';

export type PickFailure = 'denied' | 'noSpace' | 'loadFailed' | 'unreadable' | SourceViolation;

export type PickState =
  | { status: 'idle' }
  /** From the moment that the system picker opens until the file is probed. */
  | { status: 'opening'; mode: Mode }
  | { status: 'failed'; mode: Mode; failure: PickFailure };

interface EditorState {
  pick: PickState;
  /** True while `reopenJob` works, during which its job is cancelled or deleted. */
  isReopening: boolean;
}

/** Opens and closes editor sessions. */
export class EditorStore {
  readonly state = proxy<EditorState>({ pick: { status: 'idle' }, isReopening: false });
  private readonly sessionsById = new Map<string, EditorSession>();

  constructor(
    private readonly services: Services,
    private readonly queue: JobQueue,
    private readonly settings: SettingsStore,
  ) {}

  findSession(sessionId: string): EditorSession | null {
    return this.sessionsById.get(sessionId) ?? null;
  }

  /** Resolves with `null` when the user cancels, or with the reason in `state.pick`. */
  async pickSource(mode: Mode): Promise<EditorSession | null> {
    if (this.state.pick.status === 'opening') {
      return null;
    }
    this.state.pick = { status: 'opening', mode };

    try {
      const kind = getSourceKind(mode);
      const result = await this.services.mediaPicker.pickMedia(kind);
      if (result.status === 'cancelled') {
        this.resetPick();
        return null;
      }
      if (result.status !== 'picked') {
        this.state.pick = { status: 'failed', mode, failure: result.status };
        return null;
      }

      const imported = await importSource(this.services, result.uri, kind);
      const durationMs = imported.source.kind === 'video' ? imported.source.durationMs : 0;
      const options = createDefaultOptions(this.settings.state, mode, durationMs);
      this.resetPick();
      return this.openSession({ ...imported, options });
    } catch (error) {
      this.state.pick = { status: 'failed', mode, failure: this.classifyPickError(error) };
      return null;
    }
  }

  resetPick(): void {
    this.state.pick = { status: 'idle' };
  }

  /**
   * Moves a job's source back to the editor with its selections. A pending job is cancelled, and a
   * failed one is deleted. Resolves with `null` when the job became done first, or for a double tap.
   */
  async reopenJob(jobId: string): Promise<EditorSession | null> {
    if (this.state.isReopening) {
      return null;
    }
    this.state.isReopening = true;
    try {
      const job = await this.queue.stopJob(jobId);
      if (job === null || job.status === 'done') {
        return null;
      }
      const reclaimed = await this.reclaimJobSource(job);
      return this.openSession({ ...reclaimed, options: getJobOptions(job) });
    } finally {
      this.state.isReopening = false;
    }
  }

  /** Called when the session's screen is gone, after Export as well as after Back. */
  async closeSession(sessionId: string): Promise<void> {
    const session = this.findSession(sessionId);
    this.sessionsById.delete(sessionId);
    await session?.deleteFiles();
  }

  /** After a rejection, a failed job still has its source for Retry, and a cancelled one has not. */
  private async reclaimJobSource(job: Job): Promise<ImportedSource> {
    if (job.status === 'cancelled') {
      return reclaimSource(this.services, job).finally(() => this.queue.cancelJob(job.id));
    }
    const reclaimed = await reclaimSource(this.services, job);
    await this.queue.deleteJob(job.id);
    return reclaimed;
  }

  private openSession(draft: Draft): EditorSession {
    const session = new EditorSession(draft, this.services, this.queue);
    this.sessionsById.set(session.id, session);
    return session;
  }

  private classifyPickError(error: unknown): PickFailure {
    if (error instanceof SourceLimitError) {
      return error.violation;
    }
    this.services.logError('pickSource failed', error);
    return getErrorCode(error) === 'no_space' ? 'noSpace' : 'unreadable';
  }
}
