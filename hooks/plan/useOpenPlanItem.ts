import { useNavigation } from '@react-navigation/native';

import type { PlanItem } from '@/domain/plan/planTypes';
import { REVIEW_ROUND_SIZE } from '@/domain/review/reviewQueue';

import { usePlayClip } from '../hazard/usePlayClip';
import { useStartQuiz } from '../quiz/useStartQuiz';

/** Returns a function that opens what is left of an item. */
export function useOpenPlanItem(): (item: PlanItem) => void {
  const navigation = useNavigation();
  const playClip = usePlayClip();
  const startQuiz = useStartQuiz();

  return function openPlanItem({ kind, remainingTasks }) {
    const refIds = remainingTasks.map((task) => task.refId);
    const [nextTask] = remainingTasks;
    if (!nextTask) return;
    const { refId, isRunning } = nextTask;

    switch (kind) {
      case 'review':
        return startQuiz({
          kind: 'spacedRepetition',
          questionIds: refIds.slice(0, REVIEW_ROUND_SIZE),
        });
      case 'question':
        return startQuiz({ kind: 'customPractice', questionIds: refIds });
      case 'study':
        return navigation.navigate('StudyTopic', { topicId: refId });
      case 'case':
        return navigation.navigate('CaseStudy', { caseId: refId });
      case 'clip':
        return playClip(refId);
      case 'theoryMock':
        return isRunning ? startQuiz({ kind }) : navigation.navigate('TheoryMock');
      case 'hazardMock':
        return navigation.navigate('HazardMockStart');
      case 'caseMock':
        return navigation.navigate('CaseMock', { mockNo: refId });
    }
  };
}
