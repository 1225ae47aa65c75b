import { Fragment } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '../../ui/components/text';
import { strings } from '../../ui/strings';
import { radius, spacing, useColors } from '../../ui/theme';

/** Larger text would break inside its words. */
const MAX_ROW_FONT_SCALE = 1.4;
const MAX_LIST_ITEM_HEIGHT = 72;

export interface Stat {
  label: string;
  /** `null` while the value is not known. */
  value: string | null;
}

/** A card of labelled figures, side by side. */
export function StatRow({ stats }: { stats: Stat[] }) {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  if (fontScale > MAX_ROW_FONT_SCALE) {
    return <StatList stats={stats} />;
  }

  return (
    <View style={[styles.row, { backgroundColor: colors.surface }]}>
      {stats.map((stat, statIndex) => (
        <Fragment key={stat.label}>
          {statIndex > 0 && (
            <View style={[styles.rowDivider, { backgroundColor: colors.border }]} />
          )}
          <View
            accessible
            aria-label={formatAccessibilityLabel(stat)}
            style={[styles.rowItem, stats.length === 2 && styles.equalWidth]}
          >
            <Text variant="heading" isCentered isTabular>
              {stat.value ?? strings.progress.unknownValue}
            </Text>
            <Text variant="caption" color="textMuted" isCentered>
              {stat.label}
            </Text>
          </View>
        </Fragment>
      ))}
    </View>
  );
}

/** The same figures, one under another. The card grows into free height. */
export function StatList({ stats }: { stats: Stat[] }) {
  const colors = useColors();
  const maxHeight = stats.length * MAX_LIST_ITEM_HEIGHT * useWindowDimensions().fontScale;

  return (
    <View style={[styles.list, { maxHeight, backgroundColor: colors.surface }]}>
      {stats.map((stat, statIndex) => (
        <View
          key={stat.label}
          accessible
          aria-label={formatAccessibilityLabel(stat)}
          style={[
            styles.listItem,
            statIndex > 0 && styles.listDivider,
            { borderColor: colors.border },
          ]}
        >
          <Text color="textMuted">{stat.label}</Text>
          <Text weight="semibold" isTabular style={styles.listValue}>
            {stat.value ?? strings.progress.unknownValue}
          </Text>
        </View>
      ))}
    </View>
  );
}

function formatAccessibilityLabel({ label, value }: Stat): string {
  return `${label}: ${value ?? strings.progress.unknownValueLabel}`;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingVertical: spacing.md + 2, borderRadius: radius.card },
  rowItem: { flexGrow: 1, flexShrink: 1, justifyContent: 'center', paddingHorizontal: spacing.xs },
  equalWidth: { flexBasis: 0 },
  rowDivider: { width: 1, marginVertical: spacing.xs },
  list: { flexGrow: 1, paddingHorizontal: spacing.lg, borderRadius: radius.card },
  listItem: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm + 1,
  },
  listDivider: { borderTopWidth: StyleSheet.hairlineWidth },
  listValue: { flex: 1, textAlign: 'right' },
});
