import { about } from './about';
import { common } from './common';
import { deleteJobSheet } from './delete-job-sheet';
import { editor } from './editor';
import { history } from './history';
import { home } from './home';
import { job } from './job';
import { pickFailure } from './pick-failure';
import { progress } from './progress';
import { result } from './result';
import { root } from './root';
import { settings } from './settings';
import { targetAppSheet } from './target-app-sheet';

/** All text that users see, grouped by where it appears. */
export const strings = {
  about,
  common,
  deleteJobSheet,
  editor,
  history,
  home,
  job,
  pickFailure,
  progress,
  result,
  root,
  settings,
  targetAppSheet,
};
