import type { QuestionRef } from './question';

export type TheoryBankEdition = 'original' | 'licensed';

export interface TopicBank {
  id: string;
  title: string;
  shortTitle: string;
  freeTrial: boolean;
  questionCount: number;
}

export const CASE_SUBJECT_TITLES = {
  passengers: 'Passengers',
  'hours-and-tachographs': 'Hours and tachographs',
  'vehicle-and-loading': 'Vehicle and loading',
  'road-and-weather': 'Road and weather',
  accessibility: 'Accessibility',
  emergencies: 'Emergencies',
  'health-and-fitness': 'Health and fitness',
  'law-and-international': 'Law and going abroad',
} as const;

export type CaseSubject = keyof typeof CASE_SUBJECT_TITLES;

export interface CaseSummary {
  id: string;
  title: string;
  subject: CaseSubject;
  freeTrial: boolean;
  questionCount: number;
}

export interface CaseMock {
  mockNo: number;
  caseIds: string[];
}

export interface ClipSummary {
  id: string;
  title: string;
  thumbnailAsset: string;
  durationMs: number;
  freeTrial: boolean;
  mockOnly: boolean;
  hazardCount: number;
}

export interface StudyTopicSummary {
  id: string;
  title: string;
  summary: string;
  linkedBankId: string;
  readingMinutes: number;
  hasVideo: boolean;
}

/** The index of the bundled content, without long text. It is read once, at launch. */
export interface Catalogue {
  contentVersion: string;
  theoryBankEdition: TheoryBankEdition;
  banks: TopicBank[];
  cases: CaseSummary[];
  caseMocks: CaseMock[];
  clips: ClipSummary[];
  studyTopics: StudyTopicSummary[];
  /** Theory questions in bank order, then case study questions in case order. */
  questions: QuestionRef[];
}
