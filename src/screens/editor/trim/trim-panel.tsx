import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp } from 'react-native-reanimated';

import { ExactTimeForm } from './exact-time-form';
import type { Marker, TrimEdge } from './timeline';
import { getMarkerLimits } from './timeline';
import { TrimBar } from './trim-bar';
import { TrimTimes } from './trim-times';
import { getKeptRange } from '../../../planner/plan-export';
import { Sheet } from '../../../ui/components/sheet';
import { radius, spacing, useColors } from '../../../ui/theme';
import { useOptions } from '../use-options';
import type { VideoSectionProps } from '../video-section-props';

/** The start, end and kept length, the trim bar, and the sheet that sets an exact time. */
export function TrimPanel(props: VideoSectionProps) {
  const { session, source, playback } = props;
  const colors = useColors();
  const { options } = useOptions(session);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [form, setForm] = useState<{ edge: TrimEdge; playheadMs: number | null } | null>(null);
  const keptRange = getKeptRange(options);

  /** The preview shows the frame at whichever marker moved. */
  function moveMarker(marker: Marker, requestedMs: number): void {
    // A drag's own limits date from the last render, and the other handle may have moved since.
    const limits = getMarkerLimits(marker, getKeptRange(session.state.options), source.durationMs);
    const timeMs = clamp(requestedMs, limits.startMs, limits.endMs);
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
      <TrimTimes options={options} onEdgePress={openSheet} />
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

const styles = StyleSheet.create({
  panel: { paddingTop: 2, paddingBottom: spacing.md + 2, borderRadius: radius.card },
});
