import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../ui/components/text';
import type { ColorName } from '../../ui/theme';
import { radius, sizes, spacing, useColors } from '../../ui/theme';

const TONE_COLORS = {
  neutral: { background: 'surface', icon: 'textMuted' },
  tip: { background: 'accentSurface', icon: 'accent' },
  warning: { background: 'warningSurface', icon: 'warning' },
} satisfies Record<string, { background: ColorName; icon: ColorName }>;

interface NoteCardProps {
  tone: keyof typeof TONE_COLORS;
  icon: LucideIcon;
  title: string;
  message: string;
  /** Shown under the message. */
  action?: ReactNode;
  /** Shown at the trailing edge. */
  children?: ReactNode;
}

export function NoteCard({ tone, icon: Icon, title, message, action, children }: NoteCardProps) {
  const colors = useColors();
  const toneColors = TONE_COLORS[tone];

  return (
    <View style={[styles.card, { backgroundColor: colors[toneColors.background] }]}>
      <Icon color={colors[toneColors.icon]} size={sizes.icon} />
      <View style={styles.content}>
        <View accessible>
          <Text variant="caption" weight="semibold">
            {title}
          </Text>
          <Text variant="caption">{message}</Text>
        </View>
        {action && <View style={styles.action}>{action}</View>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
  },
  content: { flex: 1, gap: spacing.sm },
  action: { alignItems: 'flex-start' },
});
