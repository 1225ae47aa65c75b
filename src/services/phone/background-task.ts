import type { BackgroundTask } from '../../../modules/transcoder/contract';
import { backgroundTaskModule } from '../../../modules/transcoder/native-modules';

export const backgroundTask: BackgroundTask = {
  beginTask: (notification) => backgroundTaskModule.beginTask(notification),
  updateNotification: (notification) => backgroundTaskModule.updateNotification(notification),
  postNotification: (notification) => backgroundTaskModule.postNotification(notification),
  endTask: () => backgroundTaskModule.endTask(),
  addListener: (eventName, listener) =>
    backgroundTaskModule.addListener(`clearpost.${eventName}`, listener),
};
