import { proxy } from 'valtio';

import type { SettingsRepository } from '../database/settings-repository';
import type { Settings } from '../model/settings';
import { INITIAL_SETTINGS } from '../model/settings';

export class SettingsStore {
  readonly state = proxy<Settings>({ ...INITIAL_SETTINGS });

  constructor(private readonly repository: SettingsRepository) {}

  async loadSettings(): Promise<void> {
    Object.assign(this.state, await this.repository.loadSettings());
  }

  /** Shows the change at once. When saving fails, reverts it and rejects. */
  async updateSettings(change: Partial<Settings>): Promise<void> {
    const previousSettings = { ...this.state };
    Object.assign(this.state, change);
    try {
      await this.repository.saveSettings(this.state);
    } catch (error) {
      Object.assign(this.state, previousSettings);
      throw error;
    }
  }
}
