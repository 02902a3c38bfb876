import { TASK_MINUTES } from './durations';
import { orderByLesson } from './lessonOrder';
import type { PlanInput, Task } from './planTypes';
import {
  getAccessibleBanks,
  getAccessibleCases,
  getAccessibleClips,
} from '../access/accessibleContent';
import type { CaseSubject } from '../content/catalogue';
import { getCard, getReviewBefore } from '../review/reviewCard';

// A backlog is the new material that was left for one test at the start of today, in order.

const RESERVED_CLIP_COUNT = 5;
/** A clip is planned again until its best score reaches this. */
const SUFFICIENT_CLIP_SCORE = 3;

/** The bank whose study topics teach each case subject. */
const CASE_SUBJECT_BANK_IDS: Record<CaseSubject, string> = {
  passengers: 'carrying-passengers',
  'hours-and-tachographs': 'drivers-hours',
  'vehicle-and-loading': 'vehicle-condition',
  'road-and-weather': 'the-road',
  accessibility: 'carrying-passengers',
  emergencies: 'incidents',
  'health-and-fitness': 'the-driver',
  'law-and-international': 'essential-documents',
};

export function getTheoryBacklog(input: PlanInput): Task[] {
  const { content, access, cards, today } = input;
  const tasksByBankId = new Map<string | null, Task[]>(
    getAccessibleBanks(access, content).map(({ id }) => [id, []]),
  );

  for (const question of content.theoryQuestions) {
    const card = getCard(cards, question);
    if (getReviewBefore(card, today)) continue;
    tasksByBankId.get(question.bankId)?.push({
      kind: 'question',
      refId: question.id,
      bankId: question.bankId ?? undefined,
      minutes: TASK_MINUTES.newQuestion,
      isDone: card !== null,
    });
  }
  return orderByLesson(input, (bankId) => ({
    tasks: tasksByBankId.get(bankId) ?? [],
    totalCount: content.banksById.get(bankId)?.questionCount ?? 0,
  }));
}

/** Leaves out the cases of the next `mockCount` mocks, and returns the numbers of those mocks. */
export function getCaseBacklog(input: PlanInput, mockCount: number) {
  const { content, access, cards, today } = input;
  const newCaseIds = new Set<string | null>();
  const unfinishedCaseIds = new Set<string | null>();
  for (const question of content.questions) {
    if (!question.caseId) continue;
    const card = getCard(cards, question);
    if (!getReviewBefore(card, today)) newCaseIds.add(question.caseId);
    if (!card) unfinishedCaseIds.add(question.caseId);
  }

  const reservedMocks = content.caseMocks
    .map((mock) => ({
      ...mock,
      newCaseCount: mock.caseIds.filter((id) => newCaseIds.has(id)).length,
      lastDay:
        input.mocks.find(({ kind, refId }) => kind === 'caseMock' && refId === String(mock.mockNo))
          ?.earlierSubmittedDay ?? 0,
    }))
    .sort(
      (first, second) => first.lastDay - second.lastDay || second.newCaseCount - first.newCaseCount,
    )
    .slice(0, mockCount);
  const reservedCaseIds = new Set(reservedMocks.flatMap(({ caseIds }) => caseIds));

  const cases = getAccessibleCases(access, content).filter(({ id }) => !reservedCaseIds.has(id));
  const tasks = orderByLesson(input, (bankId) => {
    const bankCases = cases.filter(({ subject }) => CASE_SUBJECT_BANK_IDS[subject] === bankId);
    return {
      totalCount: bankCases.length,
      tasks: bankCases
        .filter(({ id }) => newCaseIds.has(id))
        .map(({ id, questionCount }) => ({
          kind: 'case',
          refId: id,
          minutes: TASK_MINUTES.caseScenario + questionCount * TASK_MINUTES.caseQuestion,
          isDone: !unfinishedCaseIds.has(id),
        })),
    };
  });
  return { tasks, mockNumbers: reservedMocks.map(({ mockNo }) => mockNo) };
}

/** Unseen clips, less a few that are kept for a coming mock, then clips with a low best score. */
export function getClipBacklog(
  input: Pick<PlanInput, 'content' | 'access' | 'clips'>,
  hasMockAhead: boolean,
): Task[] {
  const { content, access } = input;
  const clips = getAccessibleClips(access, content).map(({ id }) => ({
    id,
    earlierBestScore: null,
    isWatchedToday: false,
    ...input.clips.get(id),
  }));

  const unseenClips = clips.filter(({ earlierBestScore }) => earlierBestScore === null);
  const lowScoringClips = clips.filter(
    ({ earlierBestScore }) => earlierBestScore !== null && earlierBestScore < SUFFICIENT_CLIP_SCORE,
  );
  return [
    ...(hasMockAhead ? unseenClips.slice(0, -RESERVED_CLIP_COUNT) : unseenClips),
    ...lowScoringClips,
  ].map(({ id, isWatchedToday }) => ({
    kind: 'clip',
    refId: id,
    minutes: TASK_MINUTES.clip,
    isDone: isWatchedToday,
  }));
}
