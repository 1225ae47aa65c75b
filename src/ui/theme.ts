import type { TextStyle } from 'react-native';
import { useColorScheme } from 'react-native';

import type { Colors } from './colors';
import { darkColors, lightColors } from './colors';

export type { ColorName } from './colors';

/** The theme follows the system. */
export function useColors(): Colors {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, screen: 16 };

export const radius = { sm: 8, md: 12, lg: 16, card: 20, sheet: 28, pill: 999 };

export const sizes = { button: 56, touchTarget: 48, icon: 20, iconSmall: 16 };

/** Reanimated skips a timed animation when the system asks for reduced motion. */
export const TRANSITION_MS = 200;

export const fontFamilies = {
  regular: 'Geist_400Regular',
  medium: 'Geist_500Medium',
  semibold: 'Geist_600SemiBold',
  bold: 'Geist_700Bold',
};

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 56, lineHeight: 60, letterSpacing: -1.5 },
  title: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: fontFamilies.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

/** With more clips than this, the status ring and the segment bar are continuous. */
export const MAX_SEGMENT_COUNT = 12;
