import { z } from 'zod';

import { CASE_SUBJECT_TITLES, type CaseSubject } from '@/domain/content/catalogue';
import { SIGN_CATEGORY_TITLES, type SignCategory } from '@/domain/content/roadSign';

export const OPTION_COUNT = 4;

const text = z.string().trim().min(1);
const id = z.string().regex(/^[A-Za-z0-9]+(-[A-Za-z0-9]+)*$/, 'Expected letters, digits, hyphens');
const imageName = z.string().regex(/^[\w-]+\.(svg|webp)$/, 'Expected a file name such as a-b.svg');
const assetPath = z.string().regex(/^assets(\/[\w-]+)+\.(mp4|jpg)$/, 'Expected a path in assets/');
const order = z.int().positive();
const milliseconds = z.int().nonnegative();
const fraction = z.number().min(0).max(1);
const webUrl = z.url({ protocol: /^https$/ });

export const settingsSchema = z.strictObject({ theoryBank: z.enum(['original', 'licensed']) });

const questionFields = z.strictObject({
  id,
  stem: text,
  imageAsset: imageName.optional(),
  imageDescription: text.optional(),
  options: z
    .array(
      z.union([text, z.strictObject({ imageAsset: imageName, description: text })], {
        error: 'Expected a string (quote numbers and times) or { imageAsset, description }',
      }),
    )
    .length(OPTION_COUNT),
  correctIndex: z.int().nonnegative().lt(OPTION_COUNT),
  explanation: text,
  source: text.optional(),
  studyTopicId: id,
});

const questionSchema = questionFields.refine(
  (question) => (question.imageAsset === undefined) === (question.imageDescription === undefined),
  { path: ['imageDescription'], error: 'imageAsset and imageDescription must be set together' },
);

export const bankSchema = z.strictObject({
  id,
  title: text,
  shortTitle: text,
  order,
  freeTrial: z.boolean(),
  questions: z.array(questionSchema).min(1),
});

export const licensedBanksSchema = z.array(bankSchema).min(1);

export const caseSchema = z.strictObject({
  id,
  title: text,
  subject: z.enum(Object.keys(CASE_SUBJECT_TITLES) as CaseSubject[]),
  freeTrial: z.boolean(),
  syllabusIds: z.array(text).min(1),
  scenario: text,
  questions: z
    .array(questionSchema.safeExtend({ optionNotes: z.array(text).length(OPTION_COUNT) }))
    .min(1),
});

export const caseMocksSchema = z.array(
  z.strictObject({ mockNo: order, caseIds: z.array(id).min(1) }),
);

export const guideSchema = z.strictObject({
  id,
  title: text,
  summary: text,
  order,
  sources: z.array(z.strictObject({ title: text, url: webUrl.optional() })).min(1),
  reviewedOn: z.iso.date(),
  body: text,
});

export const studyTopicSchema = guideSchema.extend({
  linkedBankId: id,
  videoAsset: assetPath.optional(),
});

export const checklistSchema = z.array(
  z.strictObject({
    id,
    title: text,
    shortTitle: text,
    summary: text,
    body: text,
    externalUrl: webUrl.optional(),
    linkLabel: text.optional(),
    guideId: id.optional(),
  }),
);

export const signsSchema = z.array(
  z.strictObject({
    id,
    category: z.enum(Object.keys(SIGN_CATEGORY_TITLES) as SignCategory[]),
    name: text,
    meaning: text,
    imageAsset: imageName,
  }),
);

const hazardSchema = z.strictObject({
  windowStartMs: milliseconds,
  windowEndMs: milliseconds,
  hazardX: fraction,
  hazardY: fraction,
  // Samples start before the window and end after it, when the hazard may be outside the frame.
  positionSamples: z
    .array(
      z.strictObject({
        timeMs: milliseconds,
        x: z.number(),
        y: z.number(),
        radius: z.number().positive(),
      }),
    )
    .min(1),
  clue: text,
  explanation: text,
});

export const clipsSchema = z.array(
  z.strictObject({
    id,
    title: text,
    videoAsset: assetPath,
    thumbnailAsset: assetPath,
    durationMs: milliseconds,
    freeTrial: z.boolean(),
    mockOnly: z.boolean(),
    hazards: z.array(hazardSchema).min(1),
  }),
);

export const videosSchema = z.array(
  z.strictObject({
    topicId: id,
    videoAsset: assetPath,
    posterAsset: assetPath,
    durationMs: milliseconds,
    captions: z.array(z.strictObject({ startMs: milliseconds, endMs: milliseconds, text })).min(1),
  }),
);

export type Settings = z.infer<typeof settingsSchema>;
export type SourceQuestion = z.infer<typeof questionSchema>;
export type SourceBank = z.infer<typeof bankSchema>;
export type SourceCase = z.infer<typeof caseSchema>;
export type SourceCaseMock = z.infer<typeof caseMocksSchema>[number];
export type SourceGuide = z.infer<typeof guideSchema>;
export type SourceStudyTopic = z.infer<typeof studyTopicSchema>;
export type SourceChecklistStep = z.infer<typeof checklistSchema>[number];
export type SourceSign = z.infer<typeof signsSchema>[number];
export type SourceClip = z.infer<typeof clipsSchema>[number];
export type SourceVideo = z.infer<typeof videosSchema>[number];
