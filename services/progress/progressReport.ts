import { getAccessibleQuestions } from '@/domain/access/accessibleContent';
import type { MockKind } from '@/domain/attempts/attempt';
import { CHART_MOCK_COUNT, getTrendAttempts } from '@/domain/attempts/history';
import { CASE_SUBJECT_TITLES, type CaseSubject } from '@/domain/content/catalogue';
import { collectEvidence, estimateMockScore } from '@/domain/estimate/mockEstimate';
import { getCoverage } from '@/domain/statistics/coverage';
import { getTopicStatistics } from '@/domain/statistics/topicStatistics';

import { loadReviewCards } from '../review/reviewCards';
import type { AppStorage } from '../storage/appStorage';

/** Returns the latest mocks of `kind` that reflect ability, oldest first. */
export async function loadMockHistory({ attempts }: AppStorage, kind: MockKind) {
  return getTrendAttempts(await attempts.getLatestMocks(kind, CHART_MOCK_COUNT), CHART_MOCK_COUNT);
}

export async function loadTheoryProgress(storage: AppStorage) {
  const { content, statistics } = storage;
  const [access, mocks, topicTotals, latestAnswers, cards] = await Promise.all([
    storage.access.getState(),
    loadMockHistory(storage, 'theoryMock'),
    statistics.getTopicTotals(content.banks),
    statistics.getLatestAnswers(content.theoryQuestions),
    loadReviewCards(storage),
  ]);
  const questions = getAccessibleQuestions(access, content);

  const topics = getTopicStatistics(content, topicTotals).map(({ bank, percentage }) => ({
    bank,
    lifetimePercentage: percentage,
    coverage: getCoverage(
      questions.filter(({ bankId }) => bankId === bank.id),
      latestAnswers,
    ),
  }));
  return {
    mocks,
    estimate: estimateMockScore(collectEvidence(content.banks, questions, cards)),
    topics: topics.filter(({ coverage }) => coverage.questionCount > 0),
  };
}

export async function loadCaseProgress(storage: AppStorage) {
  const { content, statistics } = storage;
  const [access, mocks, latestAnswers] = await Promise.all([
    storage.access.getState(),
    loadMockHistory(storage, 'caseMock'),
    statistics.getLatestAnswers(content.questions.filter(({ caseId }) => caseId !== null)),
  ]);
  const questions = getAccessibleQuestions(access, content);

  const subjects = (Object.keys(CASE_SUBJECT_TITLES) as CaseSubject[]).map((subject) => ({
    subject,
    coverage: getCoverage(
      questions.filter(
        ({ caseId }) => caseId && content.casesById.get(caseId)?.subject === subject,
      ),
      latestAnswers,
    ),
  }));
  return { mocks, subjects: subjects.filter(({ coverage }) => coverage.questionCount > 0) };
}
