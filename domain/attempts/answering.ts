import { isAnswered, isMockKind, type Answer, type Attempt } from './attempt';
import { isExpired } from './deadline';
import type { Question } from '../content/question';

// Each function returns `attempt` itself when the action changes nothing.

/** Answers the current question. In practice the first choice is final. */
export function chooseOption(
  attempt: Attempt,
  question: Question,
  chosenIndex: number,
  now: number,
): Attempt {
  const answer = attempt.answers[attempt.currentIndex];
  if (answer?.questionId !== question.id || isExpired(attempt, now)) return attempt;

  const isFinal = isAnswered(answer) && !isMockKind(attempt.kind);
  if (isFinal || answer.chosenIndex === chosenIndex) return attempt;

  const correct = chosenIndex === question.correctIndex;
  return replaceCurrentAnswer(attempt, { ...answer, chosenIndex, correct, answeredAt: now });
}

export function toggleFlag(attempt: Attempt): Attempt {
  const answer = attempt.answers[attempt.currentIndex];
  return answer ? replaceCurrentAnswer(attempt, { ...answer, flagged: !answer.flagged }) : attempt;
}

export function moveToQuestion(attempt: Attempt, index: number): Attempt {
  const isInRange = index >= 0 && index < attempt.answers.length;
  return isInRange && index !== attempt.currentIndex
    ? { ...attempt, currentIndex: index }
    : attempt;
}

function replaceCurrentAnswer(attempt: Attempt, replacement: Answer): Attempt {
  const answers = attempt.answers.map((answer, index) =>
    index === attempt.currentIndex ? replacement : answer,
  );
  return { ...attempt, answers };
}
