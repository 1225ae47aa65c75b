import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular';
import { Geist_500Medium } from '@expo-google-fonts/geist/500Medium';
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold';
import { Geist_700Bold } from '@expo-google-fonts/geist/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import type { ReactElement } from 'react';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSnapshot } from 'valtio';

import { LaunchFailureScreen } from './launch-failure-screen';
import { RootStack } from './root-stack';
import { useStores } from '../../stores/stores-context';
import { ToastHost } from '../../ui/components/toast';
import { useColors } from '../../ui/theme';

const FONT_SOURCES = { Geist_400Regular, Geist_500Medium, Geist_600SemiBold, Geist_700Bold };

void SplashScreen.preventAutoHideAsync();

export function RootLayout() {
  const colors = useColors();
  const { status } = useSnapshot(useStores().launch.state);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isLoading = status === 'loading' || (!areFontsLoaded && fontError === null);

  useEffect(() => {
    if (!isLoading) {
      SplashScreen.hide();
    }
  }, [isLoading]);

  // The window shows between the splash screen and the first frame, and is white by default.
  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  function renderScreen({ children }: { children: ReactElement }): ReactElement {
    if (isLoading) {
      return <></>;
    }
    return status === 'failed' ? <LaunchFailureScreen /> : children;
  }

  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: colors.background }]}>
      <StatusBar />
      {/* Always mounted, because Expo Router drops a link that arrives before its navigator. */}
      <RootStack screenLayout={renderScreen} />
      <ToastHost />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
