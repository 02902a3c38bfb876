import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/Buttons/IconButton';
import { TextButton } from '@/components/Buttons/TextButton';
import { Screen } from '@/components/Layout/Screen';
import { ScreenBody } from '@/components/Layout/ScreenBody';
import { MockClock } from '@/components/Quiz/MockClock';
import { QuizFooter } from '@/components/Quiz/QuizFooter';
import { QuizHeader } from '@/components/Quiz/QuizHeader';
import { useServices } from '@/context/ServicesContext';
import { useContent } from '@/context/StorageContext';
import { useTheme } from '@/context/ThemeContext';
import { isAnswered, isMockKind } from '@/domain/attempts/attempt';
import { getAttemptTitle } from '@/domain/attempts/attemptTitle';
import { useQuizController } from '@/hooks/quiz/useQuiz';
import { useHaptics } from '@/hooks/useHaptics';
import type { Quiz } from '@/services/quiz/loadQuiz';

import { LeaveMockGuard } from './LeaveMockGuard';
import { QuestionPage } from './QuestionPage';
import { ReviewSheet } from './ReviewSheet';
import { Scenario } from './Scenario';

export function QuizRunner({ quiz }: { quiz: Quiz }) {
  const navigation = useNavigation();
  const content = useContent();
  const { clock } = useServices();
  const playHaptic = useHaptics();
  const { attempt, controller } = useQuizController(quiz.attempt);
  const { isTablet } = useTheme();
  const [readCaseIds, setReadCaseIds] = useState<string[]>([]);
  const [isReviewOpen, setIsReviewOpen] = useState(false);

  const { id: attemptId, state, answers, currentIndex, deadlineAt } = attempt;
  useEffect(() => {
    if (state === 'submitted') navigation.dispatch(StackActions.replace('Result', { attemptId }));
    if (state === 'abandoned') navigation.goBack();
  }, [attemptId, navigation, state]);

  const answer = answers[currentIndex];
  const question = answer && quiz.questionsById.get(answer.questionId);
  if (state !== 'inProgress' || !question) return <Screen>{null}</Screen>;

  const isMock = isMockKind(attempt.kind);
  const isLast = currentIndex === answers.length - 1;
  const position = `${currentIndex + 1} of ${answers.length}`;
  const title = getAttemptTitle(attempt, content);
  const finish = isMock ? () => setIsReviewOpen(true) : controller.submit;
  const { caseId } = question;
  const scenario = quiz.scenariosByCaseId[caseId ?? ''];
  // A practice case has just shown its scenario, and a tablet shows it beside the question.
  const isScenarioDue =
    attempt.kind !== 'caseStudy' &&
    !isTablet &&
    !answers.some((other) => other.caseId === caseId && isAnswered(other));
  const newScenario =
    isScenarioDue && caseId !== null && scenario !== undefined && !readCaseIds.includes(caseId)
      ? { caseId, text: scenario }
      : null;

  const chooseOption = (optionIndex: number) => {
    void controller.chooseOption(question, optionIndex);
    if (isMock) playHaptic('selection');
    else playHaptic(optionIndex === question.correctIndex ? 'success' : 'error');
  };

  const getForwardAction = () => {
    if (newScenario) {
      const markRead = () => setReadCaseIds([...readCaseIds, newScenario.caseId]);
      return { label: 'Go to the question', onPress: markRead };
    }
    return isLast ? { label: isMock ? 'Review' : 'See results', onPress: finish } : undefined;
  };

  const practiceLabel = attempt.kind === 'caseStudy' ? 'Case study' : title;
  const mockTitle =
    deadlineAt === null ? (
      title
    ) : (
      <MockClock deadlineAt={deadlineAt} getNow={clock.getNow} onExpire={controller.submit} />
    );

  return (
    <Screen>
      <QuizHeader
        exit="close"
        title={isMock ? mockTitle : position}
        progressFraction={(currentIndex + 1) / answers.length}
        trailing={
          isMock ? (
            <IconButton icon="grid" label="Review answers" onPress={finish} />
          ) : (
            <TextButton label="Finish" size="large" maxScale={1.3} onPress={finish} />
          )
        }
      />
      {newScenario ? (
        <ScreenBody key={newScenario.caseId}>
          <AppText variant="secondary" color="textMuted">
            Read this before question {position}
          </AppText>
          <Scenario {...newScenario} />
        </ScreenBody>
      ) : (
        <QuestionPage
          question={question}
          scenario={scenario}
          label={isMock ? `Question ${position}` : practiceLabel}
          answer={answer}
          isMarked={!isMock && isAnswered(answer)}
          onChoose={chooseOption}
          onToggleFlag={isMock ? controller.toggleFlag : undefined}
        />
      )}
      <QuizFooter
        isFirst={currentIndex === 0}
        forwardAction={getForwardAction()}
        onMove={controller.moveBy}
      />
      {isMock && <LeaveMockGuard attempt={attempt} onAbandon={controller.abandon} />}
      {isReviewOpen && (
        <ReviewSheet
          attempt={attempt}
          onSelect={controller.moveTo}
          onSubmit={controller.submit}
          onClose={() => setIsReviewOpen(false)}
        />
      )}
    </Screen>
  );
}
