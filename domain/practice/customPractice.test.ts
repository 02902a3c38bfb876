import { createSeededRandom } from '@/dev/fakes/seededRandom';
import { buildContent, buildQuestion, buildQuestions } from '@/dev/testing/builders';

import { drawPracticeQuestionIds, getPracticeGroups } from './customPractice';
import type { ModuleId } from '../access/access';

const buildBank = (id: string, freeTrial: boolean) => ({
  id,
  title: id,
  shortTitle: id,
  freeTrial,
  questionCount: 3,
});
const buildCaseQuestions = (caseId: string) =>
  [1, 2, 3].map((number) => buildQuestion({ id: `${caseId}-${number}`, bankId: null, caseId }));

const content = buildContent({
  banks: [buildBank('doors', true), buildBank('brakes', false)],
  questions: [
    ...buildQuestions(3),
    ...buildQuestions(3, { bankId: 'brakes' }),
    ...buildCaseQuestions('fog'),
  ],
});

function getIds(filter: 'any' | 'unseen' | 'wrong' | 'bookmarked', ownedModules: ModuleId[]) {
  const buildAnswer = (correct: boolean) => ({ questionHash: 'hash', correct, answeredAt: 0 });
  const history = {
    latestAnswers: new Map([
      ['doors-0', buildAnswer(true)],
      ['doors-1', buildAnswer(false)],
      ['brakes-0', buildAnswer(false)],
    ]),
    bookmarkedIds: new Set(['doors-0', 'fog-2']),
  };
  return getPracticeGroups(content, { ownedModules, theoryMockStarts: 0 }, history).flatMap(
    (group) => group.questionsByFilter[filter].map(({ id }) => id),
  );
}

describe('getPracticeGroups', () => {
  it('selects the questions with no answer as unseen', () => {
    expect(getIds('unseen', [])).toEqual(['doors-2']);
  });

  it('selects the questions last answered wrongly', () => {
    expect(getIds('wrong', [1])).toEqual(['doors-1', 'brakes-0']);
  });

  it('selects bookmarks in theory and in case studies', () => {
    expect(getIds('bookmarked', [1, 2])).toEqual(['doors-0', 'fog-2']);
  });

  it('leaves out a locked question that was answered wrongly in a free mock', () => {
    expect(getIds('wrong', [])).toEqual(['doors-1']);
  });

  it('leaves out locked banks and cases', () => {
    expect(getIds('any', [])).toEqual(['doors-0', 'doors-1', 'doors-2']);
  });
});

describe('drawPracticeQuestionIds', () => {
  it('draws the requested number without repeats', () => {
    const ids = drawPracticeQuestionIds(buildQuestions(30), 20, createSeededRandom(1));
    expect(new Set(ids).size).toBe(20);
  });

  it('draws all the questions where there are too few', () => {
    expect(drawPracticeQuestionIds(buildQuestions(4), 10, createSeededRandom(1))).toHaveLength(4);
  });

  it("keeps a case's questions together and in order", () => {
    const questions = [...buildQuestions(20), ...buildCaseQuestions('fog')];
    const ids = drawPracticeQuestionIds(questions, 50, createSeededRandom(1));
    expect(ids.join()).toContain('fog-1,fog-2,fog-3');
  });
});
