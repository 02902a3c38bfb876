import type { ErrorRequestHandler } from 'express';
import { z } from 'zod';

import { isDatabaseUnavailable } from '../database/isDatabaseUnavailable.ts';
import { describeError } from '../logging/logger.ts';
import {
  ApiError,
  createMalformedJsonError,
  ERROR_STATUSES,
  type ErrorResponse,
} from './apiError.ts';

/** The shape of the errors that Express and its body parsers raise for a bad request. */
const clientErrorSchema = z.object({
  status: z.int().min(400).max(499),
  type: z.string().optional(),
  limit: z.number().optional(),
});

function convertClientError({ status, type, limit }: z.infer<typeof clientErrorSchema>): ApiError {
  if (type === 'entity.parse.failed') return createMalformedJsonError();
  if (status === 413) {
    return new ApiError('payload_too_large', `The request body exceeds ${limit} bytes.`);
  }
  if (status === 415) {
    return new ApiError('unsupported_media_type', 'The charset or encoding is not supported.');
  }
  return new ApiError('invalid_request', 'The request could not be read.');
}

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const clientError = clientErrorSchema.safeParse(error);
  if (clientError.success) return convertClientError(clientError.data);
  if (isDatabaseUnavailable(error)) {
    return new ApiError('database_unavailable', 'The database is unavailable. Retry later.');
  }
  return new ApiError('internal_error', 'The server failed to process the request.');
}

export const handleError: ErrorRequestHandler = (error: unknown, request, response, _next) => {
  const { code, message, retryAfterSeconds } = convertToApiError(error);
  const status = ERROR_STATUSES[code];
  if (status >= 500) request.log.error({ code, error: describeError(error) }, 'Request failed');
  if (status === 401) response.set('WWW-Authenticate', 'Bearer');
  if (retryAfterSeconds !== undefined) response.set('Retry-After', String(retryAfterSeconds));
  const body: ErrorResponse = { error: { code, message, retryAfterSeconds } };
  response.status(status).json(body);
};
