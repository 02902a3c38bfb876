/** A file name in the generated image table, with the text that a screen reader speaks for it. */
export interface Picture {
  imageAsset: string;
  description: string;
  /** Width divided by height. */
  aspectRatio: number;
}

export type QuestionOption = string | Picture;

/** Exactly one of `bankId` (theory) and `caseId` (case study) is set. */
export interface QuestionRef {
  id: string;
  /** Changes when the stem, an option, a picture or the correct index changes. */
  hash: string;
  bankId: string | null;
  caseId: string | null;
}

export interface Question extends QuestionRef {
  stem: string;
  picture: Picture | null;
  options: QuestionOption[];
  correctIndex: number;
  explanation: string;
  /** One note per option. Case study questions only. */
  optionNotes: string[] | null;
  source: string | null;
  studyTopicId: string;
}

export function getOptionLetter(optionIndex: number): string {
  return 'ABCD'.charAt(optionIndex);
}

export function getOptionText(option: QuestionOption): string {
  return typeof option === 'string' ? option : option.description;
}
