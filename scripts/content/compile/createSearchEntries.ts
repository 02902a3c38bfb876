import type { SearchEntry } from '@/database/content/contentSchema';
import type { Article } from '@/domain/content/article';
import { getOptionText, type Question } from '@/domain/content/question';
import { normaliseSearchText } from '@/domain/search/searchText';

import type { CompiledContent } from './compileContent';
import { stripMarkdown } from '../source/text';

function joinSearchText(...texts: (string | undefined)[]): string {
  return normaliseSearchText(texts.join(' '));
}

function createQuestionEntry(question: Question): SearchEntry {
  const { id, bankId, caseId, stem, picture, options, explanation } = question;
  const optionTexts = options.map(getOptionText);
  const searchText = joinSearchText(stem, picture?.description, ...optionTexts, explanation);
  return { kind: 'question', id, bankId, caseId, title: stem, searchText };
}

function createArticleEntry(kind: SearchEntry['kind'], article: Article): SearchEntry {
  const { id, title, summary, body } = article;
  const searchText = joinSearchText(title, summary, stripMarkdown(body));
  return { kind, id, bankId: null, caseId: null, title, searchText };
}

export function createSearchEntries(content: CompiledContent): SearchEntry[] {
  const scenarioTexts = new Map(content.scenarios.map(({ id, text }) => [id, text]));
  return [
    ...content.questions.map(createQuestionEntry),
    ...content.cases.map(({ id, title }): SearchEntry => {
      const searchText = joinSearchText(title, scenarioTexts.get(id));
      return { kind: 'case', id, bankId: null, caseId: id, title, searchText };
    }),
    ...content.studyTopics.map((topic) => createArticleEntry('studyTopic', topic)),
    ...content.guides.map((guide) => createArticleEntry('guide', guide)),
  ];
}
