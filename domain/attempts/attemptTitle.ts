import type { AttemptSummary } from './attempt';
import { HAZARD_MOCK } from './mockRules';
import type { ContentIndex } from '../content/contentIndex';
import { formatTime } from '../text/dateFormatting';

export function getAttemptTitle(attempt: AttemptSummary, content: ContentIndex): string {
  switch (attempt.kind) {
    case 'topic':
      return content.banksById.get(attempt.refId)?.shortTitle ?? 'Topic practice';
    case 'caseStudy':
      return content.casesById.get(attempt.refId)?.title ?? 'Case study';
    case 'hazard':
      return content.clipsById.get(attempt.refId)?.title ?? 'Hazard clip';
    case 'theoryMock':
      return 'Mock test';
    case 'caseMock':
      return `Case mock ${attempt.refId}`;
    case 'hazardMock':
      return 'Hazard mock';
    case 'mistakes':
      return 'Your mistakes';
    // The daily plan starts these too, so the title does not say that the learner chose them.
    case 'customPractice':
      return 'Practice round';
    case 'spacedRepetition':
      return 'Review round';
  }
}

/** Says how far a running attempt has got, such as "Question 23 of 45". */
export function describeProgress(attempt: AttemptSummary): string {
  const { kind, currentIndex, maxScore, deadlineAt } = attempt;
  if (kind === 'hazardMock') return `Clip ${currentIndex + 1} of ${HAZARD_MOCK.clipCount}`;
  const position = `Question ${currentIndex + 1} of ${maxScore}`;
  return deadlineAt === null ? position : `${position} · Ends at ${formatTime(deadlineAt)}`;
}
