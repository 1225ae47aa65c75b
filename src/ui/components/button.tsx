import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ColorName } from '../theme';
import { radius, sizes, spacing, useColors } from '../theme';
import { Text } from './text';
import type { TouchableProps } from './touchable';
import { Touchable } from './touchable';

const COMPACT_HEIGHT = 36;

const VARIANT_COLORS = {
  primary: { background: 'accent', content: 'onAccent' },
  secondary: { background: 'surfaceRaised', content: 'text' },
  danger: { background: 'dangerSurface', content: 'danger' },
} satisfies Record<string, { background: ColorName; content: ColorName }>;
const DISABLED_COLORS = { background: 'surfaceRaised', content: 'textMuted' } as const;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** For an action inside a card or a notice. */
  isCompact?: boolean;
  /** Replaces `icon` with a spinner. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon: Icon,
  trailingIcon: TrailingIcon,
  isCompact = false,
  isBusy = false,
  style,
  ...touchableProps
}: ButtonProps) {
  const colors = useColors();
  const { background, content } = touchableProps.disabled
    ? DISABLED_COLORS
    : VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      hitSlop={isCompact ? (sizes.touchTarget - COMPACT_HEIGHT) / 2 : 0}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background] },
        style,
      ]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={colors[content]} />}
      {!isBusy && Icon && <Icon color={colors[content]} size={sizes.icon} />}
      <Text
        variant={isCompact ? 'caption' : 'heading'}
        weight="semibold"
        color={content}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
      {TrailingIcon && <TrailingIcon color={colors[content]} size={sizes.icon} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.sheet,
  },
  compact: { minHeight: COMPACT_HEIGHT, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
