import { useEvent, useEventListener } from 'expo';
import type { VideoPlayer } from 'expo-video';
import { useVideoPlayer } from 'expo-video';
import { useEffect, useRef, useState } from 'react';
import { useSnapshot } from 'valtio';

import { MS_PER_SECOND } from '../../model/units';
import { useStores } from '../../stores/stores-context';
import { usePauseWhenHidden } from '../shared/use-pause-when-hidden';

const TIME_UPDATE_INTERVAL_MS = 100;

function configurePlayer(player: VideoPlayer): void {
  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_MS / MS_PER_SECOND;
}

function seekPlayer(player: VideoPlayer, positionMs: number): void {
  player.currentTime = positionMs / MS_PER_SECOND;
}

/** The mode speeds up frequent seeks. On Android it also suppresses playback. */
function setScrubbingMode(player: VideoPlayer, scrubbingModeEnabled: boolean): void {
  player.scrubbingModeOptions = { scrubbingModeEnabled };
}

/** Plays `uri` from its start. `onEnd` is called when playback, not scrubbing, reaches the end. */
export function usePlayback(uri: string, durationMs: number, onEnd: () => void) {
  const player = useVideoPlayer(uri, configurePlayer);
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: player.playing });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const { isSharing } = useSnapshot(useStores().share.state);
  const [positionMs, setPositionMs] = useState(0);
  const scrubRef = useRef<{ wasPlaying: boolean; positionMs: number } | null>(null);
  const endMs = durationMs - TIME_UPDATE_INTERVAL_MS;

  usePauseWhenHidden(player);
  useEffect(() => {
    player.play();
  }, [player]);
  // The iOS share sheet covers the video without hiding its screen.
  useEffect(() => {
    if (isSharing) {
      player.pause();
    }
  }, [isSharing, player]);

  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (scrubRef.current === null) {
      setPositionMs(Math.min(currentTime * MS_PER_SECOND, durationMs));
    }
  });
  useEventListener(player, 'playToEnd', () => {
    if (scrubRef.current === null) {
      onEnd();
    }
  });

  function seekTo(targetMs: number): void {
    const clampedMs = Math.min(Math.max(targetMs, 0), durationMs);
    setPositionMs(clampedMs);
    seekPlayer(player, clampedMs);
    if (scrubRef.current !== null) {
      scrubRef.current.positionMs = clampedMs;
    }
  }

  function togglePlayback(): void {
    if (isPlaying) {
      player.pause();
      return;
    }
    if (positionMs >= endMs) {
      seekTo(0);
    }
    player.play();
  }

  function beginScrub(): void {
    scrubRef.current = { wasPlaying: isPlaying, positionMs };
    player.pause();
    setScrubbingMode(player, true);
  }

  function endScrub(): void {
    setScrubbingMode(player, false);
    if (scrubRef.current?.wasPlaying && scrubRef.current.positionMs < endMs) {
      player.play();
    }
    scrubRef.current = null;
  }

  const hasFailed = status === 'error';
  return { player, isPlaying, hasFailed, positionMs, seekTo, togglePlayback, beginScrub, endScrub };
}
