import { BYTES_PER_MB, MS_PER_SECOND } from '../model/units';

const NO_BREAK_SPACE = '\u00A0';

// An undefined locale is the phone's. The formatters are shared because they are slow to create.
const integerFormat = new Intl.NumberFormat(undefined, { maximumFractionDigits: 0 });
const decimalFormat = new Intl.NumberFormat(undefined, { maximumFractionDigits: 1 });
const percentFormat = new Intl.NumberFormat(undefined, { style: 'percent' });

export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** Keeps at most one decimal digit. */
export function formatDecimal(value: number): string {
  return decimalFormat.format(value);
}

/** Rounds down, so that only a finished job reads 100%. */
export function formatPercent(fraction: number): string {
  // Without the epsilon, 0.29 × 100 is just below 29.
  return percentFormat.format(Math.floor((fraction + Number.EPSILON) * 100) / 100);
}

/** Formats as m:ss, or h:mm:ss from one hour, to the nearest second. */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.round(durationMs / MS_PER_SECOND);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

/** Uses binary units, as the size limits do. */
export function formatFileSize(sizeBytes: number): string {
  const sizeMb = sizeBytes / BYTES_PER_MB;
  if (sizeMb >= 999.5) {
    return `${formatDecimal(sizeMb / 1024)}${NO_BREAK_SPACE}GB`;
  }
  if (sizeMb >= 100) {
    return `${formatInteger(sizeMb)}${NO_BREAK_SPACE}MB`;
  }
  if (sizeMb >= 0.95) {
    return `${formatDecimal(sizeMb)}${NO_BREAK_SPACE}MB`;
  }
  return `${formatInteger(Math.ceil(sizeMb * 1024))}${NO_BREAK_SPACE}KB`;
}

export function formatResolution(size: { width: number; height: number }): string {
  return `${size.width} × ${size.height}`;
}
