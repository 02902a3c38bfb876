import type { ScreenProps } from '@/app/navigation/stack';
import { SectionHeader } from '@/components/Layout/SectionHeader';
import { RowGroup } from '@/components/List/RowGroup';
import { MockBriefing } from '@/components/Quiz/MockBriefing';
import { MockHistoryRow } from '@/components/Quiz/MockHistoryRow';
import { useContent } from '@/context/StorageContext';
import { CASE_MOCK } from '@/domain/attempts/mockRules';
import { findCaseMock } from '@/domain/content/contentIndex';
import { useAccessGate } from '@/hooks/data/useAccess';
import { useCaseOverview } from '@/hooks/data/useOverviews';
import { useOpenAttempt } from '@/hooks/quiz/useOpenAttempt';
import { useStartQuiz } from '@/hooks/quiz/useStartQuiz';

import { SeenCasesNotice } from './SeenCasesNotice';
import { NotFoundScreen } from '../errors/NotFoundScreen';
import { LockedScreen } from '../purchases/LockedScreen';

export function CaseMockScreen({ route }: ScreenProps<'CaseMock'>) {
  const { mockNo } = route.params;
  const mock = findCaseMock(useContent(), mockNo);
  const overview = useCaseOverview().data;
  const { isLocked } = useAccessGate();
  const startQuiz = useStartQuiz({ replace: true });
  const openAttempt = useOpenAttempt();
  if (!mock) return <NotFoundScreen />;

  const title = `Case mock ${mockNo}`;
  const request = { kind: 'caseMock', refId: mockNo } as const;
  if (isLocked(request)) return <LockedScreen title={title} moduleId={2} />;

  const runningAttempt = overview?.statusByMockNo.get(mockNo)?.runningAttempt;
  const pastAttempts = overview?.pastMocks.filter(({ refId }) => refId === mockNo) ?? [];

  return (
    <MockBriefing
      title={title}
      figures={[
        { value: CASE_MOCK.questionCount, label: 'Questions' },
        { value: mock.caseIds.length, label: 'Cases' },
        { value: CASE_MOCK.passMark, label: 'Pass mark' },
      ]}
      notice={<SeenCasesNotice caseIds={mock.caseIds} startedAt={runningAttempt?.startedAt} />}
      rules={[
        {
          icon: 'clock',
          title: 'No timer here',
          subtitle: "The real test is timed, so we'll show how long you took.",
        },
        {
          icon: 'flag',
          title: 'Flag it and come back',
          subtitle: 'You can change any answer. Nothing is marked until you submit.',
        },
        {
          icon: 'save',
          title: 'Stop whenever you need to',
          subtitle: 'Your answers are saved as you go.',
        },
      ]}
      startLabel={runningAttempt ? 'Resume mock' : 'Start mock'}
      onStart={() => startQuiz(request)}
    >
      {pastAttempts.length > 0 && <SectionHeader title="Your results" />}
      <RowGroup>
        {pastAttempts.map((attempt) => (
          <MockHistoryRow key={attempt.id} attempt={attempt} onPress={() => openAttempt(attempt)} />
        ))}
      </RowGroup>
    </MockBriefing>
  );
}
