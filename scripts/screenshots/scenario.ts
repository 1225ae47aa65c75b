import type { Page } from '@playwright/test';

import type { AppDriver } from '../../dev/automation/app-driver';

export interface ScenarioContext {
  /** A fresh install that is not launched yet. */
  app: AppDriver;
  page: Page;
  /** Saves the current state as `name`, in each requested theme and viewport. */
  captureScreen: (name: string) => Promise<void>;
}

export type Scenario = (context: ScenarioContext) => Promise<void>;

/** `--filter` matches the keys. */
export type Scenarios = Record<string, Scenario>;
