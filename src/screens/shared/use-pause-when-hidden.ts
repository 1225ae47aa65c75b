import { useNavigation } from 'expo-router';
import type { VideoPlayer } from 'expo-video';
import { useEffect } from 'react';

import { useAppStateListener } from './use-app-state-listener';

/** Pauses `player` when its screen loses focus or the app leaves the foreground. */
export function usePauseWhenHidden(player: VideoPlayer): void {
  const navigation = useNavigation();

  // No cleanup function calls `player`: useVideoPlayer releases it on unmount, and a call then throws.
  useEffect(() => navigation.addListener('blur', () => player.pause()), [navigation, player]);

  useAppStateListener('background', () => player.pause());
}
