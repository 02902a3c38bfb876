import type { IconName } from '@/components/Icon';
import type { TaskKind } from '@/domain/plan/planTypes';
import type { TestId } from '@/domain/plan/testDates';

export const TEST_ICONS: Record<TestId, IconName> = {
  theory: 'check-square',
  hazard: 'alert-triangle',
  caseStudies: 'clipboard',
};

export const TASK_ICONS: Record<TaskKind, IconName> = {
  review: 'repeat',
  study: 'book-open',
  question: TEST_ICONS.theory,
  case: TEST_ICONS.caseStudies,
  clip: TEST_ICONS.hazard,
  theoryMock: 'award',
  hazardMock: 'award',
  caseMock: 'award',
};
