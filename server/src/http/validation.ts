import express from 'express';
import { z } from 'zod';

import { ApiError } from './apiError.ts';

export const MAX_BODY_BYTES = 16 * 1024;

export const parseJsonBody = express.json({ limit: MAX_BODY_BYTES });

// Lower case only, so that an id has one spelling on the device and on the server.
export const uuidSchema = z
  .string()
  .regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'Expected a lower-case UUID');

// PostgreSQL cannot store NUL or an unpaired surrogate, and no identifier needs more than ASCII.
export const identifierSchema = z
  .string()
  .max(128)
  .regex(/^[ -~]*$/, 'Expected printable ASCII');

/** The upper bound is the end of the year 9999. */
export const timestampSchema = z.int().min(0).max(253_402_300_799_999);

/**
 * An array schema that reports one problem. `z.array` describes every invalid item before it
 * checks the length, which takes seconds for a body that holds thousands of them.
 */
export function createBoundedArraySchema<Item extends z.ZodType>(item: Item, maxLength: number) {
  const compiledItem = z.compile(item);
  const truncateAfterProblem = (value: unknown): unknown => {
    if (!Array.isArray(value)) return value;
    const problemIndex = value.findIndex(
      (element, index) => index === maxLength || !z.validate(compiledItem, element),
    );
    return problemIndex === -1 ? value : value.slice(0, problemIndex + 1);
  };
  return z.preprocess(truncateAfterProblem, z.array(item).max(maxLength));
}

export function describeFirstIssue({ issues: [issue] }: z.ZodError): string {
  return `${issue?.path.join('.') || 'value'}: ${issue?.message}`;
}

export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw new ApiError('invalid_request', describeFirstIssue(result.error));
  return result.data;
}
