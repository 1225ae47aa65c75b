import { createExpressMiddleware } from '@trpc/server/adapters/express';
import express, { static as serveDirectory, type RequestHandler } from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { Socket } from 'node:net';
import * as v from 'valibot';

import { createFileRoutes } from './file-routes';
import type { DataPaths, HostServices } from './host-services';
import { createHostServices, getDataPaths } from './host-services';
import { PageSessions } from './page-sessions';
import { isSameOriginRequest } from './request-guard';
import { createRpcRouter } from './rpc-router';
import type { Transcoder } from '../../../modules/transcoder/contract';
import { HOST_PATHS } from '../../host-paths';
import { DEV_DIRECTORY, ILLUSTRATIONS_DIRECTORY } from '../directories';
import { SampleLibrary } from '../samples/sample-library';

const LOOPBACK_ADDRESS = '127.0.0.1';
const socketAddressSchema = v.object({ address: v.string(), port: v.number() });

interface HostOptions {
  /** 0 selects a free port. */
  port: number;
  /** Absolute. Only one running host may use it. */
  dataDirectory: string;
  metroUrl: string;
  /** Defaults to the FFmpeg transcoder. */
  transcoder?: Transcoder;
}

export interface Host {
  url: string;
  paths: DataPaths;
  services: HostServices;
  samples: SampleLibrary;
  stop: () => Promise<void>;
}

const rejectForeignRequest: RequestHandler = (request, response, next) => {
  if (!isSameOriginRequest(request)) {
    response.sendStatus(403);
    return;
  }
  // Another site's <img> and <script> elements send no `Origin`.
  response.set('Cross-Origin-Resource-Policy', 'same-origin');
  next();
};

/** Serves the stand-in services and, through a proxy to Metro, the app, on one loopback origin. */
export async function startHost(options: HostOptions): Promise<Host> {
  const paths = getDataPaths(options.dataDirectory);
  const samples = new SampleLibrary();
  const services = createHostServices(paths, samples, options.transcoder);
  const pages = new PageSessions(services.transcoder);
  const metroProxy = createProxyMiddleware({ target: options.metroUrl });
  const rpcMiddleware = createExpressMiddleware({
    router: createRpcRouter(services, pages, paths.filesDirectory),
    // The body carries a rejection. An error status would log it in the console although handled.
    responseMeta: () => ({ status: 200 }),
  });

  const app = express()
    .use(rejectForeignRequest)
    .get(HOST_PATHS.phoneFrame, (_request, response) => {
      response.sendFile('browser/phone-frame.html', { root: DEV_DIRECTORY });
    })
    .get('/favicon.ico', (_request, response) => response.sendStatus(204))
    .use(HOST_PATHS.illustrations, serveDirectory(ILLUSTRATIONS_DIRECTORY))
    .use(HOST_PATHS.rpc, rpcMiddleware)
    .use(createFileRoutes(services, paths))
    .use(metroProxy);

  // `closeAllConnections` would skip the sockets that Fast Refresh upgrades to WebSocket.
  const sockets = new Set<Socket>();
  const server = createServer(app)
    .on('connection', (socket) => {
      sockets.add(socket);
      socket.on('close', () => sockets.delete(socket));
    })
    .on('upgrade', (request, socket, head) => {
      if (isSameOriginRequest(request)) {
        metroProxy.upgrade(request, request.socket, head);
      } else {
        socket.destroy();
      }
    });
  await once(server.listen(options.port, LOOPBACK_ADDRESS), 'listening');
  const { address, port } = v.parse(socketAddressSchema, server.address());

  async function stop(): Promise<void> {
    server.close();
    for (const socket of sockets) {
      socket.destroy();
    }
    await Promise.all([pages.closeAllSessions(), samples.stopGenerating()]);
    services.database.close();
  }

  return { url: `http://${address}:${port}`, paths, services, samples, stop };
}
