import { z } from 'zod';

import { describeEndpoint } from '../http/describeEndpoint.ts';
import { timestampSchema, uuidSchema } from '../http/validation.ts';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 72;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, { abort: true })
  .check(z.email())
  .describe('Trimmed and compared in lower case.');

const passwordSchema = z
  .string()
  .min(1)
  .max(MAX_PASSWORD_LENGTH)
  .refine((password) => !password.includes('\0'), 'Expected no NUL character');

export const newPasswordSchema = passwordSchema
  .min(MIN_PASSWORD_LENGTH)
  .describe(`${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} Unicode code points.`);

export const signUpRequestSchema = z
  .object({ email: emailSchema, password: newPasswordSchema })
  .meta({ id: 'SignUpRequest' });

export const signInRequestSchema = z
  .object({ email: emailSchema, password: passwordSchema })
  .meta({ id: 'SignInRequest' });

const accountSchema = z
  .object({ userId: uuidSchema, email: z.string(), createdAt: timestampSchema })
  .meta({ id: 'Account' });

export const sessionSchema = z
  .object({ token: z.string(), account: accountSchema })
  .meta({ id: 'Session' });

export type Credentials = z.infer<typeof signInRequestSchema>;
export type Session = z.infer<typeof sessionSchema>;

export const accountEndpoints = [
  describeEndpoint({
    operationId: 'signUp',
    method: 'post',
    path: '/auth/sign-up',
    summary: 'Create an account and sign in',
    body: signUpRequestSchema,
    success: { status: 201, description: 'The new session', schema: sessionSchema },
    errorCodes: ['email_taken', 'rate_limited', 'database_unavailable'],
  }),
  describeEndpoint({
    operationId: 'signIn',
    method: 'post',
    path: '/auth/sign-in',
    summary: 'Exchange an email address and password for a token',
    body: signInRequestSchema,
    success: { status: 200, description: 'The new session', schema: sessionSchema },
    errorCodes: ['invalid_credentials', 'rate_limited', 'database_unavailable'],
  }),
  describeEndpoint({
    operationId: 'signOut',
    method: 'post',
    path: '/auth/sign-out',
    summary: 'Revoke the token of this request',
    authentication: 'required',
    success: { status: 204, description: 'Revoked' },
    errorCodes: [],
  }),
  describeEndpoint({
    operationId: 'deleteAccount',
    method: 'delete',
    path: '/account',
    summary: 'Delete the account, its tokens and its progress, and unlink its payments',
    authentication: 'required',
    success: { status: 204, description: 'Deleted' },
    errorCodes: [],
  }),
];
