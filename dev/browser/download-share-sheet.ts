import type { ShareSheet } from '../../src/services/services';

/** Chromium drops downloads beyond 10 per second. */
const DOWNLOAD_INTERVAL_MS = 150;

export const downloadShareSheet: ShareSheet = {
  shareFile: downloadFile,
  async shareFiles(uris) {
    for (const uri of uris) {
      await downloadFile(uri);
      await new Promise((resolve) => setTimeout(resolve, DOWNLOAD_INTERVAL_MS));
    }
  },
};

async function downloadFile(uri: string): Promise<void> {
  const response = await fetch(uri, { method: 'HEAD' });
  if (!response.ok) {
    throw new Error(`uri (${uri}) does not exist`);
  }
  Object.assign(document.createElement('a'), { href: uri, download: '' }).click();
}
