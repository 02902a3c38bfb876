import { Router } from 'express';

import type { Database } from '../database/database.ts';
import { parseInput, parseJsonBody } from '../http/validation.ts';
import type { RateLimiter } from '../rateLimits/rateLimiter.ts';
import { deleteAccount, signIn, signUp } from './accounts.ts';
import { signInRequestSchema, signUpRequestSchema } from './contract.ts';
import { requireAccountId, revokeSession } from './sessions.ts';

export function createAccountRouter(database: Database, rateLimiter: RateLimiter): Router {
  const router = Router();
  const limitAddress = rateLimiter.createAddressMiddleware('authenticationPerAddress');

  router.post('/auth/sign-up', parseJsonBody, limitAddress, async (request, response) => {
    const credentials = parseInput(signUpRequestSchema, request.body);
    response.status(201).json(await signUp(database, credentials));
  });

  router.post('/auth/sign-in', parseJsonBody, limitAddress, async (request, response) => {
    const credentials = parseInput(signInRequestSchema, request.body);
    await rateLimiter.countRequest('signInPerEmail', credentials.email);
    const session = await signIn(database, credentials);
    await rateLimiter.resetCounter('signInPerEmail', credentials.email);
    response.json(session);
  });

  router.post('/auth/sign-out', async (request, response) => {
    await revokeSession(database, request);
    response.status(204).end();
  });

  router.delete('/account', async (request, response) => {
    await deleteAccount(database, await requireAccountId(database, request));
    response.status(204).end();
  });

  return router;
}
