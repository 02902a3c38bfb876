import { useState } from 'react';

import type { ScreenProps } from '@/app/navigation/stack';
import { EmptyState } from '@/components/Feedback/EmptyState';
import { Notice } from '@/components/Feedback/Notice';
import { Screen } from '@/components/Layout/Screen';
import { ScreenBody } from '@/components/Layout/ScreenBody';
import { QuizFooter } from '@/components/Quiz/QuizFooter';
import { QuizHeader } from '@/components/Quiz/QuizHeader';
import { useContent } from '@/context/StorageContext';
import { isAnswered } from '@/domain/attempts/attempt';
import { filterAnswers } from '@/domain/attempts/results';
import { getGroupTitle, getQuestionRevision } from '@/domain/content/contentIndex';
import { useSubmittedQuiz } from '@/hooks/quiz/useSubmittedQuiz';

import { QuestionPage } from './QuestionPage';
import { NotFoundScreen } from '../errors/NotFoundScreen';
import { PendingScreen } from '../errors/PendingScreen';

export function ReviewQuestionScreen({ route, navigation }: ScreenProps<'ReviewQuestion'>) {
  const { attemptId, questionId, filter = 'all' } = route.params;
  const content = useContent();
  const query = useSubmittedQuiz(attemptId);
  const [offset, setOffset] = useState(0);
  if (!query.data) return <PendingScreen query={query} />;

  const { attempt, questionsById, scenariosByCaseId } = query.data;
  const answers = filterAnswers(attempt.answers, filter);
  const firstIndex = answers.findIndex((answer) => answer.questionId === questionId);
  const index = firstIndex + offset;
  const answer = answers[index];
  if (!answer) return <NotFoundScreen />;

  const question = questionsById.get(answer.questionId);
  const isChanged = getQuestionRevision(content, answer) === 'changed';
  const scoreNote = `You got it ${answer.correct ? 'right' : 'wrong'} at the time, and your score stands.`;
  const unansweredNote = isAnswered(answer) ? null : "You didn't answer this question.";
  const note = isChanged ? `This question has since changed. ${scoreNote}` : unansweredNote;
  const moveBy = (step: number) =>
    setOffset((previous) => (answers[firstIndex + previous + step] ? previous + step : previous));

  return (
    <Screen>
      <QuizHeader
        title={`Question ${answer.index + 1}`}
        progressFraction={(index + 1) / answers.length}
      />
      {question ? (
        <QuestionPage
          question={question}
          scenario={scenariosByCaseId[question.caseId ?? '']}
          label={getGroupTitle(content, question) ?? ''}
          // The stored choice refers to options that may no longer be the same.
          answer={isChanged ? { ...answer, chosenIndex: null } : answer}
          isMarked
          notice={note !== null && <Notice message={note} />}
        />
      ) : (
        <ScreenBody>
          <EmptyState icon="archive" title="This question has been removed" message={scoreNote} />
        </ScreenBody>
      )}
      <QuizFooter
        isFirst={index === 0}
        forwardAction={
          index === answers.length - 1 ? { label: 'Done', onPress: navigation.goBack } : undefined
        }
        onMove={moveBy}
      />
    </Screen>
  );
}
