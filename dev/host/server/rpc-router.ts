import { initTRPC } from '@trpc/server';
import * as v from 'valibot';

import { getBrowserUri } from './file-uris';
import type { HostServices } from './host-services';
import { createFileSchemas, sqlStatementSchema } from './input-schemas';
import type { PageSessions } from './page-sessions';
import { streamTranscoderEvents } from './transcoder-events';
import { getErrorCode } from '../../../src/model/export-error';
import { SAMPLE_NAMES } from '../../sample-catalog';

const { router, procedure } = initTRPC.create({
  errorFormatter: ({ shape, error }) => ({
    ...shape,
    data: { ...shape.data, errorCode: getErrorCode(error.cause) },
  }),
});

export type RpcRouter = ReturnType<typeof createRpcRouter>;

/** Every call is a mutation, because a browser sends `Origin` with each POST request. */
export function createRpcRouter(
  services: HostServices,
  pages: PageSessions,
  filesDirectory: string,
) {
  const { transcoder, database, fileStorage, gallery, permissions, mediaPicker } = services;
  const { uri, transcodeJob, thumbnailRequest } = createFileSchemas(filesDirectory);
  const uriProcedure = procedure.input(uri);

  return router({
    transcoder: {
      probeMedia: uriProcedure.mutation(({ input }) => transcoder.probeMedia(input)),
      extractThumbnails: procedure
        .input(thumbnailRequest)
        .mutation(({ input }) => transcoder.extractThumbnails(input)),
      startJob: procedure
        .input(v.object({ pageId: v.string(), job: transcodeJob }))
        .mutation(({ input }) => pages.startJob(input.pageId, input.job)),
      cancelJob: procedure.input(v.string()).mutation(({ input }) => transcoder.cancelJob(input)),
      events: procedure.input(v.string()).subscription(({ input: pageId, signal }) => {
        pages.openSession(pageId);
        signal?.addEventListener('abort', () => void pages.closeSession(pageId));
        return streamTranscoderEvents(transcoder, filesDirectory, signal);
      }),
    },
    database: {
      executeSql: procedure
        .input(sqlStatementSchema)
        .mutation(({ input }) => database.executeSql(input.sql, input.parameters)),
      executeBatch: procedure
        .input(v.array(sqlStatementSchema))
        .mutation(({ input }) => database.executeBatch(input)),
    },
    fileStorage: {
      createDirectory: uriProcedure.mutation(({ input }) => fileStorage.createDirectory(input)),
      listDirectory: uriProcedure.mutation(({ input }) => fileStorage.listDirectory(input)),
      deleteDirectory: uriProcedure.mutation(({ input }) => fileStorage.deleteDirectory(input)),
      moveFile: procedure
        .input(v.object({ sourceUri: uri, destinationUri: uri }))
        .mutation(({ input }) => fileStorage.moveFile(input.sourceUri, input.destinationUri)),
      deleteFile: uriProcedure.mutation(({ input }) => fileStorage.deleteFile(input)),
      getAvailableBytes: procedure.mutation(() => fileStorage.getAvailableBytes()),
    },
    mediaPicker: {
      pickSample: procedure.input(v.picklist(SAMPLE_NAMES)).mutation(async ({ input }) => {
        const result = await mediaPicker.pickSample(input);
        return result.status === 'picked'
          ? { ...result, uri: getBrowserUri(filesDirectory, result.uri) }
          : result;
      }),
    },
    gallery: {
      saveFile: uriProcedure.mutation(({ input }) => gallery.saveFile(input)),
    },
    permissions: {
      requestGalleryPermission: procedure.mutation(() => permissions.requestGalleryPermission()),
      requestNotificationPermission: procedure.mutation(() =>
        permissions.requestNotificationPermission(),
      ),
    },
    backgroundTask: {
      beginTask: procedure.mutation(() => services.backgroundTask.beginTask()),
    },
  });
}
