import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { createEventEmitter } from '../../dev/event-emitter';

/** The players of the mounted components, oldest first. */
export const videoPlayers = [];

function createVideoPlayer(source) {
  const player = {
    ...createEventEmitter(),
    source,
    status: 'readyToPlay',
    playing: false,
    currentTime: 0,
    play: () => setIsPlaying(true),
    pause: () => setIsPlaying(false),
    /** Imitates playback reaching `currentTime`, in seconds. */
    advanceTo(currentTime) {
      player.currentTime = currentTime;
      player.emit('timeUpdate', { currentTime });
    },
    setStatus(status) {
      player.status = status;
      player.emit('statusChange', { status });
    },
  };

  function setIsPlaying(isPlaying) {
    if (player.playing !== isPlaying) {
      player.playing = isPlaying;
      player.emit('playingChange', { isPlaying });
    }
  }

  return player;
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
      videoPlayers.splice(videoPlayers.indexOf(player), 1);
    };
  }, [player]);

  return player;
}

export function VideoView({ style }) {
  return <View testID="video-view" style={style} />;
}
