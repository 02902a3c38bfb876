import { useVideoPlayer, type VideoPlayer } from 'expo-video';

type PlayerSettings = Partial<
  Pick<VideoPlayer, 'allowsExternalPlayback' | 'timeUpdateEventInterval'>
>;

/**
 * Creates a player that takes no audio focus from other apps or from the device's voice. It is
 * released on unmount, and any later call on it throws. `settings` apply once, at creation.
 */
export function useSilentPlayer(videoSource: number, settings: PlayerSettings): VideoPlayer {
  return useVideoPlayer(videoSource, (player) => {
    player.muted = true;
    player.audioMixingMode = 'mixWithOthers';
    Object.assign(player, settings);
  });
}
