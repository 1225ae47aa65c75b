import type { VideoPlayer } from 'expo-video';
import { useVideoPlayer } from 'expo-video';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { subscribe } from 'valtio';

import { PlaybackController } from './playback-controller';
import type { EditorSession } from '../../../stores/editor-session';
import { usePauseWhenHidden } from '../../shared/use-pause-when-hidden';

export function usePlayback(session: EditorSession): {
  player: VideoPlayer;
  playback: PlaybackController;
} {
  const player = useVideoPlayer(session.sourceUri);
  const [playback] = useState(() => new PlaybackController(session.state.options));

  useEffect(() => playback.attachPlayer(player), [playback, player]);
  usePauseWhenHidden(player);

  return { player, playback };
}

/** Renders again only when the selected value changes, and not for each new position. */
export function usePositionSelector<Value extends string | number>(
  playback: PlaybackController,
  selectValue: (positionMs: number) => Value,
): Value {
  const subscribeToState = useCallback(
    (onChange: () => void) => subscribe(playback.state, onChange),
    [playback],
  );
  return useSyncExternalStore(subscribeToState, () => selectValue(playback.state.positionMs));
}
