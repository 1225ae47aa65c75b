import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ComponentProps } from 'react';
import { useColorScheme } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useColors } from '../../ui/theme';

export function RootStack({ screenLayout }: Pick<ComponentProps<typeof Stack>, 'screenLayout'>) {
  const { background } = useColors();
  const isMotionReduced = useReducedMotion();
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;

  // The navigation theme colours the native container, which shows during a transition.
  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
      <Stack
        screenLayout={screenLayout}
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
      />
    </ThemeProvider>
  );
}
