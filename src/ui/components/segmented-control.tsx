import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../theme';
import { radius, sizes, spacing, useColors } from '../theme';
import { Text } from './text';
import { Touchable } from './touchable';

/** More segments than this use the smaller type, to fit a narrow phone. */
const MAX_BODY_SEGMENT_COUNT = 3;
const MAX_FONT_SCALES = { body: 1.5, caption: 1.25 };

export interface SegmentedControlProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  formatValue: (value: Value) => string;
  onSelect: (value: Value) => void;
  isValueDisabled?: (value: Value) => boolean;
  trackColor?: ColorName;
}

export function SegmentedControl<Value extends string | number>({
  label,
  values,
  selectedValue,
  formatValue,
  onSelect,
  isValueDisabled,
  trackColor = 'surface',
}: SegmentedControlProps<Value>) {
  const colors = useColors();
  const textVariant = values.length > MAX_BODY_SEGMENT_COUNT ? 'caption' : 'body';

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors[trackColor] }]}
    >
      {values.map((value) => {
        const isSelected = value === selectedValue;
        const isDisabled = isValueDisabled?.(value) ?? false;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-label={formatValue(value)}
            aria-checked={isSelected}
            disabled={isDisabled}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => onSelect(value)}
            style={[
              styles.segment,
              isSelected && { backgroundColor: colors.text },
              isDisabled && styles.disabled,
            ]}
          >
            <Text
              variant={textVariant}
              weight="semibold"
              color={isSelected ? 'background' : 'textMuted'}
              maxFontSizeMultiplier={MAX_FONT_SCALES[textVariant]}
              isCentered
            >
              {formatValue(value)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radius.lg,
  },
  segment: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
  disabled: { opacity: 0.4 },
});
