import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';

import { createAccountRouter } from './accounts/routes.ts';
import type { Database } from './database/database.ts';
import { createHealthRouter } from './health/routes.ts';
import { ApiError } from './http/apiError.ts';
import { handleError } from './http/handleError.ts';
import { createRequestLogger } from './logging/logger.ts';
import type { Mailer } from './mail/mailer.ts';
import { createPasswordResetRouter } from './passwordReset/routes.ts';
import type { PaymentSettings } from './purchases/paymentSettings.ts';
import { createPurchaseRouter } from './purchases/routes.ts';
import { createRateLimiter } from './rateLimits/rateLimiter.ts';
import type { RateLimits } from './rateLimits/rateLimits.ts';
import { createSyncRouter } from './sync/routes.ts';

export interface AppDependencies {
  database: Database;
  logger: Logger;
  mailer: Mailer;
  /** Null when no payment provider is configured. */
  paymentSettings: PaymentSettings | null;
  rateLimits: RateLimits;
  trustedProxyCount: number;
}

export function createApp(dependencies: AppDependencies): Express {
  const { database, logger, mailer, paymentSettings, rateLimits } = dependencies;
  const rateLimiter = createRateLimiter(database, rateLimits);

  const app = express();
  app.set('trust proxy', dependencies.trustedProxyCount);
  app.disable('etag');
  app.use(createRequestLogger(logger), helmet());
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  app.use(createHealthRouter(database));
  app.use(createSyncRouter(database));
  app.use(createAccountRouter(database, rateLimiter));
  app.use(createPasswordResetRouter(database, rateLimiter, mailer));
  app.use(createPurchaseRouter(database, rateLimiter, paymentSettings));

  app.use(() => {
    throw new ApiError('not_found', 'No route matches the method and path.');
  });
  app.use(handleError);
  return app;
}
