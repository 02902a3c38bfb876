import type { ScreenProps } from '@/app/navigation/stack';
import { PlayerFrame } from '@/components/Hazard/PlayerFrame';
import { useServices } from '@/context/ServicesContext';
import { useStorage } from '@/context/StorageContext';
import type { HazardClip } from '@/domain/content/hazardClip';
import { getClipLabel } from '@/domain/hazard/clipList';
import { useAccessGate } from '@/hooks/data/useAccess';
import { useContentQuery } from '@/hooks/data/useContentQuery';
import { savePracticeClip } from '@/services/hazard/saveHazardAttempt';

import { ClipPlayer } from './ClipPlayer';
import { NotFoundScreen } from '../errors/NotFoundScreen';
import { PendingScreen } from '../errors/PendingScreen';
import { LockedScreen } from '../purchases/LockedScreen';

const COUNTDOWN_SECONDS = 3;

export function HazardPlayerScreen({ route, navigation }: ScreenProps<'HazardPlayer'>) {
  const { clipId } = route.params;
  const storage = useStorage();
  const services = useServices();
  const { isLocked } = useAccessGate();
  const query = useContentQuery(['clip', clipId], (repository) => repository.getClip(clipId));

  const { clips, clipsById } = storage.content;
  const summary = clipsById.get(clipId);
  if (!summary || summary.mockOnly) return <NotFoundScreen />;

  const title = `${getClipLabel(clips, clipId)} · ${summary.title}`;
  if (isLocked({ kind: 'hazard', refId: clipId }))
    return <LockedScreen title={title} moduleId={1} />;
  if (query.isError) return <PendingScreen query={query} />;

  async function saveClip(clip: HazardClip, clickTimesMs: number[]) {
    const attemptId = await savePracticeClip({ clip, clickTimesMs }, storage, services);
    if (navigation.isFocused()) navigation.replace('HazardResult', { attemptId });
  }

  const clip = query.data;
  return (
    <PlayerFrame onClose={navigation.goBack}>
      {clip && (
        <ClipPlayer
          key={clip.id}
          clip={clip}
          countdown={{
            title,
            hint: 'Tap anywhere when a hazard starts to develop',
            seconds: COUNTDOWN_SECONDS,
          }}
          onSave={(clickTimesMs) => saveClip(clip, clickTimesMs)}
        />
      )}
    </PlayerFrame>
  );
}
