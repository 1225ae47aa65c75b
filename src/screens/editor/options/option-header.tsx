import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '../../../ui/components/text';
import { sizes, spacing } from '../../../ui/theme';

/** `children` move above text that would be narrower, in points at the default text size. */
const MIN_TEXT_WIDTH = 110;

interface OptionHeaderProps {
  title: string;
  /** Short lines below the title. The row has room for one, so its appearance moves no control. */
  hints?: string[];
  /** Shown at the trailing edge. */
  children?: ReactNode;
}

export function OptionHeader({ title, hints = [], children }: OptionHeaderProps) {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.header}>
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <Text variant="caption" weight="medium" color="textMuted">
          {title}
        </Text>
        {hints.map((hint) => (
          <Text key={hint} variant="label" color="warning">
            {hint}
          </Text>
        ))}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.sm,
    // The row's own height separates it from the section above.
    marginTop: -spacing.md,
    paddingHorizontal: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
