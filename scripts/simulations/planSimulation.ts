import { createPlanLearner } from '@/dev/testing/planLearner';
import { sumMinutes } from '@/domain/plan/durations';
import type { Task } from '@/domain/plan/planTypes';
import { getCoverage } from '@/domain/statistics/coverage';
import { getPercentage } from '@/domain/statistics/percentage';
import { sumBy } from '@/domain/statistics/sum';
import { loadPlanProgress } from '@/services/plan/planProgress';

const DAY_COUNT = 21;
const ACCURACY = 0.8;

/** A new learner, with all three tests 21 days away, does the whole plan on each day not missed. */
export async function simulatePlan(dailyMinutes: number, missedDayIndexes: number[] = []) {
  const daysToTests = { theory: DAY_COUNT, hazard: DAY_COUNT, caseStudies: DAY_COUNT };
  const learner = await createPlanLearner({ daysToTests, dailyMinutes, accuracy: ACCURACY });
  const { content, storage } = learner;
  const days: { tasks: Task[]; requiredMinutes: number }[] = [];

  for (let dayIndex = 0; dayIndex < DAY_COUNT; dayIndex++) {
    if (!missedDayIndexes.includes(dayIndex)) {
      const { items, requiredMinutes } = await learner.getPlan();
      for (const item of items) await learner.completeItem(item);
      days.push({ tasks: items.flatMap((item) => item.tasks), requiredMinutes });
    }
    learner.advanceDays(1);
  }

  const latestAnswers = await storage.statistics.getLatestAnswers(storage.content.questions);
  const { readDays, clips } = await loadPlanProgress(storage, learner.getToday());
  const getSeenPercentage = (questions: typeof content.questions) =>
    getPercentage(getCoverage(questions, latestAnswers).seenCount, questions.length);
  const tasks = days.flatMap((day) => day.tasks);

  return {
    meanMinutes: Math.round(sumBy(days, (day) => sumMinutes(day.tasks)) / days.length),
    maxMinutes: Math.round(Math.max(...days.map((day) => sumMinutes(day.tasks)))),
    firstRequiredMinutes: days[0]?.requiredMinutes,
    warningDayCount: days.filter(({ requiredMinutes }) => requiredMinutes > dailyMinutes).length,
    reviewCount: tasks.filter(({ kind }) => kind === 'review').length,
    mockCount: tasks.filter(({ kind }) => kind.endsWith('Mock')).length,
    coveragePercentages: {
      studyTopics: getPercentage(readDays.size, content.studyTopics.length),
      theoryQuestions: getSeenPercentage(content.theoryQuestions),
      caseQuestions: getSeenPercentage(content.questions.filter(({ caseId }) => caseId)),
      clips: getPercentage(clips.size, content.clips.length),
    },
  };
}
