import { z } from 'zod';

import {
  createBoundedArraySchema,
  identifierSchema,
  timestampSchema,
  uuidSchema,
} from '../http/validation.ts';

const MAX_ANSWER_COUNT = 1_000;
const MAX_CLIP_RESULT_COUNT = 50;
const MAX_CLICK_COUNT = 200;
const MAX_SCORE = 10_000;
const MAX_CLICK_TIME_MS = 3_600_000;

const contentIdSchema = identifierSchema.min(1);
const scoreSchema = z.int().min(0).max(MAX_SCORE);

const answerSchema = z
  .object({
    questionId: contentIdSchema,
    questionHash: identifierSchema,
    bankId: contentIdSchema.nullable(),
    caseId: contentIdSchema.nullable(),
    chosenIndex: z.int().min(0).max(3).nullable(),
    correct: z.boolean(),
    flagged: z.boolean(),
    answeredAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Answer' });

const clipResultSchema = z
  .object({
    clipId: contentIdSchema,
    score: scoreSchema.nullable(),
    maxScore: scoreSchema,
    clickTimesMs: createBoundedArraySchema(z.int().min(0).max(MAX_CLICK_TIME_MS), MAX_CLICK_COUNT),
    watchedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'ClipResult' });

export const attemptSchema = z
  .object({
    id: uuidSchema,
    kind: z.enum([
      'topic',
      'theoryMock',
      'caseStudy',
      'caseMock',
      'mistakes',
      'customPractice',
      'spacedRepetition',
      'hazard',
      'hazardMock',
    ]),
    refId: identifierSchema,
    deviceId: uuidSchema,
    state: z.enum(['inProgress', 'submitted', 'abandoned']),
    startedAt: timestampSchema,
    finishedAt: timestampSchema.nullable(),
    deadlineAt: timestampSchema.nullable(),
    activeMs: z.int().min(0),
    currentIndex: z.int().min(0).max(MAX_ANSWER_COUNT),
    score: scoreSchema,
    maxScore: scoreSchema,
    passed: z.boolean().nullable(),
    expiredWhileAway: z.boolean(),
    usedFreeStart: z.boolean(),
    updatedAt: timestampSchema,
    deletedAt: timestampSchema.nullable(),
    answers: createBoundedArraySchema(answerSchema, MAX_ANSWER_COUNT),
    clipResults: createBoundedArraySchema(clipResultSchema, MAX_CLIP_RESULT_COUNT),
  })
  .meta({ id: 'Attempt' });

export const markSchema = z
  .object({
    kind: z.enum(['checklistTick', 'bookmark', 'readMark']),
    itemId: contentIdSchema,
    isSet: z.boolean(),
    updatedAt: timestampSchema,
    deletedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Mark' });

export type Answer = z.infer<typeof answerSchema>;
export type Attempt = z.infer<typeof attemptSchema>;
export type Mark = z.infer<typeof markSchema>;
