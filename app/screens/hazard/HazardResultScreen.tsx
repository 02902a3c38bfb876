import type { ScreenProps } from '@/app/navigation/stack';
import { ActionButton } from '@/components/Buttons/ActionButton';
import { Screen } from '@/components/Layout/Screen';
import { ScreenFooter } from '@/components/Layout/ScreenFooter';
import { ScreenHeader } from '@/components/Layout/ScreenHeader';
import { useContent } from '@/context/StorageContext';
import { getClipLabel, getNextPracticeClip } from '@/domain/hazard/clipList';
import { useAccessGate } from '@/hooks/data/useAccess';
import { useClipReview } from '@/hooks/hazard/useHazardQueries';
import { usePlayClip } from '@/hooks/hazard/usePlayClip';

import { ClipReview } from './ClipReview';
import { PendingScreen } from '../errors/PendingScreen';

export function HazardResultScreen({ route, navigation }: ScreenProps<'HazardResult'>) {
  const { attemptId, clipIndex = 0 } = route.params;
  const { clips } = useContent();
  const query = useClipReview(attemptId, clipIndex);
  const { isLocked } = useAccessGate();
  const playClip = usePlayClip({ replace: true });
  if (!query.data) return <PendingScreen query={query} />;

  const { attempt, clip, result } = query.data;
  const isMock = attempt.kind === 'hazardMock';
  const clipCount = attempt.clipResults.length;
  const label = isMock ? `${clipIndex + 1} of ${clipCount}` : getClipLabel(clips, clip.id);
  const nextClip = getNextPracticeClip(clips, clip.id);
  const showClip = (index: number) => navigation.setParams({ clipIndex: index });
  const doneButton = <ActionButton label="Done" onPress={navigation.goBack} />;

  return (
    <Screen>
      <ScreenHeader title={`${label} · ${clip.title}`} />
      <ClipReview key={`${attemptId}/${clipIndex}`} clip={clip} result={result} />
      {isMock ? (
        <ScreenFooter
          secondary={
            <ActionButton
              label="Previous"
              variant="secondary"
              disabled={clipIndex === 0}
              onPress={() => showClip(clipIndex - 1)}
            />
          }
          primary={
            clipIndex + 1 < clipCount ? (
              <ActionButton label="Next clip" onPress={() => showClip(clipIndex + 1)} />
            ) : (
              doneButton
            )
          }
        />
      ) : (
        <ScreenFooter
          secondary={
            <ActionButton label="Try again" variant="secondary" onPress={() => playClip(clip.id)} />
          }
          primary={
            nextClip ? (
              <ActionButton
                label="Next clip"
                icon={isLocked({ kind: 'hazard', refId: nextClip.id }) ? 'lock' : undefined}
                onPress={() => playClip(nextClip.id)}
              />
            ) : (
              doneButton
            )
          }
        />
      )}
    </Screen>
  );
}
