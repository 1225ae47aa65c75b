import { once } from 'node:events';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { DEFAULT_DATA_DIRECTORY } from './host/directories';
import { exitUnlessFfmpegIsInstalled } from './host/ffmpeg-check';
import { startMetro } from './host/metro-process';
import { createInterruptSignal, getCallerDirectory } from './host/script-process';
import { startHost } from './host/server/start-host';
import { HOST_PATHS } from './host-paths';

async function runDevEntry(): Promise<void> {
  const { values } = parseArgs({
    options: {
      port: { type: 'string', default: '0' },
      'data-directory': { type: 'string', default: DEFAULT_DATA_DIRECTORY },
    },
  });
  const stopRequest = once(createInterruptSignal(), 'abort');

  const metro = await startMetro({ shouldWatchFiles: true });
  try {
    const host = await startHost({
      port: Number(values.port),
      dataDirectory: path.resolve(getCallerDirectory(), values['data-directory']),
      metroUrl: metro.url,
    });
    console.log(`Clearpost is running at ${host.url}${HOST_PATHS.phoneFrame}`);
    metro.output.on('line', console.log);
    host.samples.generateAllSamples().catch(console.error);

    await Promise.race([stopRequest, metro.exit]).finally(host.stop);
  } finally {
    await metro.stop();
  }
}

exitUnlessFfmpegIsInstalled();
runDevEntry().catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
});
