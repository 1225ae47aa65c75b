import { common } from './common';
import { job } from './job';
import { targetAppSheet } from './target-app-sheet';

/** All text that users see, grouped by where it appears. */
export const strings = {
  common,
  job,
  targetAppSheet,
};
