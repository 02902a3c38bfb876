import { pino } from 'pino';

import { createPaymentSettings } from './config/createPaymentSettings.ts';
import { parseEnvironment, serverEnvironmentSchema } from './config/environment.ts';
import { createApp } from './createApp.ts';
import { openDatabase } from './database/database.ts';
import { startHttpServer } from './http/startHttpServer.ts';
import { createMailer } from './mail/mailer.ts';
import { DEFAULT_RATE_LIMITS } from './rateLimits/rateLimits.ts';
import { registerShutdown } from './registerShutdown.ts';
import { runEntryPoint } from './runEntryPoint.ts';

await runEntryPoint(async () => {
  const environment = parseEnvironment(serverEnvironmentSchema, process.env);
  const logger = pino({ level: environment.LOG_LEVEL });
  const database = openDatabase(environment.DATABASE_URL, environment.DATABASE_POOL_SIZE, logger);
  const app = createApp({
    database,
    logger,
    mailer: createMailer(environment.SMTP_URL, environment.MAIL_FROM),
    paymentSettings: createPaymentSettings(environment),
    rateLimits: DEFAULT_RATE_LIMITS,
    trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
  });
  const server = await startHttpServer(app, { port: environment.PORT, host: environment.HOST });

  registerShutdown(async () => {
    await server.close();
    await database.$client.end();
    logger.info('Server stopped');
  });
  logger.info({ port: server.port }, 'Server listening');
});
