import { z } from 'zod';

export const ERROR_STATUSES = {
  invalid_request: 400,
  malformed_json: 400,
  invalid_cursor: 400,
  invalid_reset_code: 400,
  invalid_signature: 400,
  invalid_credentials: 401,
  unauthorized: 401,
  not_found: 404,
  unknown_order: 404,
  email_taken: 409,
  cursor_mismatch: 409,
  already_owned: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,
  mail_unavailable: 503,
  payments_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorResponseSchema = z
  .object({
    error: z.object({
      code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]).meta({ id: 'ErrorCode' }),
      message: z.string().describe('For developers. Clients choose their own text from `code`.'),
      retryAfterSeconds: z.int().optional().describe('Present with `rate_limited`.'),
    }),
  })
  .meta({ id: 'ErrorResponse' });

export type ErrorResponse = z.infer<typeof errorResponseSchema>;

/** An error whose `code` and `message` are safe to send to the client. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly retryAfterSeconds: number | undefined;

  constructor(
    code: ErrorCode,
    message: string,
    options: ErrorOptions & { retryAfterSeconds?: number } = {},
  ) {
    super(message, options);
    this.code = code;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}

export function createMalformedJsonError(): ApiError {
  return new ApiError('malformed_json', 'The request body is not a valid JSON object.');
}
