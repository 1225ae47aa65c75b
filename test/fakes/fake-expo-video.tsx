import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { createEventEmitter } from '../../dev/event-emitter';

/** The players of the mounted components, oldest first. */
export const videoPlayers = [];

function createVideoPlayer(source) {
  let currentTimeS = 0;
  let isReleased = false;

  const player = {
    source,
    status: 'readyToPlay',
    playing: false,
    muted: false,
    /** The target of each seek, in seconds. */
    seekTimes: [],
    get currentTime() {
      return currentTimeS;
    },
    set currentTime(timeS) {
      assertNotReleased();
      currentTimeS = timeS;
      player.seekTimes.push(timeS);
    },
    play: () => setIsPlaying(true),
    pause: () => setIsPlaying(false),
    /** Imitates playback reaching `currentTime`, in seconds. */
    advanceTo(currentTime) {
      currentTimeS = currentTime;
      player.emit('timeUpdate', { currentTime });
    },
    /** Imitates playback reaching the end of the file. */
    playToEnd() {
      setIsPlaying(false);
      player.emit('playToEnd');
    },
    release() {
      isReleased = true;
    },
    setStatus(status) {
      player.status = status;
      player.emit('statusChange', { status });
    },
  };

  function assertNotReleased() {
    if (isReleased) {
      throw new Error(`player of source (${source}) is released`);
    }
  }

  function setIsPlaying(isPlaying) {
    assertNotReleased();
    if (player.playing !== isPlaying) {
      player.playing = isPlaying;
      player.emit('playingChange', { isPlaying });
    }
  }

  return Object.assign(player, createEventEmitter());
}

export function useVideoPlayer(source, configurePlayer) {
  const [player] = useState(() => {
    const newPlayer = createVideoPlayer(source);
    configurePlayer?.(newPlayer);
    return newPlayer;
  });

  useEffect(() => {
    videoPlayers.push(player);
    return () => {
      player.release();
      videoPlayers.splice(videoPlayers.indexOf(player), 1);
    };
  }, [player]);

  return player;
}

export function VideoView({ style }) {
  return <View testID="video-view" style={style} />;
}
