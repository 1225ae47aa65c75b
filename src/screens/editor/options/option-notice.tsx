import type { LucideIcon } from 'lucide-react-native';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../../ui/components/button';
import { Text } from '../../../ui/components/text';
import type { ColorName } from '../../../ui/theme';
import { radius, sizes, spacing, useColors } from '../../../ui/theme';

/** The action moves below a message that would be narrower, in points at the default text size. */
const MIN_MESSAGE_WIDTH = 140;

const TONE_COLORS = {
  neutral: { background: 'surface', icon: 'textMuted', text: 'textMuted' },
  success: { background: 'accentSurface', icon: 'accent', text: 'text' },
  warning: { background: 'warningSurface', icon: 'warning', text: 'text' },
  danger: { background: 'dangerSurface', icon: 'danger', text: 'text' },
} satisfies Record<string, Record<string, ColorName>>;

interface OptionNoticeProps {
  tone: keyof typeof TONE_COLORS;
  icon: LucideIcon;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Says what the selected options lead to, and offers the change that fixes a problem. */
export function OptionNotice({ tone, icon: Icon, message, action }: OptionNoticeProps) {
  const colors = useColors();
  const toneColors = TONE_COLORS[tone];
  const { fontScale } = useWindowDimensions();

  useEffect(() => {
    if (tone === 'warning' || tone === 'danger') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, tone]);

  return (
    <View style={[styles.notice, { backgroundColor: colors[toneColors.background] }]}>
      <View style={[styles.content, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}>
        <Icon color={colors[toneColors.icon]} size={sizes.icon} />
        <Text variant="caption" color={toneColors.text} style={styles.message}>
          {message}
        </Text>
      </View>
      {action && (
        <Button
          {...action}
          variant="secondary"
          isCompact
          style={{ backgroundColor: colors.surface }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.button,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.lg,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  message: { flex: 1 },
});
