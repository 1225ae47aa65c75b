import { spawnSync } from 'node:child_process';

export function exitUnlessFfmpegIsInstalled(): void {
  for (const program of ['ffmpeg', 'ffprobe']) {
    if (spawnSync(program, ['-version']).status !== 0) {
      console.error(`${program} was not found. Install FFmpeg 5.1 or later and add it to PATH.`);
      process.exit(1);
    }
  }
}
