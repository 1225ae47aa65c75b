// Apart from theme.ts, which imports React Native, so that Node scripts can read the palettes.

/** Controls over media look the same in both themes. */
const mediaColors = {
  media: '#000000',
  mediaOverlay: 'rgba(0, 0, 0, 0.66)',
  onMedia: '#FFFFFF',
  onMediaMuted: 'rgba(255, 255, 255, 0.4)',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export const darkColors = {
  ...mediaColors,
  background: '#0B0F0E',
  surface: '#161C1A',
  surfaceRaised: '#232B28',
  border: '#2C3632',
  text: '#F2F6F4',
  textMuted: '#9AA9A3',
  accent: '#4BE3A1',
  onAccent: '#04231A',
  accentSurface: '#12332A',
  warning: '#FFC55C',
  warningSurface: '#352A12',
  danger: '#FF8378',
  dangerSurface: '#3A1A18',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

export const lightColors: Colors = {
  ...mediaColors,
  background: '#F3F6F4',
  surface: '#FFFFFF',
  surfaceRaised: '#E6ECE9',
  border: '#D8E0DC',
  text: '#0E1714',
  textMuted: '#55655E',
  accent: '#04744F',
  onAccent: '#FFFFFF',
  accentSurface: '#D9F4E7',
  warning: '#855400',
  warningSurface: '#FFF0D1',
  danger: '#B92A1F',
  dangerSurface: '#FDE5E2',
};
