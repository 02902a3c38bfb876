import type { Problem } from '../problem';
import { getGuessingScores } from './guessing';
import { checkCount, checkRange, checkUniqueField, listFieldProblems } from './rules';
import * as targets from './targets';
import { listQuestionImages } from '../source/assetReferences';
import { listQuestions, type Content, type QuestionGroup } from '../source/loadContent';
import { CONTENT_PATHS } from '../source/paths';

const AT_LEAST_ONE = { min: 1, max: Infinity };

function checkOneIsFree(items: { freeTrial: boolean }[], unit: string): string | false {
  return checkCount(items.filter((item) => item.freeTrial).length, 1, `free ${unit}`);
}

export function checkGuessing(file: string, groups: QuestionGroup[]): Problem[] {
  return getGuessingScores(listQuestions(groups))
    .filter((score) => !score.isWithinLimits)
    .map(({ name, percent, minPercent, maxPercent }) => ({
      file,
      field: `guessing "${name}"`,
      message: `Expected ${minPercent} to ${maxPercent}%, found ${percent}%`,
    }));
}

export function checkTheorySet({ banks }: Content): Problem[] {
  const file = CONTENT_PATHS.theory;
  const expectedCounts = Object.entries(targets.BANK_QUESTION_COUNTS);
  const pictureCount = listQuestions(banks).filter(
    (question) => listQuestionImages(question).length > 0,
  ).length;
  const pictureLimits = { min: targets.MIN_PICTURE_QUESTION_COUNT, max: Infinity };
  return [
    ...expectedCounts.flatMap(([id, expectedCount]) => {
      const questionCount = banks.find((bank) => bank.id === id)?.questions.length ?? 0;
      return listFieldProblems(
        { file, id },
        { questions: checkCount(questionCount, expectedCount, 'questions') },
      );
    }),
    ...listFieldProblems(
      { file },
      {
        count: checkCount(banks.length, expectedCounts.length, 'banks'),
        freeTrial: checkOneIsFree(banks, 'bank'),
        imageAsset: checkRange(pictureCount, pictureLimits, 'picture questions'),
      },
    ),
    ...checkUniqueField(banks, 'order'),
  ];
}

export function checkCaseSet({ cases }: Content): Problem[] {
  const location = { file: CONTENT_PATHS.cases };
  const coveredIds = new Set(cases.flatMap(({ syllabusIds }) => syllabusIds));
  const uncoveredIds = targets.SYLLABUS_IDS.filter((id) => !coveredIds.has(id));
  return [
    ...targets.CASE_SIZES.flatMap(({ questionCount, caseCount }) => {
      const matches = cases.filter(({ questions }) => questions.length === questionCount);
      return listFieldProblems(location, {
        count: checkCount(matches.length, caseCount, `cases of ${questionCount} questions`),
      });
    }),
    ...listFieldProblems(location, {
      freeTrial: checkOneIsFree(cases, 'case'),
      syllabusIds: uncoveredIds.length > 0 && `No case covers ${uncoveredIds.join(', ')}`,
    }),
    ...checkUniqueField(cases, 'title'),
  ];
}

export function checkCaseMocks({ cases, caseMocks }: Content): Problem[] {
  const file = CONTENT_PATHS.caseMocks;
  return [
    ...listFieldProblems(
      { file },
      { count: checkCount(caseMocks.length, targets.CASE_MOCK_COUNT, 'mocks') },
    ),
    ...caseMocks.flatMap(({ mockNo, caseIds }, index) => {
      const questionCount = listQuestions(cases.filter(({ id }) => caseIds.includes(id))).length;
      return listFieldProblems(
        { file, id: `mock ${mockNo}` },
        {
          mockNo: mockNo !== index + 1 && `Expected ${index + 1}`,
          caseIds:
            checkCount(caseIds.length, targets.CASES_PER_MOCK, 'cases') ||
            checkCount(questionCount, targets.QUESTIONS_PER_CASE_MOCK, 'distinct questions'),
        },
      );
    }),
    ...cases.flatMap(({ id, freeTrial }) => {
      const mockCount = caseMocks.filter(({ caseIds }) => caseIds.includes(id)).length;
      const limits = { min: 0, max: freeTrial ? 0 : 2 };
      return listFieldProblems(
        { file, id },
        { caseIds: checkRange(mockCount, limits, 'mocks with this case') },
      );
    }),
  ];
}

export function checkStudySet(content: Content): Problem[] {
  const { banks, studyTopics, guides, checklistSteps, signs, videos } = content;
  const countMessages = {
    [CONTENT_PATHS.study]: checkCount(studyTopics.length, targets.STUDY_TOPIC_COUNT, 'topics'),
    [CONTENT_PATHS.videos]: checkCount(videos.length, targets.EXPLAINER_COUNT, 'videos'),
    [CONTENT_PATHS.guides]: checkRange(guides.length, AT_LEAST_ONE, 'guide'),
    [CONTENT_PATHS.checklist]: checkRange(checklistSteps.length, AT_LEAST_ONE, 'step'),
    [CONTENT_PATHS.signs]: checkRange(signs.length, AT_LEAST_ONE, 'sign'),
  };
  return [
    ...Object.entries(countMessages).flatMap(([file, count]) =>
      listFieldProblems({ file }, { count }),
    ),
    ...banks.flatMap((bank) =>
      listFieldProblems(bank, {
        id:
          !studyTopics.some(({ linkedBankId }) => linkedBankId === bank.id) &&
          'No study topic has this linkedBankId',
      }),
    ),
    ...checkUniqueField(studyTopics, 'order'),
    ...checkUniqueField(guides, 'order'),
    ...checkUniqueField(signs, 'imageAsset'),
  ];
}

export function checkClipSet({ clips }: Content): Problem[] {
  const mockOnlyCount = clips.filter((clip) => clip.mockOnly).length;
  return listFieldProblems(
    { file: CONTENT_PATHS.clips },
    {
      count: checkCount(
        clips.length - mockOnlyCount,
        targets.PRACTICE_CLIP_COUNT,
        'practice clips',
      ),
      mockOnly: checkCount(mockOnlyCount, targets.MOCK_ONLY_CLIP_COUNT, 'mock-only clip'),
      freeTrial: checkOneIsFree(clips, 'clip'),
    },
  );
}
