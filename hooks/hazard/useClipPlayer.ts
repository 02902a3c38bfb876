import type { VideoPlayer } from 'expo-video';

import { useSilentPlayer } from '../useSilentPlayer';

export function useClipPlayer(videoSource: number): VideoPlayer {
  // AirPlay would add its latency to every click.
  return useSilentPlayer(videoSource, { allowsExternalPlayback: false });
}
