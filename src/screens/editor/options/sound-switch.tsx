import VolumeX from 'lucide-react-native/icons/volume-x';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Text } from '../../../ui/components/text';
import { Touchable } from '../../../ui/components/touchable';
import { strings } from '../../../ui/strings';
import { radius, sizes, spacing, TRANSITION_MS, useColors } from '../../../ui/theme';
import { useOptions } from '../use-options';
import type { VideoSectionProps } from '../video-section-props';

const THUMB_DIAMETER = 20;
const THUMB_TRAVEL = 16;
const TRACK_PADDING = 2;

export function SoundSwitch({ session, source }: Omit<VideoSectionProps, 'playback'>) {
  const colors = useColors();
  const { options, selectOptions } = useOptions(session);
  const { isMuted } = options;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isMuted ? 0 : THUMB_TRAVEL, { duration: TRANSITION_MS }) },
    ],
  }));

  if (source.audio === null) {
    return (
      <View style={styles.row}>
        <VolumeX color={colors.textMuted} size={sizes.iconSmall} />
        <Text variant="caption" weight="medium" color="textMuted">
          {strings.editor.options.noSound}
        </Text>
      </View>
    );
  }

  return (
    <Touchable
      role="switch"
      aria-label={strings.editor.options.keepSound}
      aria-checked={!isMuted}
      onPress={() => selectOptions({ isMuted: !isMuted })}
      style={styles.row}
    >
      <Text variant="caption" weight="medium" color="textMuted">
        {strings.editor.options.keepSound}
      </Text>
      <View style={[styles.track, { backgroundColor: isMuted ? colors.border : colors.accent }]}>
        <Animated.View
          style={[
            styles.thumb,
            { backgroundColor: isMuted ? colors.textMuted : colors.onAccent },
            thumbStyle,
          ]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  track: {
    width: THUMB_DIAMETER + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radius.pill,
  },
  thumb: { width: THUMB_DIAMETER, height: THUMB_DIAMETER, borderRadius: radius.pill },
});
