import * as v from 'valibot';

import { booleanColumn, createInsertStatement } from './columns';
import { CLIP_LENGTHS_S, FRAMES, QUALITIES, TARGET_APPS } from '../model/export-options';
import type { Settings } from '../model/settings';
import { INITIAL_SETTINGS } from '../model/settings';
import type { Database } from '../services/services';

const settingsRowSchema = v.object({
  defaultClipLengthS: v.picklist(CLIP_LENGTHS_S),
  defaultQuality: v.picklist(QUALITIES),
  defaultFrame: v.picklist(FRAMES),
  defaultTargetApp: v.picklist(TARGET_APPS),
  tipDismissed: booleanColumn,
});

export class SettingsRepository {
  constructor(private readonly database: Database) {}

  async loadSettings(): Promise<Settings> {
    const [row] = await this.database.executeSql('SELECT * FROM Settings');
    return row === undefined ? INITIAL_SETTINGS : v.parse(settingsRowSchema, row);
  }

  /** The table holds one row, which an insert replaces. */
  async saveSettings(settings: Settings): Promise<void> {
    const { sql, parameters } = createInsertStatement('Settings', { id: 1, ...settings });
    await this.database.executeSql(sql, parameters);
  }
}
