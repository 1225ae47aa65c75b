import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useColorScheme } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useColors } from '../../ui/theme';

export function RootStack() {
  const { background } = useColors();
  const isMotionReduced = useReducedMotion();
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;

  // The navigation theme colours the native container, which shows during a transition.
  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
      <Stack
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
      />
    </ThemeProvider>
  );
}
