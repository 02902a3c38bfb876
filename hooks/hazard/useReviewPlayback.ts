import { useNavigation } from '@react-navigation/native';
import { useEventListener } from 'expo';
import type { VideoPlayer } from 'expo-video';
import { useEffect, useLayoutEffect, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { useClipPlayer } from './useClipPlayer';
import { useAppStateChange } from '../useAppStateChange';

/** One event for each frame of a 25 fps clip. */
const TIME_UPDATE_INTERVAL_SECONDS = 0.04;

type PlayerSettings = Pick<VideoPlayer, 'currentTime' | 'playbackRate' | 'timeUpdateEventInterval'>;

/** The player is a native object that is controlled by assignment. */
function updatePlayer(player: VideoPlayer, settings: Partial<PlayerSettings>): void {
  Object.assign(player, settings);
}

export interface ReviewPlaybackOptions {
  videoSource: number;
  durationMs: number;
  initialTimeMs: number;
}

/** Seekable playback. The time is a shared value, so that progress does not render the caller. */
export function useReviewPlayback(options: ReviewPlaybackOptions) {
  const { videoSource, durationMs, initialTimeMs } = options;
  const navigation = useNavigation();
  const player = useClipPlayer(videoSource);
  const timeMs = useSharedValue(initialTimeMs);
  const [isPlaying, setIsPlaying] = useState(false);
  const [isHalfSpeed, setIsHalfSpeed] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  function seekTo(targetMs: number) {
    const clampedMs = Math.min(durationMs, Math.max(0, targetMs));
    timeMs.set(clampedMs);
    updatePlayer(player, { currentTime: clampedMs / 1000 });
  }

  useEffect(() => {
    updatePlayer(player, { currentTime: initialTimeMs / 1000 });
  }, [player, initialTimeMs]);

  // A layout effect, because its cleanup runs before the passive effect that releases the player.
  useLayoutEffect(() => {
    if (!isPlaying) return;
    updatePlayer(player, { timeUpdateEventInterval: TIME_UPDATE_INTERVAL_SECONDS });
    player.play();
    return () => {
      player.pause();
      updatePlayer(player, { timeUpdateEventInterval: 0 });
    };
  }, [player, isPlaying]);

  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (isPlaying) timeMs.set(currentTime * 1000);
  });
  useEventListener(player, 'playToEnd', () => {
    setIsPlaying(false);
    timeMs.set(durationMs);
  });
  useEventListener(player, 'statusChange', ({ status }) => setHasFailed(status === 'error'));
  useAppStateChange(() => setIsPlaying(false));
  useEffect(() => navigation.addListener('blur', () => setIsPlaying(false)), [navigation]);

  return {
    player,
    timeMs,
    isPlaying,
    isHalfSpeed,
    hasFailed,

    togglePlaying() {
      if (!isPlaying && timeMs.get() >= durationMs) seekTo(0);
      setIsPlaying(!isPlaying);
    },
    toggleHalfSpeed() {
      updatePlayer(player, { playbackRate: isHalfSpeed ? 1 : 0.5 });
      // On iOS, assigning a rate also starts playback.
      if (!isPlaying) player.pause();
      setIsHalfSpeed(!isHalfSpeed);
    },
    playFrom(startMs: number) {
      seekTo(startMs);
      setIsPlaying(true);
    },
    scrubTo(targetMs: number) {
      setIsPlaying(false);
      seekTo(targetMs);
    },
  };
}
