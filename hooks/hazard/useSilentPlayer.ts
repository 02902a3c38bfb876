import { useVideoPlayer, type VideoPlayer } from 'expo-video';

/**
 * Creates a player that leaves other apps' audio playing. It is released on unmount, and any later
 * call on it throws.
 */
export function useSilentPlayer(videoSource: number): VideoPlayer {
  return useVideoPlayer(videoSource, (player) => {
    player.muted = true;
    player.audioMixingMode = 'mixWithOthers';
    // AirPlay would add its latency to every click.
    player.allowsExternalPlayback = false;
  });
}
