import { MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '../../../model/units';
import type { TimeRange } from '../../../planner/clip-ranges';
import { formatDecimal, formatDuration } from '../../../ui/formatters';

const TIMECODE_PRECISION_MS = 100;

/** The text of each input of the exact-time sheet. */
export interface TimeFields {
  hours: string;
  minutes: string;
  seconds: string;
}

export type ParsedTime =
  { status: 'valid'; timeMs: number } | { status: 'notANumber' | 'outOfRange' };

/** Formats as `formatDuration` does, but keeps tenths of a second: "1:15", "1:15.5". */
export function formatTimecode(timeMs: number): string {
  const roundedMs = roundTimeMs(timeMs);
  const fractionMs = roundedMs % MS_PER_SECOND;
  // Without its leading zero, "0.5" is the locale's separator and the digit, and "0" is empty.
  const fractionText = formatDecimal(fractionMs / MS_PER_SECOND).slice(1);
  return `${formatDuration(roundedMs - fractionMs)}${fractionText}`;
}

/** Formats the whole seconds that have played, so that it never exceeds the end's timecode. */
export function formatPosition(positionMs: number): string {
  return formatDuration(positionMs - (positionMs % MS_PER_SECOND));
}

/** Returns the inputs that a time within `limits` needs. */
export function getFieldNames(limits: TimeRange): (keyof TimeFields)[] {
  const needsHours = roundTimeMs(limits.endMs) >= MS_PER_HOUR;
  return needsHours ? ['hours', 'minutes', 'seconds'] : ['minutes', 'seconds'];
}

export function createTimeFields(timeMs: number): TimeFields {
  const roundedMs = roundTimeMs(timeMs);
  return {
    hours: String(Math.floor(roundedMs / MS_PER_HOUR)),
    minutes: String(Math.floor((roundedMs % MS_PER_HOUR) / MS_PER_MINUTE)),
    seconds: String((roundedMs % MS_PER_MINUTE) / MS_PER_SECOND),
  };
}

export function parseTimeFields(fields: TimeFields, limits: TimeRange): ParsedTime {
  const timeMs = roundTimeMs(
    parseField(fields.hours) * MS_PER_HOUR +
      parseField(fields.minutes) * MS_PER_MINUTE +
      parseField(fields.seconds) * MS_PER_SECOND,
  );
  if (Number.isNaN(timeMs)) {
    return { status: 'notANumber' };
  }

  // A limit is displayed rounded, so its rounded value stands for the exact one.
  const limitMs = [limits.startMs, limits.endMs].find((exactMs) => roundTimeMs(exactMs) === timeMs);
  if (limitMs !== undefined) {
    return { status: 'valid', timeMs: limitMs };
  }
  const isInsideLimits = timeMs > limits.startMs && timeMs < limits.endMs;
  return isInsideLimits ? { status: 'valid', timeMs } : { status: 'outOfRange' };
}

/** An empty field is 0. The decimal keypad has a comma in many locales. */
function parseField(text: string): number {
  const numberText = text.trim().replace(',', '.');
  return /^[\d.]*$/.test(numberText) ? Number(numberText) : NaN;
}

function roundTimeMs(timeMs: number): number {
  return Math.round(timeMs / TIMECODE_PRECISION_MS) * TIMECODE_PRECISION_MS;
}
