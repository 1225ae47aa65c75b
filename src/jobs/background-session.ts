import { throwIfAborted, waitForAbort } from './cancellation';
import {
  createFinishedNotification,
  createPausedNotification,
  createProgressNotification,
} from './job-notifications';
import type { Subscription } from '../../modules/transcoder/contract';
import { getErrorCode } from '../model/export-error';
import type { Job } from '../model/job';
import type { JobProgress } from '../model/job-progress';
import { createInitialProgress } from '../model/job-progress';
import type { Services } from '../services/services';

/** What the Progress screen may promise about leaving the app. */
export interface BackgroundCapabilities {
  /** `null` until the first background task has begun. */
  canRunInBackground: boolean | null;
  canPostNotifications: boolean;
}

/** Holds the background task while the queue works, and keeps its notifications current. */
export class BackgroundSession {
  private isTaskActive = false;

  constructor(
    private readonly services: Services,
    private readonly onCapabilitiesChange: (change: Partial<BackgroundCapabilities>) => void,
  ) {}

  /** Does nothing while the task is active, so one task spans consecutive jobs. */
  async beginTask(job: Job): Promise<void> {
    if (this.isTaskActive) {
      return;
    }
    this.isTaskActive = true;
    const notification = createProgressNotification(job, createInitialProgress(job));
    this.onCapabilitiesChange(await this.services.backgroundTask.beginTask(notification));

    // Not awaited: the job runs while the system prompt is open, whatever the answer.
    this.services.permissions.requestNotificationPermission().then(
      (isGranted) => this.onCapabilitiesChange({ canPostNotifications: isGranted }),
      (error: unknown) => this.services.logError('requestNotificationPermission failed', error),
    );
  }

  async endTask(): Promise<void> {
    if (this.isTaskActive) {
      this.isTaskActive = false;
      await this.services.backgroundTask.endTask();
    }
  }

  showProgress(job: Job, progress: JobProgress): void {
    this.services.backgroundTask.updateNotification(createProgressNotification(job, progress));
  }

  async notifyJobFinished(job: Job): Promise<void> {
    const hasOutcome = job.status === 'done' || job.status === 'failed';
    if (hasOutcome && !this.services.appState.isInForeground()) {
      await this.services.backgroundTask.postNotification(createFinishedNotification(job));
    }
  }

  /** Repeats `operation` in the foreground each time that leaving the app interrupts it. */
  async retryAfterInterruption<Result>(
    job: Job,
    signal: AbortSignal,
    operation: () => Promise<Result>,
  ): Promise<Result> {
    const { appState, backgroundTask } = this.services;
    let hasLeftForeground = !appState.isInForeground();
    const subscription = appState.addChangeListener(() => {
      hasLeftForeground ||= !appState.isInForeground();
    });
    try {
      return await operation();
    } catch (error) {
      if (getErrorCode(error) !== 'interrupted' || !hasLeftForeground) {
        throw error;
      }
    } finally {
      subscription.remove();
    }

    if (!appState.isInForeground()) {
      await backgroundTask.postNotification(createPausedNotification(job));
    }
    await this.endTask();
    await this.waitForForeground(signal);
    await this.beginTask(job);
    return this.retryAfterInterruption(job, signal, operation);
  }

  private async waitForForeground(signal: AbortSignal): Promise<void> {
    const { appState } = this.services;
    while (!appState.isInForeground() && !signal.aborted) {
      let subscription: Subscription | undefined;
      const stateChange = new Promise<void>((resolve) => {
        subscription = appState.addChangeListener(resolve);
      });
      await Promise.race([stateChange, waitForAbort(signal)]);
      subscription?.remove();
    }
    throwIfAborted(signal);
  }
}
