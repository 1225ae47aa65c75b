import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ColorName } from '../theme';
import { radius, sizes, useColors } from '../theme';
import type { TouchableProps } from './touchable';
import { Touchable } from './touchable';

const DIAMETER = 44;

const VARIANT_COLORS = {
  surface: { background: 'surface', content: 'text' },
  media: { background: 'mediaOverlay', content: 'onMedia' },
  accent: { background: 'accent', content: 'onAccent' },
  danger: { background: 'dangerSurface', content: 'danger' },
} satisfies Record<string, { background: ColorName; content: ColorName }>;

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  /** Read by a screen reader. */
  label: string;
  variant?: keyof typeof VARIANT_COLORS;
  /** Draws a solid icon, as for play and pause. */
  isFilled?: boolean;
  isBusy?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  variant = 'surface',
  isFilled = false,
  isBusy = false,
  style,
  ...touchableProps
}: IconButtonProps) {
  const colors = useColors();
  const { background, content } = VARIANT_COLORS[variant];
  const color = colors[content];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      hitSlop={(sizes.touchTarget - DIAMETER) / 2}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
      {...touchableProps}
    >
      {isBusy ? (
        <ActivityIndicator color={color} />
      ) : (
        <Icon color={color} fill={isFilled ? color : 'none'} size={sizes.icon} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
