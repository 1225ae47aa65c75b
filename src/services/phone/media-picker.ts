import { launchImageLibrary } from 'react-native-image-picker';

import type { MediaPicker } from '../services';

export const mediaPicker: MediaPicker = {
  async pickMedia(kind) {
    const response = await launchImageLibrary({
      mediaType: kind === 'video' ? 'video' : 'photo',
      selectionLimit: 1,
      // With any other value of these two, the picker re-encodes the file.
      assetRepresentationMode: 'current',
      quality: 1,
    });

    if (response.didCancel) {
      return { status: 'cancelled' };
    }
    if (response.errorCode === 'permission') {
      return { status: 'denied' };
    }
    // The files in patches/ add this message.
    if (response.errorMessage === 'no_space') {
      return { status: 'noSpace' };
    }
    const uri = response.assets?.[0]?.uri;
    return uri ? { status: 'picked', uri } : { status: 'loadFailed' };
  },
};
