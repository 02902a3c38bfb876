import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import type { ScreenProps } from '@/app/navigation/stack';
import { PlayerFrame } from '@/components/Hazard/PlayerFrame';
import { useServices } from '@/context/ServicesContext';
import { useStorage } from '@/context/StorageContext';
import { describeProgress } from '@/domain/attempts/attemptTitle';
import { useAccessGate } from '@/hooks/data/useAccess';
import { useHazardMock } from '@/hooks/hazard/useHazardQueries';
import { saveMockClip } from '@/services/hazard/saveHazardAttempt';

import { ClipPlayer } from './ClipPlayer';
import { PendingScreen } from '../errors/PendingScreen';
import { LockedScreen } from '../purchases/LockedScreen';

const COUNTDOWN_SECONDS = 5;

/** Plays a mock's remaining clips one after another, with no feedback between them. */
export function HazardMockPlayerScreen({ route, navigation }: ScreenProps<'HazardMockPlayer'>) {
  const { attemptId } = route.params;
  const storage = useStorage();
  const services = useServices();
  const isFocused = useIsFocused();
  const { isLocked } = useAccessGate();
  const query = useHazardMock(attemptId);
  const isSubmitted = query.data?.attempt.state === 'submitted';

  useEffect(() => {
    if (isSubmitted && isFocused) navigation.popTo('HazardMock', { attemptId });
  }, [isSubmitted, isFocused, navigation, attemptId]);

  if (query.isPending || isSubmitted) return <PlayerFrame onClose={navigation.goBack} />;
  if (query.isError || !query.data?.currentClip) return <PendingScreen query={query} />;
  if (isLocked({ kind: 'hazardMock' })) return <LockedScreen title="Hazard mock" moduleId={1} />;

  const { attempt, currentClip: clip } = query.data;
  return (
    <PlayerFrame onClose={navigation.goBack}>
      <ClipPlayer
        key={attempt.currentIndex}
        clip={clip}
        countdown={{
          title: describeProgress(attempt),
          hint:
            attempt.currentIndex === 0
              ? 'Tap anywhere when a hazard starts to develop'
              : 'Saved so far. Close now if you need a break.',
          seconds: COUNTDOWN_SECONDS,
        }}
        onSave={async (clickTimesMs) => {
          await saveMockClip(attemptId, { clip, clickTimesMs }, storage, services);
        }}
      />
    </PlayerFrame>
  );
}
