import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../ui/components/text';
import { strings } from '../../ui/strings';
import { radius, spacing, useColors } from '../../ui/theme';

export interface Stat {
  label: string;
  /** `null` while the value is not known. */
  value: string | null;
}

/** A card of labelled figures, side by side. */
export function StatRow({ stats }: { stats: Stat[] }) {
  const colors = useColors();

  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      {stats.map(({ label, value }, statIndex) => (
        <Fragment key={label}>
          {statIndex > 0 && <View style={[styles.divider, { backgroundColor: colors.border }]} />}
          <View
            accessible
            aria-label={`${label}: ${value ?? strings.progress.unknownValueLabel}`}
            style={[styles.stat, stats.length === 2 && styles.equalWidth]}
          >
            <Text variant="heading" isCentered isTabular>
              {value ?? strings.progress.unknownValue}
            </Text>
            <Text variant="caption" color="textMuted" isCentered>
              {label}
            </Text>
          </View>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingVertical: spacing.md + 2, borderRadius: radius.card },
  stat: { flexGrow: 1, flexShrink: 1, justifyContent: 'center', paddingHorizontal: spacing.xs },
  equalWidth: { flexBasis: 0 },
  divider: { width: 1, marginVertical: spacing.xs },
});
