import { darkColors, lightColors } from './colors';

/** Each text colour with every background that the app puts it on. */
const COLOR_PAIRS = [
  ['text', 'background'],
  ['text', 'surface'],
  ['text', 'surfaceRaised'],
  ['text', 'accentSurface'],
  ['text', 'warningSurface'],
  ['text', 'dangerSurface'],
  ['textMuted', 'background'],
  ['textMuted', 'surface'],
  ['textMuted', 'surfaceRaised'],
  ['textMuted', 'accentSurface'],
  ['accent', 'background'],
  ['accent', 'surface'],
  ['accent', 'accentSurface'],
  ['onAccent', 'accent'],
  ['warning', 'background'],
  ['warning', 'surface'],
  ['warning', 'warningSurface'],
  ['danger', 'background'],
  ['danger', 'surface'],
  ['danger', 'dangerSurface'],
];

/** WCAG's relative luminance of a #RRGGBB colour. */
function computeLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(firstColor, secondColor) {
  const luminances = [computeLuminance(firstColor), computeLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['dark', darkColors],
  ['light', lightColors],
])('%s theme', (_themeName, colors) => {
  it.each(COLOR_PAIRS)('gives %s on %s a contrast of at least 4.5:1', (foreground, background) => {
    expect(computeContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      4.5,
    );
  });
});
