import type { VideoPlayer, VideoPlayerEvents } from 'expo-video';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

// Stands in for expo-video in Jest. Media time moves only when a test moves it.

type EventName = keyof VideoPlayerEvents;
type Listener = (payload: object) => void;

export class FakeVideoPlayer {
  playing = false;
  muted = false;
  audioMixingMode = 'auto';
  playbackRate = 1;
  timeUpdateEventInterval = 0;
  status = 'readyToPlay';
  isReleased = false;
  private timeSeconds = 0;
  private readonly subscriptions = new Set<{ eventName: EventName; listener: Listener }>();

  get currentTime(): number {
    this.assertNotReleased();
    return this.timeSeconds;
  }

  set currentTime(timeSeconds: number) {
    this.assertNotReleased();
    this.timeSeconds = timeSeconds;
  }

  play(): void {
    this.setPlaying(true);
  }

  pause(): void {
    this.setPlaying(false);
  }

  addListener(eventName: EventName, listener: Listener) {
    const subscription = { eventName, listener };
    this.subscriptions.add(subscription);
    return { remove: () => this.subscriptions.delete(subscription) };
  }

  emit(eventName: EventName, payload: object = {}): void {
    for (const subscription of [...this.subscriptions]) {
      if (subscription.eventName === eventName) subscription.listener(payload);
    }
  }

  /** Moves media time, as playback does. */
  advanceTo(timeMs: number): void {
    this.currentTime = timeMs / 1000;
    if (this.timeUpdateEventInterval > 0) this.emit('timeUpdate', { currentTime: timeMs / 1000 });
  }

  release(): void {
    this.isReleased = true;
  }

  private setPlaying(isPlaying: boolean): void {
    this.assertNotReleased();
    if (this.playing === isPlaying) return;
    this.playing = isPlaying;
    this.emit('playingChange', { isPlaying });
  }

  private assertNotReleased(): void {
    if (this.isReleased) throw new Error('Cannot use a shared object that was already released');
  }
}

let latestPlayer: FakeVideoPlayer | null = null;

export function getLatestPlayer(): FakeVideoPlayer {
  if (!latestPlayer) throw new Error('useVideoPlayer has not been called');
  return latestPlayer;
}

function createPlayer(setUp?: (player: VideoPlayer) => void): FakeVideoPlayer {
  latestPlayer = new FakeVideoPlayer();
  setUp?.(latestPlayer as unknown as VideoPlayer);
  return latestPlayer;
}

/** Releases the player in a passive effect's cleanup, as the library does. */
export function useVideoPlayer(_source: unknown, setUp?: (player: VideoPlayer) => void) {
  const [player] = useState(() => createPlayer(setUp));
  useEffect(() => () => player.release(), [player]);
  return player;
}

export function VideoView() {
  return <View testID="video-view" />;
}
