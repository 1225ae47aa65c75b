import { once } from 'node:events';
import { existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, request } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { startHost } from './start-host';

const INSIDE_URI = '/host/files/app/inside.txt';
const OUTSIDE_URI = '/host/files/../outside.txt';
const UPGRADE_HEADERS = { connection: 'Upgrade', upgrade: 'websocket' };

let metro;
let hostOptions;
let host;

const getDataPath = (relativePath) => path.join(hostOptions.dataDirectory, relativePath);

async function sendRequest(urlPath, headers = {}, body = undefined) {
  const method = body === undefined ? 'GET' : 'POST';
  const outgoing = request(host.url, { path: urlPath, method, headers, agent: false }).end(body);
  const [response] = await once(outgoing, 'response');
  return { status: response.statusCode, body: await text(response) };
}

async function callProcedure(name, input) {
  const headers = { 'content-type': 'application/json', origin: host.url };
  return JSON.parse((await sendRequest(`/host/rpc/${name}`, headers, JSON.stringify(input))).body);
}

async function requestUpgrade(origin) {
  const outgoing = request(host.url, { headers: { ...UPGRADE_HEADERS, origin } }).end();
  const [response, socket] = await once(outgoing, 'upgrade');
  socket.destroy();
  return response.statusCode;
}

beforeEach(async () => {
  metro = createServer((_request, response) => response.end('bundle'));
  metro.on('upgrade', (_request, socket) => {
    socket.end('HTTP/1.1 101 Switching\r\nConnection: Upgrade\r\nUpgrade: websocket\r\n\r\n');
  });
  await once(metro.listen(0, '127.0.0.1'), 'listening');
  hostOptions = {
    port: 0,
    dataDirectory: mkdtempSync(path.join(tmpdir(), '.clearpost-')),
    metroUrl: `http://127.0.0.1:${metro.address().port}`,
  };
  host = await startHost(hostOptions);
  writeFileSync(getDataPath('files/app/inside.txt'), '0123456789');
  writeFileSync(getDataPath('outside.txt'), 'outside');
});

afterEach(async () => {
  await host.stop();
  metro.close();
  rmSync(hostOptions.dataDirectory, { recursive: true });
});

describe('origin guard', () => {
  it('listens on loopback', () => {
    expect(new URL(host.url).hostname).toBe('127.0.0.1');
  });

  it('forwards a same-origin request to Metro', async () => {
    expect(await sendRequest('/', { origin: host.url })).toEqual({ status: 200, body: 'bundle' });
  });

  it.each([
    { origin: 'https://site.example' },
    { origin: 'http://127.0.0.1:1' },
    { origin: 'null' },
    { host: 'site.example:80' },
    { host: 'localhost.site.example:80', origin: 'http://localhost.site.example:80' },
  ])('rejects the headers %j', async (headers) => {
    expect((await sendRequest(INSIDE_URI, headers)).status).toBe(403);
  });

  it('forwards a same-origin WebSocket to Metro', async () => {
    expect(await requestUpgrade(host.url)).toBe(101);
  });

  it('closes a WebSocket from a foreign origin', async () => {
    await expect(requestUpgrade('https://site.example')).rejects.toThrow('socket hang up');
  });
});

describe('path guard', () => {
  const escapingUris = [
    OUTSIDE_URI,
    '/host/files/%2e%2e/outside.txt',
    '/host/files/app%2f..%2f..%2foutside.txt',
    '/host/files/../files-sibling',
    '/host/files/app/..',
  ];
  const pathError = { message: 'uri must be inside the files directory' };
  const buildJobInput = (sourceUri, outputUri) => ({
    pageId: 'page',
    job: { id: 'job', sourceUri, steps: [{ kind: 'remux', outputUri, creationTimeMs: 0 }] },
  });
  const buildThumbnailInput = (sourceUri, outputUri) => ({
    sourceUri,
    maxSidePx: 8,
    toleranceMs: 0,
    thumbnails: [{ timeMs: 0, outputUri }],
  });

  it.each(escapingUris)('does not serve %s', async (uri) => {
    expect((await sendRequest(uri)).status).toBe(404);
  });

  it.each(escapingUris)('does not delete %s', async (uri) => {
    const { error } = await callProcedure('fileStorage.deleteDirectory', uri);

    expect(error).toMatchObject(pathError);
  });

  it.each(['', 'file://', '/host/files/'])('keeps a file named "%s" + its path', async (prefix) => {
    await callProcedure('fileStorage.deleteFile', prefix + getDataPath('outside.txt'));

    expect(existsSync(getDataPath('outside.txt'))).toBe(true);
  });

  it.each([
    ['gallery.saveFile', OUTSIDE_URI],
    ['fileStorage.moveFile', { sourceUri: OUTSIDE_URI, destinationUri: INSIDE_URI }],
    ['fileStorage.moveFile', { sourceUri: INSIDE_URI, destinationUri: OUTSIDE_URI }],
    ['transcoder.probeMedia', OUTSIDE_URI],
    ['transcoder.startJob', buildJobInput(OUTSIDE_URI, INSIDE_URI)],
    ['transcoder.startJob', buildJobInput(INSIDE_URI, OUTSIDE_URI)],
    ['transcoder.extractThumbnails', buildThumbnailInput(OUTSIDE_URI, INSIDE_URI)],
    ['transcoder.extractThumbnails', buildThumbnailInput(INSIDE_URI, OUTSIDE_URI)],
  ])('rejects an outside URI in %s', async (name, input) => {
    expect((await callProcedure(name, input)).error).toMatchObject(pathError);
  });

  it.each(['VACUUM INTO ?', 'ATTACH ? AS copy', '/* SELECT */ VACUUM INTO ?'])(
    'rejects the SQL statement %s',
    async (sql) => {
      const parameters = [getDataPath('copy.sqlite')];

      const { error } = await callProcedure('database.executeSql', { sql, parameters });

      expect(error.data.code).toBe('BAD_REQUEST');
    },
  );
});

it('serves a byte range', async () => {
  const response = await sendRequest(INSIDE_URI, { range: 'bytes=2-4' });

  expect(response).toEqual({ status: 206, body: '234' });
});

it('stores an upload where the app can move it', async () => {
  const { body: sourceUri } = await sendRequest('/host/upload', {}, 'picked');

  await callProcedure('fileStorage.moveFile', { sourceUri, destinationUri: INSIDE_URI });

  expect(readFileSync(getDataPath('files/app/inside.txt'), 'utf8')).toBe('picked');
});

it('passes on the code of a transcoder rejection', async () => {
  const { error } = await callProcedure('transcoder.probeMedia', '/host/files/app/absent.mp4');

  expect(error.data.errorCode).toBe('source_missing');
});

it('opens a database that a killed host left locked', async () => {
  await callProcedure('database.executeSql', { sql: 'PRAGMA user_version = 7' });
  await host.stop();
  mkdirSync(getDataPath('clearpost.sqlite.lock'));

  host = await startHost(hostOptions);

  const { result } = await callProcedure('database.executeSql', { sql: 'PRAGMA user_version' });
  expect(result.data).toEqual([{ user_version: 7 }]);
});
