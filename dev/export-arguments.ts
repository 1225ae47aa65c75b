import path from 'node:path';
import { parseArgs } from 'node:util';

import type { ExportFileOptions, ExportFileRequest } from './host/export-file';
import {
  CLIP_LENGTHS_S,
  FRAMES,
  MODES,
  PHOTO_VIDEO_DURATIONS_S,
  QUALITIES,
  TARGET_APPS,
} from '../src/model/export-options';

export const USAGE = `Usage: npm run dev:export -- INPUT_FILE
  --mode ${MODES.join('|')}
  --output-directory OUTPUT_DIRECTORY
  [--clip-length-s ${CLIP_LENGTHS_S.join('|')}]
  [--quality ${QUALITIES.join('|')}]
  [--frame ${FRAMES.join('|')}]
  [--trim-start-ms N] [--trim-end-ms N]
  [--duration-s ${PHOTO_VIDEO_DURATIONS_S.join('|')}]
  [--target-app ${TARGET_APPS.join('|')}]
  [--mute]`;

const FLAGS = {
  mode: { type: 'string' },
  'output-directory': { type: 'string' },
  'clip-length-s': { type: 'string' },
  quality: { type: 'string' },
  frame: { type: 'string' },
  'trim-start-ms': { type: 'string' },
  'trim-end-ms': { type: 'string' },
  'duration-s': { type: 'string' },
  'target-app': { type: 'string' },
  mute: { type: 'boolean' },
} as const;

type ValueFlag = Exclude<keyof typeof FLAGS, 'mute'>;
type FlagValues = Partial<Record<ValueFlag, string>>;

/** Relative paths resolve against `baseDirectory`. */
export function parseExportArguments(args: string[], baseDirectory: string): ExportFileRequest {
  const { values, positionals } = parseArgs({ args, options: FLAGS, allowPositionals: true });
  const [inputPath] = positionals;
  if (inputPath === undefined || positionals.length > 1) {
    throw new TypeError(`Expected 1 INPUT_FILE, received ${positionals.length}`);
  }
  const mode = parseChoice(values, 'mode', MODES);
  const outputDirectory = values['output-directory'];
  if (!mode || !outputDirectory) {
    throw new TypeError('--mode and --output-directory are required');
  }

  const options: ExportFileOptions = {
    mode,
    ...omitUndefined({
      clipLengthS: parseChoice(values, 'clip-length-s', CLIP_LENGTHS_S),
      quality: parseChoice(values, 'quality', QUALITIES),
      frame: parseChoice(values, 'frame', FRAMES),
      trimStartMs: parseInteger(values, 'trim-start-ms'),
      trimEndMs: parseInteger(values, 'trim-end-ms'),
      photoVideoS: parseChoice(values, 'duration-s', PHOTO_VIDEO_DURATIONS_S),
      targetApp: parseChoice(values, 'target-app', TARGET_APPS),
      isMuted: values.mute,
    }),
  };
  return {
    inputPath: path.resolve(baseDirectory, inputPath),
    outputDirectory: path.resolve(baseDirectory, outputDirectory),
    options,
  };
}

function parseChoice<Choice extends string | number>(
  values: FlagValues,
  flag: ValueFlag,
  choices: readonly Choice[],
): Choice | undefined {
  const value = values[flag];
  const choice = choices.find((candidate) => String(candidate) === value);
  if (value !== undefined && choice === undefined) {
    throw new TypeError(`--${flag} (${value}) must be one of ${choices.join(', ')}`);
  }
  return choice;
}

function parseInteger(values: FlagValues, flag: ValueFlag): number | undefined {
  const value = values[flag];
  if (value === undefined) {
    return undefined;
  }
  if (!/^\d+$/.test(value)) {
    throw new TypeError(`--${flag} (${value}) must be a non-negative integer`);
  }
  return Number(value);
}

function omitUndefined(options: Partial<ExportFileOptions>): Partial<ExportFileOptions> {
  const entries = Object.entries<unknown>(options);
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}
