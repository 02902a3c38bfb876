import { existsSync } from 'node:fs';
import path from 'node:path';

import type { Problem } from '../problem';
import { checkReference, checkUniqueField, listFieldProblems } from './rules';
import { listImageReferences, listMediaReferences } from '../source/assetReferences';
import { listQuestions, type Content, type QuestionGroup } from '../source/loadContent';

export function checkAssetsExist(projectDirectory: string, content: Content): Problem[] {
  return [...listImageReferences(content), ...listMediaReferences(content)]
    .filter(({ assetPath }) => !existsSync(path.join(projectDirectory, assetPath)))
    .map(({ file, item, field, assetPath }) => ({
      file,
      item,
      field,
      message: `${assetPath} does not exist`,
    }));
}

export function checkUniqueIds(content: Content): Problem[] {
  const { banks, cases, studyTopics, guides, checklistSteps, signs, clips } = content;
  const questions = listQuestions([...banks, ...cases]);
  return [
    ...[banks, cases, questions, studyTopics, guides, checklistSteps, signs, clips].flatMap(
      (items) => checkUniqueField(items, 'id'),
    ),
    ...checkUniqueField(content.caseMocks, 'mockNo'),
    ...checkUniqueField(content.videos, 'topicId'),
  ];
}

export function checkMockCasesExist({ caseMocks, cases }: Content): Problem[] {
  return caseMocks.flatMap(({ file, mockNo, caseIds }) =>
    caseIds.flatMap((caseId) =>
      listFieldProblems({ file, id: `mock ${mockNo}` }, { caseIds: checkReference(caseId, cases) }),
    ),
  );
}

export function checkStudyTopicLinks(
  groups: QuestionGroup[],
  studyTopics: Content['studyTopics'],
): Problem[] {
  return listQuestions(groups).flatMap((question) =>
    listFieldProblems(question, {
      studyTopicId: checkReference(question.studyTopicId, studyTopics),
    }),
  );
}

export function checkLinks(content: Content): Problem[] {
  const { banks, cases, studyTopics, guides, checklistSteps } = content;
  return [
    ...checkStudyTopicLinks([...banks, ...cases], studyTopics),
    ...studyTopics.flatMap((topic) =>
      listFieldProblems(topic, { linkedBankId: checkReference(topic.linkedBankId, banks) }),
    ),
    ...checklistSteps.flatMap((step) =>
      listFieldProblems(step, { guideId: checkReference(step.guideId, guides) }),
    ),
  ];
}
