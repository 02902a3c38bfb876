import type { ContentIndex } from '../content/contentIndex';
import type { AttemptSummary } from './attempt';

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
    case 'customPractice':
      return 'Custom practice';
    case 'spacedRepetition':
      return 'Review round';
  }
}
