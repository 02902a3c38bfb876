import type { ScreenProps } from '@/app/navigation/stack';
import { ActionButton } from '@/components/Buttons/ActionButton';
import { Notice } from '@/components/Feedback/Notice';
import { Screen } from '@/components/Layout/Screen';
import { ScreenBody } from '@/components/Layout/ScreenBody';
import { ScreenFooter } from '@/components/Layout/ScreenFooter';
import { ScreenHeader } from '@/components/Layout/ScreenHeader';
import { ScoreCard } from '@/components/Quiz/ScoreCard';
import { useContent } from '@/context/StorageContext';
import { isMockKind, type Attempt } from '@/domain/attempts/attempt';
import { getAttemptTitle } from '@/domain/attempts/attemptTitle';
import { getTimeSpentMs } from '@/domain/attempts/deadline';
import { countAnswers } from '@/domain/attempts/results';
import { formatCount, formatDuration } from '@/domain/text/formatting';
import { useStartQuiz } from '@/hooks/quiz/useStartQuiz';
import { useSubmittedQuiz } from '@/hooks/quiz/useSubmittedQuiz';

import { ResultBreakdown } from './ResultBreakdown';
import { StudySuggestions } from './StudySuggestions';
import { SeenCasesNotice } from '../cases/SeenCasesNotice';
import { PendingScreen } from '../errors/PendingScreen';

export function ResultScreen({ route, navigation }: ScreenProps<'Result'>) {
  const { attemptId } = route.params;
  const content = useContent();
  const query = useSubmittedQuiz(attemptId);
  const startQuiz = useStartQuiz();
  if (!query.data) return <PendingScreen query={query} />;

  const { attempt, questionsById } = query.data;
  const title = getAttemptTitle(attempt, content);
  const mistakes = attempt.answers.flatMap(({ correct, questionId }) =>
    correct ? [] : (questionsById.get(questionId) ?? []),
  );
  const hasRunOutOfTime = attempt.finishedAt === attempt.deadlineAt;

  return (
    <Screen>
      <ScreenHeader exit="close" title={isMockKind(attempt.kind) ? `${title} result` : title} />
      <ScreenBody>
        {hasRunOutOfTime && (
          <Notice
            tone="warning"
            icon="clock"
            message={
              attempt.expiredWhileAway
                ? "Time ran out while you were away, so we marked your saved answers. This test isn't part of your trend."
                : 'Time ran out, so we marked the answers you had given.'
            }
          />
        )}
        <ScoreCard attempt={attempt} figures={getFigures(attempt)} />
        {attempt.kind === 'caseMock' && (
          <SeenCasesNotice
            caseIds={[...new Set(attempt.answers.flatMap(({ caseId }) => caseId ?? []))]}
            startedAt={attempt.startedAt}
          />
        )}
        <ResultBreakdown answers={attempt.answers} />
        <StudySuggestions mistakes={mistakes} />
      </ScreenBody>
      <ScreenFooter
        secondary={
          <ActionButton
            label="Review all"
            variant="secondary"
            onPress={() => navigation.navigate('ReviewList', { attemptId })}
          />
        }
        primary={
          mistakes.length > 0 ? (
            <ActionButton
              label={`Practise ${formatCount(mistakes.length, 'mistake')}`}
              onPress={() => startQuiz({ kind: 'mistakes', refId: attemptId })}
            />
          ) : (
            <ActionButton label="Done" onPress={navigation.goBack} />
          )
        }
      />
    </Screen>
  );
}

function getFigures(attempt: Attempt) {
  const unanswered = { value: countAnswers(attempt.answers, 'unanswered'), label: 'Unanswered' };
  return [
    { value: attempt.score, label: 'Right' },
    { value: countAnswers(attempt.answers, 'wrong'), label: 'Wrong' },
    ...(isMockKind(attempt.kind) ? [unanswered] : []),
    { value: formatDuration(getTimeSpentMs(attempt)), label: 'Time' },
  ];
}
