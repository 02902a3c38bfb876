import { Notice } from '@/components/Feedback/Notice';
import { MockBriefing } from '@/components/Quiz/MockBriefing';
import { useContent } from '@/context/StorageContext';
import { getFreeMocksLeft } from '@/domain/access/access';
import { THEORY_MOCK } from '@/domain/attempts/mockRules';
import { formatCount, formatDuration } from '@/domain/text/formatting';
import { useAccess } from '@/hooks/data/useAccess';
import { useStartQuiz } from '@/hooks/quiz/useStartQuiz';

export function TheoryMockScreen() {
  const { theoryQuestions } = useContent();
  const access = useAccess();
  const startQuiz = useStartQuiz({ replace: true });
  const freeMocksLeft = getFreeMocksLeft(access);
  const trialMessage =
    freeMocksLeft > 0
      ? `You have ${formatCount(freeMocksLeft, 'free mock')} left. Starting uses one, even if you don't finish.`
      : "You've used your free mocks. Module 1 unlocks as many as you like.";

  return (
    <MockBriefing
      title="Mock test"
      figures={[
        { value: THEORY_MOCK.questionCount, label: 'Questions' },
        { value: formatDuration(THEORY_MOCK.durationMs), label: 'Time limit' },
        { value: THEORY_MOCK.passMark, label: 'Pass mark' },
      ]}
      notice={!access.ownedModules.includes(1) && <Notice message={trialMessage} />}
      rules={[
        {
          icon: 'shuffle',
          title: 'A new test every time',
          subtitle: `Drawn at random from all ${theoryQuestions.length} questions.`,
        },
        {
          icon: 'flag',
          title: 'Flag it and come back',
          subtitle: 'You can change any answer. Nothing is marked until you submit.',
        },
        {
          icon: 'clock',
          title: "The clock doesn't stop",
          subtitle: 'It runs even if you leave the app. Your answers are saved as you go.',
        },
      ]}
      startLabel="Start the clock"
      onStart={() => startQuiz({ kind: 'theoryMock' })}
    />
  );
}
