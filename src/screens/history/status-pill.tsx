import { StyleSheet, View } from 'react-native';

import type { JobStatus } from '../../model/job';
import { Text } from '../../ui/components/text';
import { strings } from '../../ui/strings';
import type { ColorName } from '../../ui/theme';
import { radius, spacing, useColors } from '../../ui/theme';

type PillStatus = Exclude<JobStatus, 'running'>;

const MAX_FONT_SCALE = 1.3;

const STATUS_COLORS: Record<PillStatus, { background: ColorName; content: ColorName }> = {
  queued: { background: 'surfaceRaised', content: 'textMuted' },
  done: { background: 'accentSurface', content: 'accent' },
  failed: { background: 'dangerSurface', content: 'danger' },
  cancelled: { background: 'surfaceRaised', content: 'textMuted' },
};

export function StatusPill({ status }: { status: PillStatus }) {
  const colors = useColors();
  const { background, content } = STATUS_COLORS[status];

  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }]}>
      <Text
        variant="label"
        weight="semibold"
        color={content}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {strings.history.statusNames[status]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, borderRadius: radius.pill },
});
