import { Asset } from 'expo-media-library';

import type { Gallery } from '../services';

export const gallery: Gallery = {
  async saveFile(uri) {
    await Asset.create(uri);
  },
};
