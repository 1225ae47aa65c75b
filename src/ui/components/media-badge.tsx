import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useColors } from '../theme';
import { Text } from './text';

const MAX_FONT_SCALE = 1.3;

interface MediaBadgeProps {
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** A short label over a picture, such as a duration. */
export function MediaBadge({ label, style }: MediaBadgeProps) {
  const colors = useColors();

  return (
    <View style={[styles.badge, { backgroundColor: colors.mediaOverlay }, style]}>
      <Text
        variant="label"
        color="onMedia"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        isCentered
        isTabular
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.xs + 2,
    paddingVertical: 2,
    borderRadius: radius.sm,
    pointerEvents: 'none',
  },
});
