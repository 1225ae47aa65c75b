import { formatInteger } from '../formatters';

/** Formats `count` with a regular English noun: "1 clip", "4 clips". */
export function formatCount(count: number, noun: string): string {
  return `${formatInteger(count)} ${count === 1 ? noun : `${noun}s`}`;
}
