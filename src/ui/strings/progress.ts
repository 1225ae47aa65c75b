import { formatCount } from './plural';

export const progress = {
  hide: 'Hide progress',
  ringLabel: 'Export progress',
  waiting: 'Waiting',
  starting: 'Starting',
  elapsed: 'Elapsed',
  timeLeft: 'Time left',
  unknownValue: '–',
  unknownValueLabel: 'Not known yet',
  cancelling: 'Cancelling…',
  cancelHint: 'Stops the export and goes back to the editor',
  canLeave: 'You can leave the app. Progress stays in your notifications.',
  keepOpenTitle: 'Keep Clearpost open.',
  keepOpenMessage: 'Leaving the app can pause the export.',
  notificationsOffTitle: 'Notifications are off.',
  notificationsOffMessage:
    "You can still leave the app, but we can't tell you when the export is done.",
  needed: 'Needed',
  freeNow: 'Free now',
  changeOptions: 'Change options',
  reopenFailed: "The editor couldn't open this file. Pick it again.",
  cancelledTitle: 'Export cancelled',
  cancelledMessage: 'Nothing was kept, and your original is untouched.',
  loadFailedTitle: "This didn't open",
  loadFailedMessage: "Your export couldn't be read just now. Nothing was deleted.",
  formatQueuePosition: (earlierJobCount: number) =>
    `Starts after ${formatCount(earlierJobCount, 'other export')}`,
};
