import { proxy } from 'valtio';

import type { Services } from '../services/services';

interface LaunchState {
  status: 'loading' | 'ready' | 'failed';
}

export class LaunchStore {
  readonly state = proxy<LaunchState>({ status: 'loading' });

  constructor(
    private readonly services: Services,
    private readonly loadStoredData: () => Promise<void>,
  ) {}

  /** The entry point calls this once per runtime; after a failure, the Retry button does. */
  async launchApp(): Promise<void> {
    this.state.status = 'loading';
    try {
      await this.loadStoredData();
      this.state.status = 'ready';
    } catch (error) {
      this.services.logError('launchApp failed', error);
      this.state.status = 'failed';
    }
  }
}
