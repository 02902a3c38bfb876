import { Router } from 'express';

import type { Database } from '../database/database.ts';
import { parseInput, parseJsonBody } from '../http/validation.ts';
import type { Mailer } from '../mail/mailer.ts';
import type { RateLimiter } from '../rateLimits/rateLimiter.ts';
import { resetConfirmationSchema, resetRequestSchema } from './contract.ts';
import { confirmPasswordReset, requestPasswordReset } from './passwordReset.ts';

export function createPasswordResetRouter(
  database: Database,
  rateLimiter: RateLimiter,
  mailer: Mailer,
): Router {
  const router = Router();
  const limitAddress = rateLimiter.createAddressMiddleware('authenticationPerAddress');
  router.use('/auth/password-reset', parseJsonBody, limitAddress);

  router.post('/auth/password-reset/request', async (request, response) => {
    const { email } = parseInput(resetRequestSchema, request.body);
    await rateLimiter.countRequest('resetRequestPerEmail', email);
    try {
      await requestPasswordReset(database, mailer, email);
    } catch (error) {
      // Retries during an outage must not lock the learner out once it ends.
      await rateLimiter.refundRequest('resetRequestPerEmail', email);
      throw error;
    }
    response.status(204).end();
  });

  router.post('/auth/password-reset/confirm', async (request, response) => {
    const confirmation = parseInput(resetConfirmationSchema, request.body);
    const session = await confirmPasswordReset(database, confirmation);
    await rateLimiter.resetCounter('signInPerEmail', confirmation.email);
    response.json(session);
  });

  return router;
}
