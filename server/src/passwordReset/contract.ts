import { z } from 'zod';

import { emailSchema, newPasswordSchema, sessionSchema } from '../accounts/contract.ts';
import { describeEndpoint } from '../http/describeEndpoint.ts';

export const CODE_DIGIT_COUNT = 6;

export const resetRequestSchema = z
  .object({ email: emailSchema })
  .meta({ id: 'PasswordResetRequest' });

export const resetConfirmationSchema = z
  .object({
    email: emailSchema,
    code: z
      .string()
      .regex(new RegExp(`^[0-9]{${CODE_DIGIT_COUNT}}$`), `Expected ${CODE_DIGIT_COUNT} digits`),
    password: newPasswordSchema,
  })
  .meta({ id: 'PasswordResetConfirmation' });

export type ResetConfirmation = z.infer<typeof resetConfirmationSchema>;

export const passwordResetEndpoints = [
  describeEndpoint({
    operationId: 'requestPasswordReset',
    method: 'post',
    path: '/auth/password-reset/request',
    summary: 'Email a one-time code, which replaces any earlier code',
    body: resetRequestSchema,
    success: { status: 204, description: 'The same reply for a known and an unknown address' },
    errorCodes: ['rate_limited', 'mail_unavailable', 'database_unavailable'],
  }),
  describeEndpoint({
    operationId: 'confirmPasswordReset',
    method: 'post',
    path: '/auth/password-reset/confirm',
    summary: 'Set a new password, revoke every token, and sign in',
    body: resetConfirmationSchema,
    success: { status: 200, description: 'The new session', schema: sessionSchema },
    errorCodes: ['invalid_reset_code', 'rate_limited', 'database_unavailable'],
  }),
];
