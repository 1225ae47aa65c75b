import { Image } from 'expo-image';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { KEPT_RANGE_BORDER_WIDTH } from './kept-range-overlay';
import { computeTimeMs } from './timeline';
import type { TimeRange } from '../../../planner/clip-ranges';
import { TRANSITION_MS, useColors } from '../../../ui/theme';
import { usePreviewLookup } from '../preview/use-preview-lookup';
import type { VideoSectionProps } from '../video-section-props';

const TILE_COUNT = 8;

interface FilmstripProps extends Omit<VideoSectionProps, 'playback'> {
  visibleRange: TimeRange;
}

/** A tile shows the thumbnail, faded, until its own frame has loaded. */
export function Filmstrip({ session, source, visibleRange }: FilmstripProps) {
  const colors = useColors();
  const findPreviewUri = usePreviewLookup(session, source);
  const { startMs, endMs } = visibleRange;
  const isZoomed = endMs - startMs < source.durationMs;

  useEffect(() => {
    if (isZoomed) {
      session.startLoadingRangePreviews({ startMs, endMs }, TILE_COUNT);
    }
  }, [endMs, isZoomed, session, startMs]);

  return (
    <View style={[styles.filmstrip, { backgroundColor: colors.surfaceRaised }]}>
      {Array.from({ length: TILE_COUNT }, (_, tileIndex) => {
        const uri = findPreviewUri(computeTimeMs((tileIndex + 0.5) / TILE_COUNT, visibleRange));
        return (
          <Image
            key={tileIndex}
            testID="filmstrip-tile"
            source={uri}
            cachePolicy="memory"
            transition={TRANSITION_MS}
            style={[styles.tile, uri === session.thumbnailUri && styles.placeholder]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  filmstrip: {
    flex: 1,
    flexDirection: 'row',
    marginVertical: KEPT_RANGE_BORDER_WIDTH,
    pointerEvents: 'none',
  },
  tile: { flex: 1 },
  placeholder: { opacity: 0.3 },
});
