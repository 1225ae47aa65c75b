import { execFile, spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { buffer, text } from 'node:stream/consumers';
import { promisify } from 'node:util';

import { TranscoderError } from './transcoder-error';

const NO_SPACE_PATTERN = /No space left on device/;
const TRUNCATED_SOURCE_PATTERN = /File ended prematurely/;
const UNDECODABLE_SOURCE_PATTERN = /Invalid data found|Decoder .* not found|no decoder found/;
const MAX_LOG_LENGTH = 2000;

export interface FfmpegOptions {
  /** Kills the process. */
  signal?: AbortSignal;
  workingDirectory?: string;
  /** The content of the input `pipe:0`. */
  input?: Buffer;
  /** Receives the number of frames written so far. The reports occupy standard output. */
  onFrameCount?: (frameCount: number) => void;
}

/** Resolves with the standard output. Settles only after the process has exited. */
export async function runFfmpeg(
  ffmpegArguments: string[],
  { signal, workingDirectory, input, onFrameCount }: FfmpegOptions = {},
): Promise<Buffer> {
  const progressArguments = onFrameCount ? ['-progress', 'pipe:1', '-stats_period', '0.1'] : [];
  const child = spawn(
    'ffmpeg',
    ['-nostdin', '-y', '-loglevel', 'error', ...progressArguments, ...ffmpegArguments],
    { cwd: workingDirectory, signal, killSignal: 'SIGKILL' },
  );
  // A spawn failure, an abort and a broken input pipe are each followed by `close`.
  let cause: unknown;
  child.on('error', (error) => (cause = error));
  child.stdin.on('error', (error) => (cause = error)).end(input);

  if (onFrameCount) {
    createInterface(child.stdout).on('line', (line) => {
      const [key, value] = line.split('=');
      if (key === 'frame') {
        onFrameCount(Number(value));
      }
    });
  }

  const [exitCode, output, log] = await Promise.all([
    new Promise<number | null>((resolve) => child.on('close', resolve)),
    buffer(child.stdout),
    text(child.stderr),
  ]);
  const message = `ffmpeg exited with code ${String(exitCode)}: ${log.slice(-MAX_LOG_LENGTH)}`;

  // FFmpeg can exit with code 0 after either of these two failures.
  if (NO_SPACE_PATTERN.test(log)) {
    throw new TranscoderError('no_space', message);
  }
  if (TRUNCATED_SOURCE_PATTERN.test(log)) {
    throw new TranscoderError('unsupported_codec', message);
  }
  if (exitCode !== 0) {
    const code = UNDECODABLE_SOURCE_PATTERN.test(log) ? 'unsupported_codec' : 'encode_failed';
    throw new TranscoderError(code, message, { cause });
  }
  return output;
}

/** Resolves with the parsed JSON report. */
export async function runFfprobe(ffprobeArguments: string[]): Promise<unknown> {
  const allArguments = ['-loglevel', 'error', '-print_format', 'json', ...ffprobeArguments];
  const { stdout } = await promisify(execFile)('ffprobe', allArguments, { maxBuffer: Infinity });
  return JSON.parse(stdout);
}
