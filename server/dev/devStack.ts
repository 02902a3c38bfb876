import cors from 'cors';
import express, { type Router } from 'express';
import type { Logger } from 'pino';

import { createApp } from '../src/createApp.ts';
import { openDatabase } from '../src/database/database.ts';
import { handleError } from '../src/http/handleError.ts';
import { startHttpServer } from '../src/http/startHttpServer.ts';
import { createRequestLogger } from '../src/logging/logger.ts';
import { createMailer } from '../src/mail/mailer.ts';
import type { RateLimits } from '../src/rateLimits/rateLimits.ts';
import { createFakePaymentSettings, createFakeProviderRouter } from './fakeProvider.ts';
import { startMailCatcher, type CaughtMessage } from './mailCatcher.ts';
import { seedTestLogin } from './testLogin.ts';

// Small, because several stacks share one PostgreSQL server during a test run.
const POOL_SIZE = 5;

interface DevStackOptions {
  databaseUrl: string;
  address: { port: number; host?: string };
  logger: Logger;
  rateLimits: RateLimits;
  onMessage: (message: CaughtMessage) => void;
  extraRouter?: Router;
}

/** The production app, with a fake payment provider, a mail catcher, CORS and the test login. */
export async function startDevStack(options: DevStackOptions) {
  const { logger, rateLimits } = options;
  const database = openDatabase(options.databaseUrl, POOL_SIZE, logger);
  await seedTestLogin(database);
  const mailCatcher = await startMailCatcher(options.onMessage);
  const mailer = createMailer(`smtp://127.0.0.1:${mailCatcher.port}`, 'Nearside <dev@example.com>');
  const paymentSettings = createFakePaymentSettings();

  const app = express();
  app.use(cors({ exposedHeaders: ['Retry-After'], maxAge: 600 }));
  if (options.extraRouter) app.use(options.extraRouter);
  app.use('/dev', createRequestLogger(logger));
  app.use(createFakeProviderRouter(database, paymentSettings.webhookSecret), handleError);
  app.use(
    createApp({ database, logger, mailer, paymentSettings, rateLimits, trustedProxyCount: 0 }),
  );
  const server = await startHttpServer(app, options.address);

  async function close(): Promise<void> {
    await server.close();
    await Promise.all([mailCatcher.close(), database.$client.end()]);
  }

  const { webhookSecret } = paymentSettings;
  return { port: server.port, database, mailCatcher, webhookSecret, close };
}
