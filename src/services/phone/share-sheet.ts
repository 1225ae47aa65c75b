import { shareAsync } from 'expo-sharing';

import { systemModule } from '../../../modules/transcoder/native-modules';
import type { ShareSheet } from '../services';

export const shareSheet: ShareSheet = {
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
  // expo-sharing sends one file only.
  shareFiles: (uris, mimeType) => systemModule.shareFiles(uris, mimeType),
};
