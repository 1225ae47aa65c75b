import { progressScenarios } from './progress-scenarios';
import { resultScenarios } from './result-scenarios';
import type { Scenarios } from './scenario';

export const jobScenarios: Scenarios = { ...progressScenarios, ...resultScenarios };
