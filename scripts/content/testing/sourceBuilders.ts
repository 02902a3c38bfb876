import type { Content } from '../source/loadContent';
import type * as source from '../source/schemas';

export const DRAWING_SVG =
  '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 40 30"><path data-icon="mdiBus"/></svg>';

export function createWords(wordCount: number): string {
  return Array.from({ length: wordCount }, () => 'word').join(' ');
}

export function createQuestion(
  overrides: Partial<source.SourceQuestion> = {},
): source.SourceQuestion {
  const id = overrides.id ?? 'doors-001';
  return {
    id,
    stem: `Which colour is marker ${id}?`,
    options: ['Red', 'Green', 'Blue', 'Amber'],
    correctIndex: 0,
    explanation: createWords(30),
    source: 'Good driving practice',
    studyTopicId: 'door-safety',
    ...overrides,
  };
}

export function createBank(overrides: Partial<source.SourceBank> = {}): source.SourceBank {
  return {
    id: 'doors',
    title: 'Doors and steps',
    shortTitle: 'Doors',
    order: 1,
    freeTrial: true,
    questions: [createQuestion()],
    ...overrides,
  };
}

export function createCase(
  overrides: Partial<source.SourceCase> = {},
  questionCount = 6,
): source.SourceCase {
  const id = overrides.id ?? 'depot';
  return {
    id,
    title: `Case ${id}`,
    subject: 'passengers',
    freeTrial: false,
    syllabusIds: ['1.5'],
    scenario: createWords(120),
    questions: Array.from({ length: questionCount }, (_, index) => ({
      ...createQuestion({ id: `${id}-${index + 1}` }),
      optionNotes: ['Right.', 'Not green.', 'Not blue.', 'Not amber.'],
    })),
    ...overrides,
  };
}

export function createGuide(overrides: Partial<source.SourceGuide> = {}): source.SourceGuide {
  return {
    id: 'booking',
    title: 'Booking',
    summary: 'How to book',
    order: 1,
    sources: [{ title: 'Depot handbook' }],
    reviewedOn: '2027-01-10',
    body: createWords(500),
    ...overrides,
  };
}

export function createStudyTopic(
  overrides: Partial<source.SourceStudyTopic> = {},
): source.SourceStudyTopic {
  return {
    ...createGuide({ id: 'door-safety', title: 'Door safety' }),
    linkedBankId: 'doors',
    ...overrides,
  };
}

export function createHazard(
  windowStartMs: number,
  windowEndMs: number,
): source.SourceClip['hazards'][number] {
  return {
    windowStartMs,
    windowEndMs,
    hazardX: 0.5,
    hazardY: 0.5,
    positionSamples: [windowStartMs, windowEndMs].map((timeMs) => ({
      timeMs,
      x: 0.5,
      y: 0.5,
      radius: 0.1,
    })),
    clue: 'A door opens.',
    explanation: 'A driver steps out.',
  };
}

export function createClip(overrides: Partial<source.SourceClip> = {}): source.SourceClip {
  return {
    id: 'clip-01',
    title: 'High street',
    videoAsset: 'assets/hazard/clip-01.mp4',
    thumbnailAsset: 'assets/hazard/clip-01.jpg',
    durationMs: 30_000,
    freeTrial: true,
    mockOnly: false,
    hazards: [createHazard(10_000, 15_000)],
    ...overrides,
  };
}

export function createVideo(overrides: Partial<source.SourceVideo> = {}): source.SourceVideo {
  return {
    topicId: 'door-safety',
    videoAsset: 'assets/explainers/door-safety.mp4',
    posterAsset: 'assets/explainers/door-safety.jpg',
    durationMs: 5_000,
    captions: [{ startMs: 0, endMs: 5_000, text: 'Check the doors.' }],
    ...overrides,
  };
}

type ContentItems = { [List in keyof Content]?: Omit<Content[List][number], 'file'>[] };

function addFiles<Item extends object>(items: Item[] = []): (Item & { file: string })[] {
  return items.map((item) => ({ ...item, file: `${'id' in item ? item.id : 'list'}.yaml` }));
}

export function createContent(items: ContentItems): Content {
  return {
    banks: addFiles(items.banks),
    cases: addFiles(items.cases),
    caseMocks: addFiles(items.caseMocks),
    studyTopics: addFiles(items.studyTopics),
    guides: addFiles(items.guides),
    checklistSteps: addFiles(items.checklistSteps),
    signs: addFiles(items.signs),
    clips: addFiles(items.clips),
    videos: addFiles(items.videos),
  };
}
