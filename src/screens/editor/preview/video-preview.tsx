import { useEvent } from 'expo';
import type { VideoPlayer } from 'expo-video';
import { VideoView } from 'expo-video';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';

import { FramedPicture } from './framed-picture';
import { computePreviewLayout } from './preview-geometry';
import { usePreviewLookup } from './use-preview-lookup';
import { computeOutputRanges } from '../../../planner/plan-export';
import { needsConversion } from '../../../planner/plan-video';
import type { Size } from '../../../planner/resolution-tier';
import { IconButton } from '../../../ui/components/icon-button';
import { MediaBadge } from '../../../ui/components/media-badge';
import { SegmentBar } from '../../../ui/components/segment-bar';
import { strings } from '../../../ui/strings';
import { radius, spacing } from '../../../ui/theme';
import type { PlaybackController } from '../playback/playback-controller';
import { useCurrentClipIndex } from '../playback/use-current-clip-index';
import { usePositionSelector } from '../playback/use-playback';
import { formatPosition } from '../trim/timecode';
import { useOptions } from '../use-options';
import type { VideoSectionProps } from '../video-section-props';

interface VideoPreviewProps extends VideoSectionProps {
  player: VideoPlayer;
  maxSize: Size;
}

export function VideoPreview({ session, source, playback, player, maxSize }: VideoPreviewProps) {
  const { options } = useOptions(session);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const canPlay = status !== 'error';
  // The blurred fill is a still frame, because Android cannot attach two views to one player.
  const imageUri = usePositionSelector(playback, usePreviewLookup(session, source));
  const clipRanges = computeOutputRanges(options);
  const clipIndex = useCurrentClipIndex(playback, clipRanges);
  const { canvasWidth, canvasHeight } = computePreviewLayout(source, options.frame, maxSize);

  // The whole area plays and pauses, so the touch target is the same in every frame.
  return (
    <Pressable
      testID="video-preview"
      accessible={false}
      tabIndex={-1}
      disabled={!canPlay}
      onPress={() => playback.togglePlayback()}
      style={[styles.preview, maxSize]}
    >
      <FramedPicture
        session={session}
        frame={options.frame}
        imageUri={imageUri}
        maxSize={maxSize}
        borderRadius={radius.lg}
        label={strings.editor.preview.formatLabel(options.frame)}
        video={
          canPlay && (
            <VideoView
              player={player}
              contentFit="cover"
              nativeControls={false}
              allowsVideoFrameAnalysis={false}
              // Android's default surface ignores rounded corners.
              surfaceType="textureView"
              style={styles.video}
            />
          )
        }
      >
        {options.mode === 'clips' && (
          <SegmentBar segmentCount={clipRanges.length} filledCount={clipIndex + 1} />
        )}
      </FramedPicture>
      <View style={[styles.overlay, { width: canvasWidth, height: canvasHeight }]}>
        {needsConversion(source) && (
          <MediaBadge label={strings.editor.preview.willConvert} style={styles.conversionBadge} />
        )}
        <View style={styles.controls}>
          {canPlay ? (
            <PlayerControls playback={playback} />
          ) : (
            <MediaBadge label={strings.editor.preview.cannotPlay} style={styles.errorBadge} />
          )}
        </View>
      </View>
    </Pressable>
  );
}

function PlayerControls({ playback }: { playback: PlaybackController }) {
  const { isPlaying } = useSnapshot(playback.state);
  const positionText = usePositionSelector(playback, formatPosition);

  return (
    <>
      <IconButton
        variant="media"
        icon={isPlaying ? Pause : Play}
        label={isPlaying ? strings.common.pause : strings.common.play}
        isFilled
        onPress={() => playback.togglePlayback()}
      />
      <MediaBadge label={positionText} />
    </>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', justifyContent: 'center' },
  video: { position: 'absolute', width: '100%', height: '100%' },
  // The minimum size holds the controls of a very narrow or very wide picture.
  overlay: { position: 'absolute', minWidth: 128, minHeight: 104, padding: spacing.sm },
  conversionBadge: { alignSelf: 'center', marginTop: spacing.sm, marginHorizontal: -spacing.xs },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: 'auto',
  },
  errorBadge: { flex: 1, paddingVertical: spacing.sm },
});
