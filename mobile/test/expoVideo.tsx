import { EventEmitter } from 'expo';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

/** The players that exist, each of which would be loading its file. */
export const players = new Set();

function createPlayer(url) {
  const player = Object.assign(new EventEmitter(), {
    url,
    status: 'loading',
    muted: false,
    playing: false,
    currentTime: 0,
    duration: 60,
    play: () => (player.playing = true),
    pause: () => (player.playing = false),
    seekBy: (seconds) => (player.currentTime += seconds),
  });
  return player;
}

export function useVideoPlayer(url, setUp) {
  const [player] = useState(() => {
    const created = createPlayer(url);
    setUp(created);
    return created;
  });
  useEffect(() => {
    players.add(player);
    return () => void players.delete(player);
  }, [player]);
  return player;
}

export const VideoView = View;
