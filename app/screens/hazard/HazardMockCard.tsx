import { useNavigation } from '@react-navigation/native';

import { MockCard } from '@/components/Quiz/MockCard';
import type { AttemptSummary } from '@/domain/attempts/attempt';
import { describeProgress } from '@/domain/attempts/attemptTitle';
import { HAZARD_MOCK } from '@/domain/attempts/mockRules';
import { useAccessGate } from '@/hooks/data/useAccess';
import { useOpenAttempt } from '@/hooks/quiz/useOpenAttempt';

const TARGET = { kind: 'hazardMock' } as const;
const { clipCount, maxScore, passMark } = HAZARD_MOCK;

export function HazardMockCard({ runningMock }: { runningMock: AttemptSummary | null }) {
  const navigation = useNavigation();
  const { isLocked, openWithAccess } = useAccessGate();
  const openAttempt = useOpenAttempt();

  return (
    <MockCard
      title="Hazard mock"
      detail={
        runningMock
          ? describeProgress(runningMock)
          : `${clipCount} clips · pass mark ${passMark} of ${maxScore}`
      }
      buttonLabel={runningMock ? 'Resume hazard mock' : 'Start hazard mock'}
      isLocked={isLocked(TARGET)}
      onPress={() =>
        runningMock
          ? openAttempt(runningMock)
          : openWithAccess(TARGET, () => navigation.navigate('HazardMockStart'))
      }
    />
  );
}
