import { Router } from 'express';
import { existsSync } from 'node:fs';

import { getBrowserUri, resolveBrowserUri } from './file-uris';
import type { DataPaths, HostServices } from './host-services';
import { getPlayablePath } from './playback-proxy';
import { HOST_PATHS } from '../../host-paths';

/** Receives picked files, and serves stored files with `Range` support. */
export function createFileRoutes({ mediaPicker }: HostServices, paths: DataPaths): Router {
  const routes = Router();

  routes.post(HOST_PATHS.upload, async (request, response) => {
    const pickedUri = await mediaPicker.storePickedFile(request);
    response.type('text').send(getBrowserUri(paths.filesDirectory, pickedUri));
  });

  routes.get(`${HOST_PATHS.files}/*segments`, async (request, response) => {
    let filePath = resolveBrowserUri(paths.filesDirectory, request.path);
    if (filePath === null || !existsSync(filePath)) {
      response.sendStatus(404);
      return;
    }

    // Only the player receives a proxy. A download is always the stored file.
    if (request.get('Sec-Fetch-Dest') === 'video') {
      const abortController = new AbortController();
      response.on('close', () => abortController.abort());
      try {
        filePath = await getPlayablePath(filePath, paths.proxyDirectory, abortController.signal);
      } catch (error) {
        response.status(415).type('text').send(String(error));
        return;
      }
    }
    response.vary('Sec-Fetch-Dest').sendFile(filePath, { dotfiles: 'allow' });
  });

  return routes;
}
