import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import type { z } from 'zod';

import type { TheoryBankEdition } from '@/domain/content/catalogue';

import { ContentError, type Problem } from '../problem';
import { parseSourceFile } from './parseSourceFile';
import { CONTENT_PATHS } from './paths';
import * as schemas from './schemas';

/** `file` is relative to the project directory. */
export type WithFile<Item> = Item & { file: string };

/** A bank or a case. */
export type QuestionGroup = WithFile<{ questions: schemas.SourceQuestion[] }>;

export interface Content {
  banks: WithFile<schemas.SourceBank>[];
  cases: WithFile<schemas.SourceCase>[];
  caseMocks: WithFile<schemas.SourceCaseMock>[];
  studyTopics: WithFile<schemas.SourceStudyTopic>[];
  guides: WithFile<schemas.SourceGuide>[];
  checklistSteps: WithFile<schemas.SourceChecklistStep>[];
  signs: WithFile<schemas.SourceSign>[];
  clips: WithFile<schemas.SourceClip>[];
  videos: WithFile<schemas.SourceVideo>[];
}

export interface LoadResult {
  /** Holds only the files that match their schema. */
  content: Content;
  problems: Problem[];
  /** Every file that was read, valid or not. */
  files: string[];
}

export function readSettings(projectDirectory: string): schemas.Settings {
  const result = parseSourceFile(projectDirectory, CONTENT_PATHS.settings, schemas.settingsSchema);
  if (result.problems) throw new ContentError(result.problems);
  return result.value;
}

/** Lists the visible files of `directory`, relative to the project. An absent one is empty. */
export function listFiles(projectDirectory: string, directory: string): string[] {
  const absoluteDirectory = path.join(projectDirectory, directory);
  if (!existsSync(absoluteDirectory)) return [];
  return readdirSync(absoluteDirectory)
    .filter((name) => !name.startsWith('.'))
    .sort()
    .map((name) => `${directory}/${name}`);
}

function sortByOrder<Item extends { order: number }>(items: Item[]): Item[] {
  return [...items].sort((first, second) => first.order - second.order);
}

export function loadContent(
  projectDirectory: string,
  edition: TheoryBankEdition,
  isSelected: (file: string) => boolean = () => true,
): LoadResult {
  const problems: Problem[] = [];
  const files: string[] = [];

  function readFile<Value>(file: string, schema: z.ZodType<Value>): Value | undefined {
    if (!isSelected(file)) return undefined;
    files.push(file);
    const result = parseSourceFile(projectDirectory, file, schema);
    problems.push(...(result.problems ?? []));
    return result.value;
  }

  function readDirectory<Item>(directory: string, schema: z.ZodType<Item>): WithFile<Item>[] {
    return listFiles(projectDirectory, directory).flatMap((file) => {
      const item = readFile(file, schema);
      return item ? [{ ...item, file }] : [];
    });
  }

  function readList<Item>(file: string, schema: z.ZodType<Item[]>): WithFile<Item>[] {
    if (!existsSync(path.join(projectDirectory, file))) return [];
    return (readFile(file, schema) ?? []).map((item) => ({ ...item, file }));
  }

  const banks =
    edition === 'licensed'
      ? readList(CONTENT_PATHS.licensedBanks, schemas.licensedBanksSchema)
      : readDirectory(CONTENT_PATHS.theory, schemas.bankSchema);
  const content: Content = {
    banks: sortByOrder(banks),
    cases: readDirectory(CONTENT_PATHS.cases, schemas.caseSchema),
    caseMocks: readList(CONTENT_PATHS.caseMocks, schemas.caseMocksSchema),
    studyTopics: sortByOrder(readDirectory(CONTENT_PATHS.study, schemas.studyTopicSchema)),
    guides: sortByOrder(readDirectory(CONTENT_PATHS.guides, schemas.guideSchema)),
    checklistSteps: readList(CONTENT_PATHS.checklist, schemas.checklistSchema),
    signs: readList(CONTENT_PATHS.signs, schemas.signsSchema),
    clips: readList(CONTENT_PATHS.clips, schemas.clipsSchema),
    videos: readList(CONTENT_PATHS.videos, schemas.videosSchema),
  };
  return { content, problems, files };
}

export function listQuestions(groups: QuestionGroup[]): WithFile<schemas.SourceQuestion>[] {
  return groups.flatMap(({ file, questions }) =>
    questions.map((question) => ({ ...question, file })),
  );
}
