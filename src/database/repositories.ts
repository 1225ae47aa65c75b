import { HistoryRepository } from './history-repository';
import { JobRepository } from './job-repository';
import { OutputRepository } from './output-repository';
import { SettingsRepository } from './settings-repository';
import type { Database } from '../services/services';

export interface Repositories {
  jobs: JobRepository;
  outputs: OutputRepository;
  history: HistoryRepository;
  settings: SettingsRepository;
}

/** `rootUri` is the app storage that stored paths are relative to. */
export function createRepositories(database: Database, rootUri: string): Repositories {
  return {
    jobs: new JobRepository(database, rootUri),
    outputs: new OutputRepository(database, rootUri),
    history: new HistoryRepository(database, rootUri),
    settings: new SettingsRepository(database),
  };
}
