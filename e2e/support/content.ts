import { createContentRepository } from '@/database/content/contentRepository';
import { openNodeDatabase } from '@/dev/testing/openNodeDatabase';

/** The built content, from which tests learn the right answers. */
export const content = createContentRepository(openNodeDatabase('assets/generated/content.db'));

let allQuestions;

export function getAllQuestions() {
  allQuestions ??= content
    .getCatalogue()
    .then(({ questions }) => content.getQuestions(questions.map(({ id }) => id)));
  return allQuestions;
}
