import { replaceAttempts } from '@/database/progress/attemptRows';
import type { Attempt, QuizKind } from '@/domain/attempts/attempt';
import { createAttempt } from '@/domain/attempts/createAttempt';
import { submitAttempt } from '@/domain/attempts/finishing';
import { THEORY_MOCK } from '@/domain/attempts/mockRules';
import { drawSample } from '@/domain/attempts/questionSelection';
import { getBankQuestions, getCaseQuestions, indexById } from '@/domain/content/contentIndex';
import type { QuestionRef } from '@/domain/content/question';
import type { Services } from '@/services/services';
import type { AppStorage } from '@/services/storage/appStorage';
import { millisecondsInDay } from 'date-fns/constants';

import { createSeededRandom } from './fakes/seededRandom';

const HISTORY_DURATION_MS = 21 * millisecondsInDay;
const ANSWER_DURATION_MS = 30_000;
const WEAK_BANK_IDS = ['drivers-hours', 'weights-and-dimensions', 'essential-documents'];

interface AttemptPlan {
  kind: QuizKind;
  refId: string;
  questions: QuestionRef[];
}

/** Stores three weeks of an improving learner's attempts, with at least `answerCount` answers. */
export async function loadSampleProgress(
  storage: AppStorage,
  { clock, createId }: Pick<Services, 'clock' | 'createId'>,
  answerCount: number,
): Promise<void> {
  const { content, deviceId } = storage;
  const getRandom = createSeededRandom(answerCount);
  const questionsById = indexById(
    await storage.contentRepository.getQuestions(content.questions.map(({ id }) => id)),
  );

  function planRound(roundIndex: number): AttemptPlan[] {
    const bankId = content.banks[roundIndex % content.banks.length]?.id ?? '';
    const caseId = content.cases[roundIndex % content.cases.length]?.id ?? '';
    const caseMock = content.caseMocks[Math.floor(roundIndex / 3) % content.caseMocks.length];
    const bankQuestions = getBankQuestions(content, bankId);
    const mockQuestions = drawSample(content.theoryQuestions, THEORY_MOCK.questionCount, getRandom);
    const plans: AttemptPlan[] = [
      { kind: 'topic', refId: bankId, questions: drawSample(bankQuestions, 25, getRandom) },
      { kind: 'caseStudy', refId: caseId, questions: getCaseQuestions(content, [caseId]) },
      { kind: 'theoryMock', refId: '', questions: mockQuestions },
    ];
    if (caseMock && roundIndex % 3 === 0) {
      const questions = getCaseQuestions(content, caseMock.caseIds);
      plans.push({ kind: 'caseMock', refId: String(caseMock.mockNo), questions });
    }
    return plans;
  }

  function playAttempt(plan: AttemptPlan, historyFraction: number): Attempt {
    const now = Math.round(
      clock.getNow() - millisecondsInDay - HISTORY_DURATION_MS * (1 - historyFraction),
    );
    const attempt = createAttempt({ ...plan, id: createId(), deviceId, now });
    const answers = attempt.answers.map((answer, index) => {
      const penalty = WEAK_BANK_IDS.includes(answer.bankId ?? '') ? 0.2 : 0;
      const correct = getRandom() < 0.76 + 0.2 * historyFraction - penalty;
      const correctIndex = questionsById.get(answer.questionId)?.correctIndex ?? 0;
      const chosenIndex = correct ? correctIndex : (correctIndex + 1) % 4;
      return { ...answer, chosenIndex, correct, answeredAt: now + index * ANSWER_DURATION_MS };
    });
    const activeMs = answers.length * ANSWER_DURATION_MS;
    return submitAttempt({ ...attempt, answers, activeMs }, now + activeMs);
  }

  const plans: AttemptPlan[] = [];
  for (let roundIndex = 0, plannedCount = 0; plannedCount < answerCount; roundIndex++) {
    const round = planRound(roundIndex);
    plans.push(...round);
    plannedCount += round.flatMap((plan) => plan.questions).length;
  }
  const attempts = plans.map((plan, index) => playAttempt(plan, (index + 1) / plans.length));
  await storage.progressDatabase.write((transaction) =>
    replaceAttempts(transaction, attempts, { isPending: true }),
  );
}
