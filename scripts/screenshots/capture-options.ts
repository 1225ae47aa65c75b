import path from 'node:path';
import { parseArgs } from 'node:util';
import * as v from 'valibot';

import { DEFAULT_VIEWPORT_NAME, VIEWPORT_NAMES } from '../../dev/automation/phone-viewports';
import { getCallerDirectory } from '../../dev/host/script-process';

const THEMES = ['dark', 'light'] as const;

const USAGE =
  'Usage: npm run screenshots -- OUTPUT_DIRECTORY [--filter REGEXP] ' +
  `[--theme ${THEMES.join('|')}|all] [--viewport ${VIEWPORT_NAMES.join('|')}|all] ` +
  '[--scale 1|2|3] [--metro-url URL]';

/** Accepts one of `choices` or `all`, and outputs a list. */
function createChoiceSchema<Choice extends string>(choices: readonly Choice[]) {
  return v.pipe(
    v.picklist([...choices, 'all']),
    v.transform((input) => choices.filter((choice) => input === 'all' || input === choice)),
  );
}

const optionsSchema = v.object({
  outputDirectory: v.pipe(
    v.string(),
    v.transform((directory) => path.resolve(getCallerDirectory(), directory)),
  ),
  filter: v.pipe(
    v.string(),
    v.transform((pattern) => new RegExp(pattern)),
  ),
  themes: createChoiceSchema(THEMES),
  viewportNames: createChoiceSchema(VIEWPORT_NAMES),
  scale: v.picklist([1, 2, 3]),
  metroUrl: v.optional(
    v.pipe(
      v.string(),
      v.url(),
      v.transform((url) => new URL(url).origin),
    ),
  ),
});

export type CaptureOptions = v.InferOutput<typeof optionsSchema>;

export function parseCaptureOptions(): CaptureOptions {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      filter: { type: 'string', default: '' },
      theme: { type: 'string', default: 'all' },
      viewport: { type: 'string', default: DEFAULT_VIEWPORT_NAME },
      scale: { type: 'string', default: '2' },
      'metro-url': { type: 'string' },
    },
  });
  const input = {
    outputDirectory: positionals[0],
    filter: values.filter,
    themes: values.theme,
    viewportNames: values.viewport,
    scale: Number(values.scale),
    metroUrl: values['metro-url'],
  };
  return v.parse(optionsSchema, input, { message: USAGE });
}
