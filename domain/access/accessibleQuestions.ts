import { isQuestionAccessible, type AccessState } from './access';
import type { ContentIndex } from '../content/contentIndex';
import type { QuestionRef } from '../content/question';

export function getAccessibleQuestions(content: ContentIndex, access: AccessState): QuestionRef[] {
  return content.questions.filter((question) => isQuestionAccessible(question, access, content));
}
