import type { TextProps as NativeTextProps } from 'react-native';
import { Text as NativeText, StyleSheet } from 'react-native';

import type { ColorName } from '../theme';
import { fontFamilies, typography, useColors } from '../theme';

/** WCAG asks for 200%. Text that is large already grows less, as the system's own does. */
const MAX_FONT_SCALE = 2;
const MAX_LARGE_FONT_SCALE = 1.4;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  weight?: keyof typeof fontFamilies;
  color?: ColorName;
  isCentered?: boolean;
  /** For a number that changes, so that its width does not. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  isCentered = false,
  isTabular = false,
  style,
  ...textProps
}: TextProps) {
  const colors = useColors();
  const isLarge = variant === 'display' || variant === 'title';

  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? MAX_LARGE_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color] },
        weight && { fontFamily: fontFamilies[weight] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
