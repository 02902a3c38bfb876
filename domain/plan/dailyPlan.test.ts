import { createPlanLearner, type PlanLearner } from '@/dev/testing/planLearner';

import { getClipBacklog } from './backlog';
import { sumMinutes } from './durations';
import type { DailyPlan, TaskKind } from './planTypes';
import { createContentIndex, getCaseQuestions } from '../content/contentIndex';
import { REVIEW_ROUND_SIZE } from '../review/reviewQueue';

const ALL_IN_21_DAYS = { theory: 21, hazard: 21, caseStudies: 21 };

const getTasks = (plan: DailyPlan) => plan.items.flatMap((item) => item.tasks);
const getTaskKeys = (plan: DailyPlan) =>
  getTasks(plan).map(({ kind, refId }) => `${kind}:${refId}`);
const getRefIds = (plan: DailyPlan, kind: TaskKind) =>
  getTasks(plan).flatMap((task) => (task.kind === kind ? task.refId : []));

/** Calls `inspect` with each day's plan, then completes that plan. */
async function followPlan(
  learner: PlanLearner,
  dayCount: number,
  inspect: (plan: DailyPlan) => Promise<void>,
) {
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
    const plan = await learner.getPlan();
    await inspect(plan);
    for (const item of (await learner.getPlan()).items) {
      if (item.remainingTasks.length > 0) await learner.completeItem(item);
    }
    learner.advanceDays(1);
  }
}

describe('over 21 days', () => {
  const createLearner = () => createPlanLearner({ daysToTests: ALL_IN_21_DAYS, accuracy: 0.75 });

  test('keeps the same tasks all day, and marks each item as done when it is completed', async () => {
    const learner = await createLearner();
    await followPlan(learner, 21, async (plan) => {
      for (const [index, item] of plan.items.entries()) {
        await learner.completeItem(item);
        const updatedPlan = await learner.getPlan();
        expect(getTaskKeys(updatedPlan)).toEqual(getTaskKeys(plan));
        expect(updatedPlan.items[index]?.remainingTasks).toEqual([]);
      }
    });
  });

  test('plans every study topic of a bank no later than its questions', async () => {
    const learner = await createLearner();
    const plannedTopicIds = new Set<string>();
    await followPlan(learner, 21, async (plan) => {
      for (const id of getRefIds(plan, 'study')) plannedTopicIds.add(id);
      const bankIds = plan.items.map(({ bankId }) => bankId);
      expect(
        learner.content.studyTopics.filter(
          ({ id, linkedBankId }) => bankIds.includes(linkedBankId) && !plannedTopicIds.has(id),
        ),
      ).toEqual([]);
    });
  });

  test('keeps every case of each of the three mocks unseen until that mock', async () => {
    const learner = await createLearner();
    const { content, storage } = learner;
    const seenCounts: number[] = [];
    await followPlan(learner, 21, async (plan) => {
      const [mockNo] = getRefIds(plan, 'caseMock');
      const mock = content.caseMocks.find((caseMock) => String(caseMock.mockNo) === mockNo);
      if (!mock) return;
      const latestAnswers = await storage.statistics.getLatestAnswers(storage.content.questions);
      seenCounts.push(
        getCaseQuestions(content, mock.caseIds).filter(({ id }) => latestAnswers.has(id)).length,
      );
    });

    expect(seenCounts).toEqual([0, 0, 0]);
  });
});

test.each([
  { hasMockAhead: true, expectedCount: 15 },
  { hasMockAhead: false, expectedCount: 20 },
])(
  'plans $expectedCount of 20 clips when hasMockAhead is $hasMockAhead',
  async ({ hasMockAhead, expectedCount }) => {
    const { content } = await createPlanLearner();
    const clips = Array.from({ length: 20 }, (_clip, index) => ({
      id: `clip-${index}`,
      title: '',
      thumbnailAsset: '',
      durationMs: 0,
      freeTrial: false,
      mockOnly: false,
      hazardCount: 1,
    }));

    const backlog = getClipBacklog(
      {
        content: createContentIndex({ ...content, clips }),
        access: { ownedModules: [1], theoryMockStarts: 0 },
        clips: new Map(),
      },
      hasMockAhead,
    );

    expect(backlog).toHaveLength(expectedCount);
  },
);

test('starts with the study topic and questions of a weak bank', async () => {
  const learner = await createPlanLearner({ daysToTests: { theory: 21 } });
  const signQuestions = learner.content.questions.filter(
    ({ bankId }) => bankId === 'road-and-traffic-signs',
  );
  await learner.answerQuestions(signQuestions.slice(0, 10), { isCorrect: false });
  learner.advanceDays(1);

  const plan = await learner.getPlan();

  expect(getRefIds(plan, 'study')[0]).toBe('signs-and-markings');
  expect(getRefIds(plan, 'question')[0]).toBe(signQuestions[10]?.id);
});

test('asks for more minutes after missed days', async () => {
  const learner = await createPlanLearner({ daysToTests: { theory: 21 } });
  const firstPlan = await learner.getPlan();

  learner.advanceDays(4);

  expect(sumMinutes(getTasks(await learner.getPlan()))).toBeGreaterThan(
    sumMinutes(getTasks(firstPlan)),
  );
});

test('gives scarce minutes to the nearest test', async () => {
  const learner = await createPlanLearner({
    daysToTests: { theory: 4, caseStudies: 60 },
    dailyMinutes: 30,
  });

  const plan = await learner.getPlan();

  expect(plan.items.map(({ kind }) => kind)).toEqual(['study', 'question']);
});

test('offers a missed mock on the next day, and then drops it', async () => {
  const learner = await createPlanLearner({ daysToTests: { theory: 13 } });
  const mockCounts: number[] = [];

  for (let dayIndex = 0; dayIndex < 4; dayIndex++) {
    mockCounts.push(getRefIds(await learner.getPlan(), 'theoryMock').length);
    learner.advanceDays(1);
  }

  expect(mockCounts).toEqual([0, 1, 1, 0]);
});

test.each([
  { dailyMinutes: 15, expected: ['theoryMock'] },
  { dailyMinutes: 90, expected: ['theoryMock', 'caseMock'] },
])(
  'plans $expected when two mocks fall on a day of $dailyMinutes minutes',
  async ({ dailyMinutes, expected }) => {
    const learner = await createPlanLearner({
      daysToTests: { theory: 2, caseStudies: 4 },
      dailyMinutes,
    });

    const kinds = (await learner.getPlan()).items.map(({ kind }) => kind);

    expect(kinds.filter((kind) => kind.endsWith('Mock'))).toEqual(expected);
  },
);

describe('during the trial', () => {
  test('plans only free content', async () => {
    const learner = await createPlanLearner({ daysToTests: ALL_IN_21_DAYS, ownedModules: [] });
    const { banksById, casesById, clipsById } = learner.content;
    const freeFlags = new Set<boolean | undefined>();
    const kinds = new Set<TaskKind>();

    await followPlan(learner, 21, async (plan) => {
      for (const { kind, refId, bankId = '' } of getTasks(plan)) {
        kinds.add(kind);
        const source = banksById.get(bankId) ?? casesById.get(refId) ?? clipsById.get(refId);
        if (source) freeFlags.add(source.freeTrial);
      }
    });

    expect([...freeFlags]).toEqual([true]);
    expect([...kinds].filter((kind) => kind.endsWith('Mock'))).toEqual(['theoryMock']);
  });

  test('keeps the last free mock in the plan once it has been taken', async () => {
    const learner = await createPlanLearner({ daysToTests: { theory: 6 }, ownedModules: [] });
    for (let count = 0; count < 3; count++) await learner.storage.access.adjustMockStarts(1);
    await learner.answerQuestions(learner.content.theoryQuestions.slice(0, 100), {
      kind: 'theoryMock',
    });

    const plan = await learner.getPlan();

    expect(plan.items.at(-1)).toMatchObject({ kind: 'theoryMock', remainingTasks: [] });
    expect(plan.laterMocks).toEqual([]);
  });
});

describe('a test date', () => {
  test('that is today gives one round of review and nothing new', async () => {
    const learner = await createPlanLearner({ daysToTests: { theory: 1 } });
    await learner.answerQuestions(learner.content.theoryQuestions.slice(0, 50), {
      isCorrect: false,
    });
    learner.advanceDays(1);

    expect(getTasks(await learner.getPlan()).map(({ kind }) => kind)).toEqual(
      Array(REVIEW_ROUND_SIZE).fill('review'),
    );
  });

  test('that is tomorrow gives a day within the chosen minutes, and reports the shortfall', async () => {
    const learner = await createPlanLearner({ daysToTests: { theory: 1 }, dailyMinutes: 60 });

    const plan = await learner.getPlan();

    expect(sumMinutes(getTasks(plan))).toBeGreaterThan(50);
    expect(sumMinutes(getTasks(plan))).toBeLessThanOrEqual(60);
    expect(plan.requiredMinutes).toBeGreaterThan(60);
  });

  test('that has passed gives no plan', async () => {
    const learner = await createPlanLearner({ daysToTests: { theory: -1 } });

    expect((await learner.getRevisionDay()).plan).toBeNull();
  });

  test('that has passed leaves the plan for a later test', async () => {
    const learner = await createPlanLearner({ daysToTests: { theory: -1, caseStudies: 7 } });

    expect((await learner.getPlan()).items.map(({ kind }) => kind)).toEqual(['study', 'case']);
  });
});
