import type { ScreenProps } from '@/app/navigation/stack';
import { MockBriefing } from '@/components/Quiz/MockBriefing';
import { useServices } from '@/context/ServicesContext';
import { useStorage } from '@/context/StorageContext';
import { HAZARD_MOCK } from '@/domain/attempts/mockRules';
import { CLICK_LIMIT_RULE } from '@/domain/hazard/coaching';
import { MAX_HAZARD_SCORE } from '@/domain/hazard/scoring';
import { useAccessGate } from '@/hooks/data/useAccess';
import { useHazardOverview } from '@/hooks/hazard/useHazardQueries';
import { showSaveError } from '@/hooks/toasts';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { startHazardMock } from '@/services/hazard/saveHazardAttempt';

import { SeenClipsNotice } from './SeenClipsNotice';
import { LockedScreen } from '../purchases/LockedScreen';

const TITLE = 'Hazard mock';

export function HazardMockStartScreen({ navigation }: ScreenProps<'HazardMockStart'>) {
  const storage = useStorage();
  const services = useServices();
  const { isLocked } = useAccessGate();
  const runningMock = useHazardOverview().data?.runningMock;
  const startMock = useSingleFlight(() =>
    startHazardMock(storage, services).then(
      (attemptId) => navigation.replace('HazardMockPlayer', { attemptId }),
      showSaveError,
    ),
  );
  if (isLocked({ kind: 'hazardMock' })) return <LockedScreen title={TITLE} moduleId={1} />;

  return (
    <MockBriefing
      title={TITLE}
      figures={[
        { value: HAZARD_MOCK.clipCount, label: 'Clips' },
        { value: HAZARD_MOCK.maxScore, label: 'Top score' },
        { value: HAZARD_MOCK.passMark, label: 'Pass mark' },
      ]}
      notice={<SeenClipsNotice clipIds={storage.content.clips.map(({ id }) => id)} />}
      rules={[
        {
          icon: 'alert-triangle',
          title: 'One clip has two hazards',
          subtitle: `The rest have one. Tap as each develops, to score up to ${MAX_HAZARD_SCORE}.`,
        },
        {
          icon: 'slash',
          title: "Don't keep tapping",
          subtitle: CLICK_LIMIT_RULE,
        },
        {
          icon: 'save',
          title: 'Stop between clips if you need to',
          subtitle: "Each clip is saved as it ends. You'll see your scores after the last.",
        },
      ]}
      startLabel={runningMock ? 'Resume mock' : 'Start mock'}
      onStart={startMock}
    />
  );
}
