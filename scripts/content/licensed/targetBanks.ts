import { assertNoProblems, createFileError } from '../problem';
import { loadContent } from '../source/loadContent';
import { CONTENT_PATHS } from '../source/paths';
import type { SourceBank } from '../source/schemas';

export interface TargetBank extends Omit<SourceBank, 'questions'> {
  /** The bank's first linked study topic. The workbook links no question to one. */
  studyTopicId: string;
}

/** The licensed questions go into the same banks as the original ones. */
export function loadTargetBanks(projectDirectory: string): TargetBank[] {
  const { content, problems } = loadContent(projectDirectory, 'original', (file) =>
    [CONTENT_PATHS.theory, CONTENT_PATHS.study].some((directory) => file.startsWith(directory)),
  );
  assertNoProblems(problems);
  return content.banks.map(({ file, questions, ...bank }) => {
    const topic = content.studyTopics.find(({ linkedBankId }) => linkedBankId === bank.id);
    if (!topic) throw createFileError(file, `No study topic has the linkedBankId "${bank.id}"`);
    return { ...bank, studyTopicId: topic.id };
  });
}
