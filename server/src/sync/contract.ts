import { z } from 'zod';

import { describeEndpoint } from '../http/describeEndpoint.ts';
import { attemptSchema, markSchema } from './recordSchemas.ts';

export const MAX_PUSH_BYTES = 1024 * 1024;
export const MAX_PUSH_ATTEMPT_COUNT = 100;
const MAX_PUSH_MARK_COUNT = 500;

function createPushRequestSchema<Row extends z.ZodType, OtherRow extends z.ZodType>(
  attemptRowSchema: Row,
  markRowSchema: OtherRow,
) {
  return z.object({
    cursor: z.string().nullable().describe('The stored cursor, or null when there is none.'),
    attempts: z.array(attemptRowSchema).max(MAX_PUSH_ATTEMPT_COUNT),
    marks: z.array(markRowSchema).max(MAX_PUSH_MARK_COUNT),
  });
}

const pushRequestSchema = createPushRequestSchema(attemptSchema, markSchema).meta({
  id: 'PushRequest',
});

/** Leaves the rows unchecked, so that one invalid row cannot fail the whole request. */
export const pushEnvelopeSchema = createPushRequestSchema(z.unknown(), z.unknown());

function createPushResultSchema<Row extends z.ZodType>(rowSchema: Row) {
  return z.union([
    z.object({ status: z.literal('accepted') }).describe('The server holds this version.'),
    z
      .object({ status: z.literal('superseded'), current: rowSchema })
      .describe("The server's copy won. `current` is that copy."),
    z
      .object({ status: z.literal('rejected'), message: z.string() })
      .describe('The row is invalid and was not stored. Resending it unchanged cannot succeed.'),
  ]);
}

export const pushResponseSchema = z
  .object({
    cursor: z.string().describe('Replaces the stored cursor.'),
    attempts: z
      .array(createPushResultSchema(attemptSchema).meta({ id: 'AttemptPushResult' }))
      .describe('One result per pushed attempt, in request order.'),
    marks: z
      .array(createPushResultSchema(markSchema).meta({ id: 'MarkPushResult' }))
      .describe('One result per pushed mark, in request order.'),
  })
  .meta({ id: 'PushResponse' });

export const pullQuerySchema = z.object({
  since: z.string().optional().describe('The stored cursor. Omit it to pull from the start.'),
});

export const pullResponseSchema = z
  .object({
    cursor: z.string().describe('Replaces the stored cursor.'),
    hasMore: z.boolean(),
    attempts: z.array(attemptSchema),
    marks: z.array(markSchema),
  })
  .meta({ id: 'PullResponse' });

export type PushEnvelope = z.infer<typeof pushEnvelopeSchema>;
export type PushResponse = z.infer<typeof pushResponseSchema>;
export type PullResponse = z.infer<typeof pullResponseSchema>;
export type PushResult<Row> = z.infer<ReturnType<typeof createPushResultSchema<z.ZodType<Row>>>>;

export const syncEndpoints = [
  describeEndpoint({
    operationId: 'pushChanges',
    method: 'post',
    path: '/sync/push',
    summary: `Upload changed rows, in a body of at most ${MAX_PUSH_BYTES} bytes`,
    authentication: 'required',
    body: pushRequestSchema,
    success: { status: 200, description: 'One result per row', schema: pushResponseSchema },
    errorCodes: ['invalid_cursor', 'cursor_mismatch'],
  }),
  describeEndpoint({
    operationId: 'pullChanges',
    method: 'get',
    path: '/sync/pull',
    summary: 'Download the next page of rows changed since the cursor',
    authentication: 'required',
    query: pullQuerySchema,
    success: { status: 200, description: 'One page', schema: pullResponseSchema },
    errorCodes: ['invalid_cursor', 'cursor_mismatch'],
  }),
];
