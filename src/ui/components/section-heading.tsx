import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { Text } from './text';

/** Names the cards below it. */
export function SectionHeading({ title }: { title: string }) {
  return (
    <Text
      variant="caption"
      weight="semibold"
      color="textMuted"
      role="heading"
      style={styles.heading}
    >
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: {
    marginTop: spacing.md,
    marginBottom: spacing.sm,
    marginHorizontal: spacing.screen + spacing.xs,
  },
});
