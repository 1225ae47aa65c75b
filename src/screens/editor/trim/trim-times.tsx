import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatTimecode } from './timecode';
import type { TrimEdge } from './timeline';
import type { ExportOptions } from '../../../model/export-options';
import { getKeptDurationMs } from '../../../model/export-options';
import { findTrimViolation } from '../../../planner/input-limits';
import { Text } from '../../../ui/components/text';
import { Touchable } from '../../../ui/components/touchable';
import { strings } from '../../../ui/strings';
import { radius, sizes, spacing, useColors } from '../../../ui/theme';

/** The three times stay on one row, because a wrap during a drag would move the trim bar. */
const MAX_FONT_SCALE = 1.4;
/** Above this scale, a button's name goes above its time. */
const MAX_INLINE_FONT_SCALE = 1.1;

interface TrimTimesProps {
  options: ExportOptions;
  onEdgePress: (edge: TrimEdge) => void;
}

export function TrimTimes({ options, onEdgePress }: TrimTimesProps) {
  return (
    <View style={styles.row}>
      <EdgeButton edge="start" timeMs={options.trimStartMs} onPress={onEdgePress} />
      <Text
        variant="caption"
        color="textMuted"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        isCentered
        style={styles.keptDuration}
      >
        <Text
          weight="semibold"
          color={findTrimViolation(options) === null ? 'text' : 'danger'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          isTabular
        >
          {formatTimecode(getKeptDurationMs(options))}
        </Text>
        {strings.editor.trim.keptSuffix}
      </Text>
      <EdgeButton edge="end" timeMs={options.trimEndMs} onPress={onEdgePress} />
    </View>
  );
}

interface EdgeButtonProps {
  edge: TrimEdge;
  timeMs: number;
  onPress: (edge: TrimEdge) => void;
}

function EdgeButton({ edge, timeMs, onPress }: EdgeButtonProps) {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const flexDirection = fontScale > MAX_INLINE_FONT_SCALE ? 'column' : 'row';
  const edgeName = strings.editor.trim.edgeNames[edge];
  const timecode = formatTimecode(timeMs);

  return (
    <Touchable
      aria-label={strings.editor.trim.formatEdge(edgeName, timecode)}
      accessibilityHint={strings.editor.trim.exactTimeHint}
      onPress={() => onPress(edge)}
      style={styles.edgeButton}
    >
      <View style={[styles.chip, { flexDirection, backgroundColor: colors.surfaceRaised }]}>
        <Text variant="label" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {edgeName}
        </Text>
        <Text variant="caption" weight="semibold" maxFontSizeMultiplier={MAX_FONT_SCALE} isTabular>
          {timecode}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.lg },
  keptDuration: { flex: 1 },
  edgeButton: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
  chip: {
    alignItems: 'center',
    columnGap: spacing.xs + 2,
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.xs + 2,
    borderRadius: radius.lg,
  },
});
