import { Router } from 'express';
import type { Logger } from 'pino';

import { DEFAULT_RATE_LIMITS, type RateLimits } from '../src/rateLimits/rateLimits.ts';
import { startDevStack } from './devStack.ts';
import { createTemporaryDatabase } from './localDatabase.ts';
import type { CaughtMessage } from './mailCatcher.ts';

// Every request of a test run comes from one address.
const TEST_ADDRESS_LIMIT = { requestCount: 1_000_000, windowSeconds: 60 };

interface TestStackOptions {
  port: number;
  logger: Logger;
  rateLimits?: Partial<RateLimits>;
}

/** The dev stack on loopback, with its own database and `GET /dev/mail?to=`. */
export async function startTestStack({ port, logger, rateLimits }: TestStackOptions) {
  const messages: CaughtMessage[] = [];
  const mailRouter = Router().get('/dev/mail', ({ query: { to } }, response) => {
    const recipient = typeof to === 'string' ? to.trim().toLowerCase() : null;
    response.json({ messages: messages.filter((message) => message.to === recipient) });
  });

  const temporaryDatabase = await createTemporaryDatabase();
  const stack = await startDevStack({
    databaseUrl: temporaryDatabase.url,
    address: { port, host: '127.0.0.1' },
    logger,
    rateLimits: {
      ...DEFAULT_RATE_LIMITS,
      authenticationPerAddress: TEST_ADDRESS_LIMIT,
      purchasePerAddress: TEST_ADDRESS_LIMIT,
      ...rateLimits,
    },
    onMessage: (message) => messages.unshift(message),
    extraRouter: mailRouter,
  }).catch(async (error: unknown) => {
    await temporaryDatabase.drop();
    throw error;
  });

  async function close(): Promise<void> {
    await stack.close();
    await temporaryDatabase.drop();
  }

  return { ...stack, url: `http://127.0.0.1:${stack.port}`, temporaryDatabase, close };
}

export type TestStack = Awaited<ReturnType<typeof startTestStack>>;
