import { requestPermissionsAsync } from 'expo-media-library';
import { Linking } from 'react-native';

import { systemModule } from '../../../modules/transcoder/native-modules';
import type { Permissions } from '../services';

export const permissions: Permissions = {
  async requestGalleryPermission() {
    const isWriteOnly = true;
    const { granted } = await requestPermissionsAsync(isWriteOnly, []);
    return granted;
  },
  requestNotificationPermission: () => systemModule.requestNotificationPermission(),
  openSystemSettings: () => Linking.openSettings(),
};
