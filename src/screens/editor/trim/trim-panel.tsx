import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExactTimeForm } from './exact-time-form';
import { formatTimecode } from './timecode';
import type { Marker, TrimEdge } from './timeline';
import { getDurationMs, getMarkerLimits } from './timeline';
import { TrimBar } from './trim-bar';
import { findTrimViolation } from '../../../planner/input-limits';
import { Sheet } from '../../../ui/components/sheet';
import { Text } from '../../../ui/components/text';
import { Touchable } from '../../../ui/components/touchable';
import { strings } from '../../../ui/strings';
import { radius, sizes, spacing, useColors } from '../../../ui/theme';
import { useOptions } from '../use-options';
import type { VideoSectionProps } from '../video-section-props';

/** The start, end and kept length, the trim bar, and the sheet that sets an exact time. */
export function TrimPanel(props: VideoSectionProps) {
  const { session, source, playback } = props;
  const colors = useColors();
  const { options } = useOptions(session);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [form, setForm] = useState<{ edge: TrimEdge; playheadMs: number | null } | null>(null);
  const keptRange = { startMs: options.trimStartMs, endMs: options.trimEndMs };

  /** The preview shows the frame at whichever marker moved. */
  function moveMarker(marker: Marker, timeMs: number): void {
    if (marker !== 'playhead') {
      session.updateOptions(marker === 'start' ? { trimStartMs: timeMs } : { trimEndMs: timeMs });
    }
    playback.seekTo(timeMs);
  }

  function openSheet(edge: TrimEdge): void {
    playback.pausePlayback();
    const { positionMs } = playback.state;
    const isBetweenHandles = positionMs > keptRange.startMs && positionMs < keptRange.endMs;
    setForm({ edge, playheadMs: isBetweenHandles ? positionMs : null });
    setIsSheetOpen(true);
  }

  return (
    <View style={[styles.panel, { backgroundColor: colors.surface }]}>
      <View style={styles.times}>
        <EdgeButton edge="start" timeMs={keptRange.startMs} onPress={openSheet} />
        <Text variant="caption" color="textMuted" isCentered style={styles.keptDuration}>
          <Text
            weight="semibold"
            color={findTrimViolation(options) === null ? 'text' : 'danger'}
            isTabular
          >
            {formatTimecode(getDurationMs(keptRange))}
          </Text>
          {strings.editor.trim.keptSuffix}
        </Text>
        <EdgeButton edge="end" timeMs={keptRange.endMs} onPress={openSheet} />
      </View>
      <TrimBar {...props} keptRange={keptRange} onMarkerMove={moveMarker} />
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        {form !== null && (
          <ExactTimeForm
            {...form}
            initialTimeMs={form.edge === 'start' ? keptRange.startMs : keptRange.endMs}
            limits={getMarkerLimits(form.edge, keptRange, source.durationMs)}
            onSubmit={(timeMs) => {
              moveMarker(form.edge, timeMs);
              setIsSheetOpen(false);
            }}
          />
        )}
      </Sheet>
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
  const edgeName = strings.editor.trim.edgeNames[edge];
  const timecode = formatTimecode(timeMs);

  return (
    <Touchable
      aria-label={strings.editor.trim.formatEdge(edgeName, timecode)}
      accessibilityHint={strings.editor.trim.exactTimeHint}
      onPress={() => onPress(edge)}
      style={styles.edgeButton}
    >
      <View style={[styles.chip, { backgroundColor: colors.surfaceRaised }]}>
        <Text variant="label" color="textMuted">
          {edgeName}
        </Text>
        <Text variant="caption" weight="semibold" isTabular>
          {timecode}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: { paddingBottom: spacing.md + 2, borderRadius: radius.card },
  times: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
    paddingTop: 2,
    paddingHorizontal: spacing.lg,
  },
  keptDuration: { flexGrow: 1 },
  edgeButton: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    minHeight: 30,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.sm + 2,
    borderRadius: radius.lg,
  },
});
