import { requireValue } from '@/dev/testing/requireValue';

import { formatProblem } from '../problem';
import {
  checkCaseMocks,
  checkCaseSet,
  checkClipSet,
  checkGuessing,
  checkStudySet,
  checkTheorySet,
} from './completeness';
import { BANK_QUESTION_COUNTS } from './targets';
import type { SourceCase } from '../source/schemas';
import {
  createBank,
  createCase,
  createClip,
  createContent,
  createQuestion,
} from '../testing/sourceBuilders';

function createCompleteBanks(pictureCount: number) {
  return Object.entries(BANK_QUESTION_COUNTS).map(([id, questionCount], bankIndex) => {
    const questions = Array.from({ length: questionCount }, (_, index) =>
      createQuestion({
        imageAsset: id === 'the-road' && index < pictureCount ? 'a.svg' : undefined,
      }),
    );
    return createBank({ id, order: bankIndex + 1, freeTrial: bankIndex === 0, questions });
  });
}

function listMockProblems(cases: SourceCase[], caseIds = cases.map(({ id }) => id)): string {
  const content = createContent({ cases, caseMocks: [{ mockNo: 1, caseIds }] });
  return checkCaseMocks(content).map(formatProblem).join('\n');
}

function createCases(...questionCounts: number[]): SourceCase[] {
  return questionCounts.map((count, index) => createCase({ id: `case-${index}` }, count));
}

describe('the theory set', () => {
  it('accepts full banks with 100 picture questions', () => {
    expect(checkTheorySet(createContent({ banks: createCompleteBanks(100) }))).toEqual([]);
  });

  it('rejects 99 picture questions', () => {
    expect(checkTheorySet(createContent({ banks: createCompleteBanks(99) }))).toMatchObject([
      { message: 'Expected at least 100 picture questions, found 99' },
    ]);
  });

  it('rejects a bank that is one question short', () => {
    const banks = createCompleteBanks(100);
    requireValue(banks[1]).questions.pop();
    expect(checkTheorySet(createContent({ banks }))).toMatchObject([
      { item: 'drivers-hours', message: 'Expected 54 questions, found 53' },
    ]);
  });

  it('rejects a second free bank', () => {
    const banks = createCompleteBanks(100);
    requireValue(banks[1]).freeTrial = true;
    expect(checkTheorySet(createContent({ banks }))).toMatchObject([{ field: 'freeTrial' }]);
  });

  it('rejects a set that one letter passes', () => {
    const { banks } = createContent({ banks: [createBank()] });
    expect(checkGuessing('theory', banks).map(formatProblem)).toContain(
      'theory: guessing "A": Expected 22 to 28%, found 100%',
    );
  });

  it('rejects a bank without a study topic', () => {
    expect(checkStudySet(createContent({ banks: [createBank()] })).map(formatProblem)).toContain(
      'doors.yaml: doors: id: No study topic has this linkedBankId',
    );
  });
});

describe('the case set', () => {
  it('counts the cases of each size', () => {
    expect(checkCaseSet(createContent({ cases: createCases(7, 7) })).map(formatProblem)).toContain(
      'content/cases: count: Expected 30 cases of 7 questions, found 2',
    );
  });

  it('lists the objectives that no case covers', () => {
    const problems = checkCaseSet(createContent({ cases: [createCase({ syllabusIds: ['1.2'] })] }));
    expect(problems.find(({ field }) => field === 'syllabusIds')?.message).toMatch(
      /^No case covers 1.1, 1.3,/,
    );
  });
});

describe('a case mock', () => {
  it('is accepted with 7 cases of 50 questions', () => {
    expect(listMockProblems(createCases(8, 8, 8, 7, 7, 6, 6))).not.toContain('caseIds');
  });

  it('is rejected with 49 questions', () => {
    expect(listMockProblems(createCases(8, 8, 7, 7, 7, 6, 6))).toContain(
      'mock 1: caseIds: Expected 50 distinct questions, found 49',
    );
  });

  it('is rejected when it reaches 50 by repeating a case', () => {
    const cases = createCases(8, 8, 7, 7, 6, 6);
    expect(listMockProblems(cases, ['case-0', ...cases.map(({ id }) => id)])).toContain('found 42');
  });

  it('is rejected with the free case', () => {
    expect(listMockProblems([createCase({ freeTrial: true })])).toContain(
      'depot: caseIds: Expected 0 mocks',
    );
  });

  it('is rejected with a case that two other mocks hold', () => {
    const caseMocks = [1, 2, 3].map((mockNo) => ({ mockNo, caseIds: ['depot'] }));
    const problems = checkCaseMocks(createContent({ cases: [createCase()], caseMocks }));
    expect(problems.map(formatProblem).join('\n')).toContain(
      'depot: caseIds: Expected 0 to 2 mocks',
    );
  });
});

it('requires 20 practice clips and one mock-only clip', () => {
  expect(checkClipSet(createContent({ clips: [createClip()] }))).toMatchObject([
    { message: 'Expected 20 practice clips, found 1' },
    { message: 'Expected 1 mock-only clip, found 0' },
  ]);
});
