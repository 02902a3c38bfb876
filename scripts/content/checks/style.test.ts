import { requireValue } from '@/dev/testing/requireValue';

import { formatProblem } from '../problem';
import { checkStyle } from './style';
import type { SourceCase, SourceQuestion, SourceStudyTopic } from '../source/schemas';
import {
  createBank,
  createCase,
  createContent,
  createGuide,
  createQuestion,
  createStudyTopic,
  createWords,
} from '../testing/sourceBuilders';

function listProblems(items: Parameters<typeof createContent>[0]): string[] {
  return checkStyle(createContent(items)).map(formatProblem);
}

function listQuestionProblems(...questions: Partial<SourceQuestion>[]): string[] {
  return listProblems({ banks: [createBank({ questions: questions.map(createQuestion) })] });
}

it('accepts valid content', () => {
  const items = {
    banks: [createBank()],
    cases: [createCase()],
    studyTopics: [createStudyTopic()],
    guides: [createGuide()],
  };
  expect(listProblems(items)).toEqual([]);
});

it.each([20, 70])('accepts a theory explanation of %i words', (wordCount) => {
  expect(listQuestionProblems({ explanation: createWords(wordCount) })).toEqual([]);
});

it.each([19, 71])('names the file, id and field of an explanation of %i words', (wordCount) => {
  expect(listQuestionProblems({ explanation: createWords(wordCount) })).toEqual([
    `doors.yaml: doors-001: explanation: Expected 20 to 70 words, found ${wordCount}`,
  ]);
});

it.each<[string, Partial<SourceQuestion>, string]>([
  ["another bank's id", { id: 'steps-001' }, 'id: Expected an id that matches'],
  ['a repeated option', { options: ['Red', 'red', 'Blue', 'Amber'] }, '4 distinct options'],
  ['a catch-all option', { options: ['Red', 'Blue', 'Amber', 'All of the above'] }, 'refers to'],
  ['no source', { source: undefined }, 'Expected a source'],
])('rejects a question with %s', (_fault, overrides, expectedMessage) => {
  expect(listQuestionProblems(overrides)).toEqual([expect.stringContaining(expectedMessage)]);
});

it('rejects a question that differs from an earlier one by a word', () => {
  const stem = 'What should you do first when the rear door warning sounds at a stop?';
  expect(
    listQuestionProblems({ stem }, { id: 'doors-002', stem: stem.replace('should', 'must') }),
  ).toEqual([expect.stringContaining('doors-002: stem: Near-duplicate of doors-001')]);
});

it('accepts one stem for two different pictures', () => {
  const stem = 'What does this sign mean?';
  expect(
    listQuestionProblems(
      { stem, imageAsset: 'a.svg' },
      { id: 'doors-002', stem, imageAsset: 'b.svg' },
    ),
  ).toEqual([]);
});

it('rejects a short title over 18 characters', () => {
  expect(listProblems({ banks: [createBank({ shortTitle: 'x'.repeat(19) })] })).toEqual([
    expect.stringContaining('shortTitle: Expected 1 to 18 characters'),
  ]);
});

it.each<[string, SourceCase, string]>([
  ['a short scenario', createCase({ scenario: createWords(99) }), 'scenario: Expected 100 to 200'],
  ['nine questions', createCase({}, 9), 'questions: Expected 6 to 8'],
  ['a lorry objective', createCase({ syllabusIds: ['1.4'] }), '"1.4" is not a bus objective'],
])('rejects a case with %s', (_fault, sourceCase, expectedMessage) => {
  expect(listProblems({ cases: [sourceCase] })).toEqual([expect.stringContaining(expectedMessage)]);
});

it('rejects a repeated option note', () => {
  const sourceCase = createCase();
  requireValue(sourceCase.questions[0]).optionNotes = ['Right.', 'Wrong.', 'Wrong.', 'Not amber.'];
  expect(listProblems({ cases: [sourceCase] })).toEqual([
    expect.stringContaining('depot-1: optionNotes'),
  ]);
});

it.each<[string, Partial<SourceStudyTopic>, string]>([
  ['too few words', { body: createWords(449) }, 'Expected 450 to 1500 words'],
  ['a heading first', { body: `## Doors\n${createWords(500)}` }, 'Expected a paragraph first'],
  ['a first-level heading', { body: `${createWords(500)}\n# Doors` }, 'Expected ## headings'],
  ['a wide table', { body: `${createWords(500)}\n| a | b | c | d |` }, 'at most 3 columns'],
  ['a long summary', { summary: 'x'.repeat(71) }, 'summary: Expected 1 to 70'],
])('rejects a study topic with %s', (_fault, overrides, expectedMessage) => {
  expect(listProblems({ studyTopics: [createStudyTopic(overrides)] })).toEqual([
    expect.stringContaining(expectedMessage),
  ]);
});
