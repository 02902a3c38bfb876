import { useState } from 'react';

import type { ScreenProps } from '@/app/navigation/stack';
import { EmptyState } from '@/components/Feedback/EmptyState';
import type { IconName } from '@/components/Icon';
import { Screen } from '@/components/Layout/Screen';
import { ScreenHeader } from '@/components/Layout/ScreenHeader';
import { ListRow } from '@/components/List/ListRow';
import { RowList } from '@/components/List/RowList';
import { AnswerFilterChips } from '@/components/Quiz/AnswerFilterChips';
import type { Tone } from '@/constants/colors';
import { useTheme } from '@/context/ThemeContext';
import { isAnswered, isMockKind, type Answer } from '@/domain/attempts/attempt';
import { filterAnswers, type AnswerFilter } from '@/domain/attempts/results';
import { useSubmittedQuiz } from '@/hooks/quiz/useSubmittedQuiz';

import { PendingScreen } from '../errors/PendingScreen';

const MOCK_FILTERS: AnswerFilter[] = ['all', 'wrong', 'flagged', 'unanswered'];
const PRACTICE_FILTERS: AnswerFilter[] = ['all', 'wrong'];

export function ReviewListScreen({ route, navigation }: ScreenProps<'ReviewList'>) {
  const { attemptId } = route.params;
  const query = useSubmittedQuiz(attemptId);
  const { isStacked } = useTheme();
  const [filter, setFilter] = useState<AnswerFilter>('all');
  if (!query.data) return <PendingScreen query={query} />;

  const { attempt, questionsById } = query.data;
  return (
    <Screen>
      <ScreenHeader title="Review" />
      <RowList
        items={filterAnswers(attempt.answers, filter)}
        getKey={(answer) => answer.questionId}
        header={
          <AnswerFilterChips
            answers={attempt.answers}
            filters={isMockKind(attempt.kind) ? MOCK_FILTERS : PRACTICE_FILTERS}
            selectedFilter={filter}
            onSelect={setFilter}
          />
        }
        emptyState={<EmptyState icon="check" title={`No ${filter} questions`} />}
        renderRow={(answer) => {
          const { questionId, index } = answer;
          const { label, icon, tone } = getOutcome(answer);
          return (
            <ListRow
              icon={icon}
              iconTone={tone}
              title={questionsById.get(questionId)?.stem ?? 'This question has been removed'}
              titleLineLimit={isStacked ? 5 : 2}
              subtitle={`Question ${index + 1} · ${label}${answer.flagged ? ' · Flagged' : ''}`}
              onPress={() =>
                navigation.navigate('ReviewQuestion', { attemptId, questionId, filter })
              }
            />
          );
        }}
      />
    </Screen>
  );
}

function getOutcome(answer: Answer): { label: string; icon: IconName; tone: Tone } {
  if (answer.correct) return { label: 'Right', icon: 'check', tone: 'success' };
  if (isAnswered(answer)) return { label: 'Wrong', icon: 'x', tone: 'danger' };
  return { label: 'Unanswered', icon: 'minus', tone: 'neutral' };
}
