import { exitUnlessFfmpegIsInstalled } from '../../../dev/host/ffmpeg-check';
import { startMetro } from '../../../dev/host/metro-process';

/** Playwright passes the environment on to its workers, and calls the result as the teardown. */
export default async function startSharedMetro() {
  exitUnlessFfmpegIsInstalled();
  const metro = await startMetro({ shouldWatchFiles: false });
  process.env.METRO_URL = metro.url;
  return metro.stop;
}
