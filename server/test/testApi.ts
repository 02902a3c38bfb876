import { pino } from 'pino';
import supertest from 'supertest';
import { beforeAll, expect } from 'vitest';

import type { CaughtMessage } from '../dev/mailCatcher.ts';
import { startTestStack, type TestStack } from '../dev/testStack.ts';
import { sessionSchema } from '../src/accounts/contract.ts';
import { ERROR_STATUSES, errorResponseSchema, type ErrorCode } from '../src/http/apiError.ts';
import type { RateLimits } from '../src/rateLimits/rateLimits.ts';
import { buildCredentials } from './builders.ts';

function createAuthorizationHeader(token?: string): Record<string, string> {
  return token === undefined ? {} : { Authorization: `Bearer ${token}` };
}

export function expectError(response: supertest.Response, code: ErrorCode): void {
  expect(response.body).toMatchObject({ error: { code } });
  expect(response.status).toBe(ERROR_STATUSES[code]);
  errorResponseSchema.parse(response.body);
}

/** Runs the API on its own database for the tests of the calling file or suite. */
export function setUpTestApi(rateLimits?: Partial<RateLimits>) {
  const logLines: string[] = [];
  let stack: TestStack;

  beforeAll(async () => {
    const logger = pino({}, { write: (line) => logLines.push(line) });
    stack = await startTestStack({ port: 0, logger, rateLimits });
    return stack.close;
  });

  const get = (path: string, token?: string) =>
    supertest(stack.url).get(path).set(createAuthorizationHeader(token));

  const post = (path: string, body?: object | string, token?: string) =>
    supertest(stack.url).post(path).set(createAuthorizationHeader(token)).type('json').send(body);

  return {
    get stack() {
      return stack;
    },
    logLines,
    get,
    post,
    deleteAccount: (token: string) =>
      supertest(stack.url).delete('/account').set(createAuthorizationHeader(token)),
    runQuery: (text: string, values?: unknown[]) => stack.database.$client.query(text, values),

    async signUp(credentials = buildCredentials()) {
      const response = await post('/auth/sign-up', credentials).expect(201);
      return { ...sessionSchema.parse(response.body), credentials };
    },

    /** Newest first. */
    async listMessages(to: string): Promise<CaughtMessage[]> {
      const response = await get('/dev/mail').query({ to }).expect(200);
      return (response.body as { messages: CaughtMessage[] }).messages;
    },
  };
}

export type TestApi = ReturnType<typeof setUpTestApi>;
