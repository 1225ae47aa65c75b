import type { ReactNode } from 'react';
import { useEffect } from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { strings } from '../strings';
import { radius, spacing, TRANSITION_MS, useColors } from '../theme';
import { useBottomInset } from './screen';
import { useScrollOverflow } from '../use-scroll-overflow';

const CLOSE_DISTANCE = 80;
const CLOSE_VELOCITY = 800;

export interface SheetPanelProps {
  isOpen: boolean;
  /** Called for a scrim tap, a swipe down, the Android back button and VoiceOver's escape. */
  onClose: () => void;
  /** Stays on screen while the sheet slides out, so keep it unchanged when `isOpen` turns false. */
  children: ReactNode;
}

/** The scrim and the sliding panel of a `Sheet`. */
export function SheetPanel({ isOpen, onClose, children }: SheetPanelProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const { height: windowHeight } = useWindowDimensions();
  const { isScrollable, measurementProps } = useScrollOverflow();
  const openFraction = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    openFraction.set(withTiming(isOpen ? 1 : 0, { duration: TRANSITION_MS }));
  }, [isOpen, openFraction]);

  const swipeGesture = Gesture.Pan()
    .withTestId('sheet-swipe')
    .activeOffsetY(spacing.sm)
    // Content that scrolls keeps its own gesture, and leaves the handle for the swipe.
    .hitSlop(isScrollable ? { top: 0, height: spacing.xxl } : 0)
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      dragOffset.set(withTiming(0, { duration: TRANSITION_MS }));
      if (event.translationY > CLOSE_DISTANCE || event.velocityY > CLOSE_VELOCITY) {
        scheduleOnRN(onClose);
      }
    });

  const scrimStyle = useAnimatedStyle(() => ({ opacity: openFraction.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: dragOffset.get() + (1 - openFraction.get()) * windowHeight }],
  }));

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.container, { paddingTop: insets.top + spacing.lg }, !isOpen && styles.closing]}
      onAccessibilityEscape={onClose}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]}
      >
        <Pressable
          role="button"
          aria-label={strings.common.dismiss}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <GestureDetector gesture={swipeGesture}>
        <Animated.View
          style={[
            styles.panel,
            { backgroundColor: colors.surface, paddingBottom: bottomInset },
            panelStyle,
          ]}
        >
          <View style={[styles.handle, { backgroundColor: colors.border }]} />
          <ScrollView
            scrollEnabled={isScrollable}
            keyboardShouldPersistTaps="handled"
            {...measurementProps}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </GestureDetector>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  // Swallows the second tap of a double tap while the sheet slides out.
  closing: { pointerEvents: 'box-only' },
  panel: { flexShrink: 1, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.sm,
    marginBottom: spacing.lg,
    borderRadius: radius.pill,
  },
  content: { paddingHorizontal: spacing.screen },
});
