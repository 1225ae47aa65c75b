import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useColors } from '../theme';

interface ScreenProps {
  /** False lets a list scroll under the home bar. Pad its content with `useBottomInset`. */
  hasBottomInset?: boolean;
  children: ReactNode;
}

export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.lg);
}

/** Fills the display, and keeps its children clear of the status bar and the home bar. */
export function Screen({ hasBottomInset = true, children }: ScreenProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();

  return (
    <View
      style={[
        styles.screen,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: hasBottomInset ? bottomInset : 0,
        },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
