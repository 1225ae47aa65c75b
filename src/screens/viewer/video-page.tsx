import { VideoView } from 'expo-video';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import VideoOff from 'lucide-react-native/icons/video-off';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Scrubber } from './scrubber';
import { usePlayback } from './use-playback';
import type { Output } from '../../model/output';
import { IconButton } from '../../ui/components/icon-button';
import { Text } from '../../ui/components/text';
import { strings } from '../../ui/strings';
import { spacing, useColors } from '../../ui/theme';

const SWIPE_DISTANCE = 60;

interface VideoPageProps {
  video: Output;
  /** Called for a swipe to the right. */
  onPrevious: () => void;
  /** Called for a swipe to the left, and when the video ends. */
  onNext: () => void;
}

export function VideoPage({ video, onPrevious, onNext }: VideoPageProps) {
  const colors = useColors();
  const durationMs = video.durationMs ?? 0;
  const playback = usePlayback(video.fileUri, durationMs, onNext);

  if (playback.hasFailed) {
    return (
      <View style={styles.failure}>
        <VideoOff color={colors.onMedia} size={spacing.xxl} />
        <Text color="onMedia" isCentered>
          {strings.result.viewer.playbackFailed}
        </Text>
      </View>
    );
  }

  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(spacing.lg)
    .onStart(playback.togglePlayback);
  const swipeGesture = Gesture.Pan()
    .withTestId('clip-swipe')
    .runOnJS(true)
    .activeOffsetX([-spacing.lg, spacing.lg])
    // Leaves the screen's edge to the iOS back swipe.
    .hitSlop({ left: -spacing.xxl })
    .onEnd(({ translationX }) => {
      if (translationX < -SWIPE_DISTANCE) {
        onNext();
      } else if (translationX > SWIPE_DISTANCE) {
        onPrevious();
      }
    });

  return (
    <>
      <View style={styles.stage}>
        <VideoView
          player={playback.player}
          nativeControls={false}
          allowsVideoFrameAnalysis={false}
          // A SurfaceView does not follow the screen's transition.
          surfaceType="textureView"
          style={styles.video}
        />
        <GestureDetector gesture={Gesture.Race(swipeGesture, tapGesture)}>
          <View collapsable={false} style={StyleSheet.absoluteFill} />
        </GestureDetector>
      </View>
      <View style={styles.controls}>
        <IconButton
          icon={playback.isPlaying ? Pause : Play}
          label={playback.isPlaying ? strings.common.pause : strings.common.play}
          variant="media"
          isFilled
          onPress={playback.togglePlayback}
        />
        <Scrubber
          positionMs={playback.positionMs}
          durationMs={durationMs}
          onSeek={playback.seekTo}
          onScrubBegin={playback.beginScrub}
          onScrubEnd={playback.endScrub}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  video: { position: 'absolute', width: '100%', height: '100%' },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.screen,
  },
  failure: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xxl,
  },
});
