/** The size of the complete original content set. */

/** Question counts follow the proportions of the official bank. */
export const BANK_QUESTION_COUNTS: Record<string, number> = {
  'weights-and-dimensions': 49,
  'drivers-hours': 54,
  'braking-systems': 45,
  'the-driver': 90,
  'carrying-passengers': 67,
  'the-road': 114,
  incidents: 59,
  'vehicle-condition': 72,
  'leaving-the-vehicle': 16,
  'restricted-view': 24,
  'essential-documents': 25,
  'environmental-issues': 36,
  'other-road-users': 82,
  'road-and-traffic-signs': 71,
};
export const MIN_PICTURE_QUESTION_COUNT = 100;

export const CASE_SIZES = [
  { questionCount: 6, caseCount: 40 },
  { questionCount: 7, caseCount: 30 },
  { questionCount: 8, caseCount: 30 },
];
export const CASE_MOCK_COUNT = 14;
export const CASES_PER_MOCK = 7;
export const QUESTIONS_PER_CASE_MOCK = 50;

/** The Driver CPC syllabus without 1.4, 2.2 and 3.7, which apply to lorries only. */
export const SYLLABUS_IDS = '1.1 1.2 1.3 1.3a 1.5 1.6 2.1 2.3 3.1 3.2 3.3 3.4 3.5 3.6 3.8'.split(
  ' ',
);

export const STUDY_TOPIC_COUNT = 32;
export const EXPLAINER_COUNT = 19;
export const PRACTICE_CLIP_COUNT = 20;
export const MOCK_ONLY_CLIP_COUNT = 1;
