import path from 'node:path';

import type { Problem } from '../problem';
import { checkNearDuplicates } from './nearDuplicates';
import { checkCount, checkRange, listFieldProblems, type Limits } from './rules';
import { SYLLABUS_IDS } from './targets';
import { listQuestions, type Content, type WithFile } from '../source/loadContent';
import {
  OPTION_COUNT,
  type SourceCase,
  type SourceGuide,
  type SourceQuestion,
} from '../source/schemas';
import { countWords, stripMarkdown } from '../source/text';

const THEORY_EXPLANATION_WORDS = { min: 20, max: 70 };
const CASE_EXPLANATION_WORDS = { min: 25, max: 90 };
const SCENARIO_WORDS = { min: 100, max: 200 };
const CASE_QUESTIONS = { min: 6, max: 8 };
const STUDY_TOPIC_WORDS = { min: 450, max: 1500 };
const GUIDE_WORDS = { min: 100, max: 1500 };
const SHORT_TITLE_CHARACTERS = { min: 1, max: 18 };
const SUMMARY_CHARACTERS = { min: 1, max: 70 };
const MAX_TABLE_COLUMN_COUNT = 3;
const CATCH_ALL_OPTION = /\b(all|none) of (the above|these)\b/i;

function countDistinct(values: unknown[]): number {
  return new Set(values.map((value) => JSON.stringify(value).toLowerCase())).size;
}

function checkQuestion(
  question: WithFile<SourceQuestion>,
  idPattern: RegExp,
  explanationWords: Limits,
): Problem[] {
  const { id, options, explanation, source } = question;
  return listFieldProblems(question, {
    id: !idPattern.test(id) && `Expected an id that matches ${idPattern}`,
    options:
      checkCount(countDistinct(options), OPTION_COUNT, 'distinct options') ||
      (CATCH_ALL_OPTION.test(JSON.stringify(options)) && 'An option refers to the other options'),
    explanation: checkRange(countWords(explanation), explanationWords, 'words'),
    source: source === undefined && 'Expected a source',
  });
}

function checkCase(sourceCase: WithFile<SourceCase>): Problem[] {
  const { file, id, scenario, questions, syllabusIds } = sourceCase;
  const unknownSyllabusId = syllabusIds.find((syllabusId) => !SYLLABUS_IDS.includes(syllabusId));
  return [
    ...listFieldProblems(sourceCase, {
      scenario: checkRange(countWords(scenario), SCENARIO_WORDS, 'words'),
      questions: checkRange(questions.length, CASE_QUESTIONS, 'questions'),
      syllabusIds: unknownSyllabusId && `"${unknownSyllabusId}" is not a bus objective`,
    }),
    ...questions.flatMap((question) => [
      ...checkQuestion({ ...question, file }, new RegExp(`^${id}-\\d+$`), CASE_EXPLANATION_WORDS),
      ...listFieldProblems(
        { file, id: question.id },
        {
          optionNotes: checkCount(
            countDistinct(question.optionNotes),
            OPTION_COUNT,
            'distinct notes',
          ),
        },
      ),
    ]),
  ];
}

function checkArticle(article: WithFile<SourceGuide>, bodyWords: Limits): Problem[] {
  const { body } = article;
  const tableRows = body.split('\n').filter((line) => line.startsWith('|'));
  const hasWideTable = tableRows.some((row) => row.split('|').length - 2 > MAX_TABLE_COLUMN_COUNT);
  return [
    checkRange(countWords(stripMarkdown(body)), bodyWords, 'words'),
    /^[#>|!-]/.test(body) && 'Expected a paragraph first',
    /^# /m.test(body) && 'Expected ## headings: the title is the only first-level heading',
    hasWideTable && `Expected tables of at most ${MAX_TABLE_COLUMN_COUNT} columns`,
  ].flatMap((message) => listFieldProblems(article, { body: message }));
}

/** The rules that need no other file than those in `content`. */
export function checkStyle(content: Content): Problem[] {
  const { banks, cases, studyTopics, guides, checklistSteps } = content;
  return [
    ...[...banks, ...cases, ...studyTopics, ...guides].flatMap((item) =>
      listFieldProblems(item, {
        id: item.id !== path.parse(item.file).name && 'Expected the name of the file',
      }),
    ),
    ...[...banks, ...checklistSteps].flatMap((item) =>
      listFieldProblems(item, {
        shortTitle: checkRange(item.shortTitle.length, SHORT_TITLE_CHARACTERS, 'characters'),
      }),
    ),
    ...banks.flatMap((bank) =>
      listQuestions([bank]).flatMap((question) =>
        checkQuestion(question, new RegExp(`^${bank.id}-\\d{3}$`), THEORY_EXPLANATION_WORDS),
      ),
    ),
    ...cases.flatMap(checkCase),
    ...checkNearDuplicates(listQuestions([...banks, ...cases])),
    ...studyTopics.flatMap((topic) => [
      ...checkArticle(topic, STUDY_TOPIC_WORDS),
      ...listFieldProblems(topic, {
        summary: checkRange(topic.summary.length, SUMMARY_CHARACTERS, 'characters'),
      }),
    ]),
    ...guides.flatMap((guide) => checkArticle(guide, GUIDE_WORDS)),
    ...checklistSteps.flatMap((step) =>
      listFieldProblems(step, {
        linkLabel: step.externalUrl && !step.linkLabel && 'Expected a label for externalUrl',
      }),
    ),
  ];
}
