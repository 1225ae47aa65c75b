import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { radius, TRANSITION_MS, useColors } from '../theme';

/** Only a picture: the text beside it gives the percentage to a screen reader. */
export function ProgressBar({ fraction }: { fraction: number }) {
  const colors = useColors();
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: withTiming(fraction, { duration: TRANSITION_MS }) }],
  }));

  return (
    <View style={[styles.track, { backgroundColor: colors.border }]}>
      <Animated.View style={[styles.fill, { backgroundColor: colors.accent }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, borderRadius: radius.pill, overflow: 'hidden' },
  fill: { flex: 1, transformOrigin: 'left' },
});
