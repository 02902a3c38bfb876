import type { ModuleId } from './access';
import { THEORY_MOCK } from '../attempts/mockRules';
import type { ContentIndex } from '../content/contentIndex';
import { getPracticeClips } from '../hazard/clipList';

export interface ModuleDescription {
  name: string;
  title: string;
  summary: string;
  contents: string[];
}

export function describeModule(moduleId: ModuleId, content: ContentIndex): ModuleDescription {
  const theoryCount = content.theoryQuestions.length;
  const clipCount = getPracticeClips(content.clips).length;

  if (moduleId === 1) {
    return {
      name: 'Module 1',
      title: 'Theory and hazard perception',
      summary: `${theoryCount} questions, ${clipCount} hazard clips`,
      contents: [
        `All ${theoryCount} questions in ${content.banks.length} topics`,
        `Unlimited ${THEORY_MOCK.questionCount}-question mock tests`,
        `${clipCount} hazard clips, reviews and a full mock`,
        'Works offline, with no adverts',
      ],
    };
  }
  return {
    name: 'Module 2',
    title: 'Driver CPC case studies',
    summary: `${content.cases.length} case studies, ${content.caseMocks.length} mock tests`,
    contents: [
      `All ${content.cases.length} case studies, with ${content.questions.length - theoryCount} questions`,
      `${content.caseMocks.length} full mock tests`,
      'Every answer explained, right or wrong',
      'Works offline, with no adverts',
    ],
  };
}
