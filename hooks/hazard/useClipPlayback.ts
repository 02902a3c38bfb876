import { useNavigation } from '@react-navigation/native';
import { useEventListener } from 'expo';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useClipPlayer } from './useClipPlayer';
import { useAppStateChange } from '../useAppStateChange';

/** iOS can pause the player for a call while the app stays active, and sends no distinct event. */
export const STALL_TIMEOUT_MS = 5_000;

export type PlaybackOutcome =
  { status: 'finished'; clickTimesMs: number[] } | { status: 'interrupted' } | { status: 'failed' };

export interface ClipPlaybackOptions {
  videoSource: number;
  countdownSeconds: number;
  /** Called at most once. */
  onEnd(outcome: PlaybackOutcome): void;
}

/** One scored playback: a countdown on the first frame, then the clip from start to end. */
export function useClipPlayback({ videoSource, countdownSeconds, onEnd }: ClipPlaybackOptions) {
  const navigation = useNavigation();
  const player = useClipPlayer(videoSource);
  const [remainingSeconds, setRemainingSeconds] = useState(countdownSeconds);
  const [clickCount, setClickCount] = useState(0);
  // A ref, so that a click in the same frame as the end of the clip is included.
  const clickTimesRef = useRef<number[]>([]);
  const hasEndedRef = useRef(false);

  function endPlayback(outcome: PlaybackOutcome) {
    // Android repeats `playToEnd` whenever it reports the ended state.
    if (hasEndedRef.current) return;
    hasEndedRef.current = true;
    onEnd(outcome);
  }
  const interruptPlayback = useEffectEvent(() => endPlayback({ status: 'interrupted' }));

  useEventListener(player, 'playToEnd', () =>
    endPlayback({ status: 'finished', clickTimesMs: clickTimesRef.current }),
  );
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') endPlayback({ status: 'failed' });
  });
  useAppStateChange((isActive) => {
    if (!isActive) endPlayback({ status: 'interrupted' });
  });
  useEffect(() => navigation.addListener('blur', () => interruptPlayback()), [navigation]);

  useEffect(() => {
    if (remainingSeconds > 0) {
      const timer = setTimeout(() => setRemainingSeconds(remainingSeconds - 1), 1_000);
      return () => clearTimeout(timer);
    }

    player.play();
    let previousTime = player.currentTime;
    const stallTimer = setInterval(() => {
      const { currentTime } = player;
      if (currentTime === previousTime) interruptPlayback();
      previousTime = currentTime;
    }, STALL_TIMEOUT_MS);
    return () => clearInterval(stallTimer);
  }, [player, remainingSeconds]);

  function recordClick() {
    if (hasEndedRef.current) return;
    // Read from the player, not from the last `timeUpdate`, which can be a whole interval old.
    clickTimesRef.current.push(player.currentTime * 1000);
    setClickCount(clickTimesRef.current.length);
  }

  return { player, remainingSeconds, clickCount, recordClick };
}
