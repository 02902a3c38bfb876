import { useState } from 'react';

import { ClickSurface } from '@/components/Hazard/ClickSurface';
import { ClipVideo } from '@/components/Hazard/ClipVideo';
import { Countdown } from '@/components/Hazard/Countdown';
import { PlayerMessage } from '@/components/Hazard/PlayerMessage';
import { getBundledAsset } from '@/components/Pictures/bundledAsset';
import type { HazardClip } from '@/domain/content/hazardClip';
import { useClipPlayback, type PlaybackOutcome } from '@/hooks/hazard/useClipPlayback';
import { useHaptics } from '@/hooks/useHaptics';
import { useSingleFlight } from '@/hooks/useSingleFlight';

const PROBLEM_TEXTS = {
  interrupted: {
    title: 'Clip interrupted',
    message: "It hasn't been scored. Start it again when you're ready.",
    actionLabel: 'Restart clip',
  },
  failed: {
    title: "We couldn't play this clip",
    message: "It hasn't been scored. Try again, or restart the app if it keeps happening.",
    actionLabel: 'Restart clip',
  },
  finished: {
    title: "We couldn't save your result",
    message: 'Free up some storage and try again. Your taps are kept while you stay here.',
    actionLabel: 'Try saving again',
  },
};

export interface ClipPlayerProps {
  clip: HazardClip;
  countdown: { title: string; hint: string; seconds: number };
  /** Stores a clip that was watched to the end. If it rejects, the learner can retry it. */
  onSave(clickTimesMs: number[]): Promise<void>;
}

/** Plays one clip for a score, and recovers from an interruption, a failure or a failed save. */
export function ClipPlayer({ clip, countdown, onSave }: ClipPlayerProps) {
  // An outcome that has not been saved. Clearing it mounts a new player, from the countdown.
  const [problem, setProblem] = useState<PlaybackOutcome | null>(null);

  const handleOutcome = useSingleFlight(async (outcome: PlaybackOutcome) => {
    if (outcome.status !== 'finished') return setProblem(outcome);
    await onSave(outcome.clickTimesMs).catch(() => setProblem(outcome));
  });

  if (!problem) return <ClipPlayback clip={clip} countdown={countdown} onEnd={handleOutcome} />;
  return (
    <PlayerMessage
      clip={clip}
      {...PROBLEM_TEXTS[problem.status]}
      onAction={() => (problem.status === 'finished' ? handleOutcome(problem) : setProblem(null))}
    />
  );
}

interface ClipPlaybackProps extends Pick<ClipPlayerProps, 'clip' | 'countdown'> {
  onEnd(outcome: PlaybackOutcome): void;
}

function ClipPlayback({ clip, countdown, onEnd }: ClipPlaybackProps) {
  const playHaptic = useHaptics();
  const { player, remainingSeconds, clickCount, recordClick } = useClipPlayback({
    videoSource: getBundledAsset(clip.videoAsset),
    countdownSeconds: countdown.seconds,
    onEnd,
  });

  function handleClick() {
    recordClick();
    playHaptic('selection');
  }

  return (
    <>
      <ClipVideo player={player} />
      {remainingSeconds > 0 ? (
        <Countdown
          title={countdown.title}
          hint={countdown.hint}
          remainingSeconds={remainingSeconds}
        />
      ) : (
        <ClickSurface clickCount={clickCount} onClick={handleClick} />
      )}
    </>
  );
}
