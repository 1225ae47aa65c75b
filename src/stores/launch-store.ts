import { proxy } from 'valtio';

interface LaunchState {
  status: 'loading' | 'ready' | 'failed';
}

export class LaunchStore {
  readonly state = proxy<LaunchState>({ status: 'loading' });

  constructor(private readonly loadStoredData: () => Promise<void>) {}

  /** The entry point calls this once per runtime; after a rejection, the Retry button does. */
  async launchApp(): Promise<void> {
    try {
      await this.loadStoredData();
      this.state.status = 'ready';
    } catch (error) {
      this.state.status = 'failed';
      throw error;
    }
  }
}
