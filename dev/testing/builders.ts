import type { Attempt, QuizKind } from '@/domain/attempts/attempt';
import { createAttempt } from '@/domain/attempts/createAttempt';
import { type Catalogue, type TopicBank } from '@/domain/content/catalogue';
import { createContentIndex, type ContentIndex } from '@/domain/content/contentIndex';
import type { Question } from '@/domain/content/question';
import type { Order } from '@/domain/purchases/order';

export function buildQuestion(overrides: Partial<Question> = {}): Question {
  return {
    id: 'doors-001',
    hash: 'hash',
    bankId: 'doors',
    caseId: null,
    stem: 'When should you open the doors?',
    picture: null,
    options: ['Once stopped', 'While slowing', 'At the bell', 'At any signal'],
    correctIndex: 0,
    explanation: 'Someone could fall. Wait until the bus has stopped.',
    optionNotes: null,
    source: 'Good driving practice',
    studyTopicId: 'door-safety',
    ...overrides,
  };
}

export function buildQuestions(count: number, overrides: Partial<Question> = {}): Question[] {
  return Array.from({ length: count }, (_item, index) =>
    buildQuestion({ id: `${overrides.bankId ?? 'doors'}-${index}`, ...overrides }),
  );
}

interface AttemptOptions {
  kind?: QuizKind;
  questions?: Question[];
  /** The first questions are answered rightly, and the next `wrongCount` wrongly. */
  correctCount?: number;
  wrongCount?: number;
}

/** A running attempt that started at time 0. */
export function buildAttempt(options: AttemptOptions = {}): Attempt {
  const {
    kind = 'topic',
    questions = buildQuestions(3),
    correctCount = 0,
    wrongCount = 0,
  } = options;
  const attempt = createAttempt({
    id: 'attempt',
    kind,
    refId: '',
    deviceId: 'device',
    now: 0,
    questions,
  });
  const answers = attempt.answers.map((answer, index) => {
    if (index >= correctCount + wrongCount) return answer;
    const correct = index < correctCount;
    return { ...answer, chosenIndex: correct ? 0 : 1, correct, answeredAt: index };
  });
  return { ...attempt, answers };
}

export function buildBank(overrides: Partial<TopicBank> = {}): TopicBank {
  return {
    id: 'doors',
    title: 'Doors',
    shortTitle: 'Doors',
    freeTrial: false,
    questionCount: 3,
    ...overrides,
  };
}

export function buildOrder(overrides: Partial<Order> = {}): Order {
  return {
    paymentId: 'payment',
    reference: '7K2M-9QXD-4TBW-0000',
    module: 1,
    status: 'paid',
    checkoutOpenedAt: null,
    isLinked: false,
    ...overrides,
  };
}

export function buildContent(overrides: Partial<Catalogue> = {}): ContentIndex {
  return createContentIndex({
    contentVersion: 'version',
    theoryBankEdition: 'original',
    banks: [],
    cases: [],
    caseMocks: [],
    clips: [],
    studyTopics: [],
    questions: [],
    ...overrides,
  });
}
