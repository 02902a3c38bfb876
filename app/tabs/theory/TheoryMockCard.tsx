import { useNavigation } from '@react-navigation/native';

import { Badge } from '@/components/Indicators/Badge';
import { MockCard } from '@/components/Quiz/MockCard';
import { FREE_MOCK_COUNT, getFreeMocksLeft } from '@/domain/access/access';
import type { AttemptSummary } from '@/domain/attempts/attempt';
import { describeProgress } from '@/domain/attempts/attemptTitle';
import { THEORY_MOCK } from '@/domain/attempts/mockRules';
import { formatDuration } from '@/domain/text/formatting';
import { useAccess, useAccessGate } from '@/hooks/data/useAccess';
import { useOpenAttempt } from '@/hooks/quiz/useOpenAttempt';

const TARGET = { kind: 'theoryMock' } as const;
const { questionCount, durationMs, passMark } = THEORY_MOCK;

export function TheoryMockCard({ runningMock }: { runningMock: AttemptSummary | null }) {
  const navigation = useNavigation();
  const access = useAccess();
  const { isLocked, openWithAccess } = useAccessGate();
  const openAttempt = useOpenAttempt();
  const freeMocksLeft = getFreeMocksLeft(access);

  const badge = !access.ownedModules.includes(1) && (
    <Badge
      label={`${freeMocksLeft} of ${FREE_MOCK_COUNT} free left`}
      tone={freeMocksLeft > 0 ? 'primary' : 'neutral'}
    />
  );

  return runningMock ? (
    <MockCard
      title="Mock test"
      badge={badge}
      detail={describeProgress(runningMock)}
      buttonLabel="Resume mock test"
      isLocked={false}
      onPress={() => openAttempt(runningMock)}
    />
  ) : (
    <MockCard
      title="Mock test"
      badge={badge}
      detail={`${questionCount} questions · ${formatDuration(durationMs)} · pass\u00a0mark\u00a0${passMark}`}
      buttonLabel="Start mock test"
      isLocked={isLocked(TARGET)}
      onPress={() => openWithAccess(TARGET, () => navigation.navigate('TheoryMock'))}
    />
  );
}
