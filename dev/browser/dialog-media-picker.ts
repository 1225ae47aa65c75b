import { host } from './host-client';
import { showPickerDialog } from './picker-dialog';
import type { MediaPicker, PickResult } from '../../src/services/services';
import { HOST_PATHS } from '../host-paths';

export const dialogMediaPicker: MediaPicker = {
  async pickMedia(kind) {
    const selection = await showPickerDialog(kind);
    if (selection === null) {
      return { status: 'cancelled' };
    }
    return selection instanceof File
      ? uploadFile(selection)
      : host.mediaPicker.pickSample.mutate(selection);
  },
};

async function uploadFile(file: File): Promise<PickResult> {
  const response = await fetch(HOST_PATHS.upload, { method: 'POST', body: file });
  return response.ok ? { status: 'picked', uri: await response.text() } : { status: 'loadFailed' };
}
