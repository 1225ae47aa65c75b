import { useState } from 'react';
import type { TextInputProps } from 'react-native';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '../../../ui/components/text';
import { fontFamilies, radius, sizes, spacing, typography, useColors } from '../../../ui/theme';

/** The length of "59.9". */
const MAX_LENGTH = 4;
const MAX_FONT_SCALE = 1.3;

interface TimeInputProps extends TextInputProps {
  label: string;
  isInvalid: boolean;
}

export function TimeInput({ label, isInvalid, ...inputProps }: TimeInputProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.border;

  return (
    <View style={styles.field}>
      <Text variant="label" color="textMuted" aria-hidden style={styles.label}>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        maxLength={MAX_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        selectTextOnFocus
        cursorColor={colors.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          {
            color: colors.text,
            backgroundColor: colors.background,
            borderColor: isInvalid ? colors.danger : validBorderColor,
          },
        ]}
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, gap: spacing.xs },
  label: { paddingHorizontal: spacing.xs },
  input: {
    minHeight: sizes.button,
    padding: spacing.xs,
    borderWidth: 2,
    borderRadius: radius.lg,
    // The border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: fontFamilies.semibold,
    fontSize: typography.title.fontSize,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
  },
});
