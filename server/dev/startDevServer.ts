import { pino } from 'pino';

import { DEFAULT_PORT } from '../src/config/environment.ts';
import { DEFAULT_RATE_LIMITS } from '../src/rateLimits/rateLimits.ts';
import { registerShutdown } from '../src/registerShutdown.ts';
import { runEntryPoint } from '../src/runEntryPoint.ts';
import { startDevStack } from './devStack.ts';
import { getPort } from './getPort.ts';
import { prepareDevDatabase } from './localDatabase.ts';
import { TEST_LOGIN } from './testLogin.ts';

await runEntryPoint(async () => {
  const stack = await startDevStack({
    // All interfaces, so that a phone on the same network can connect.
    address: { port: getPort(DEFAULT_PORT) },
    databaseUrl: await prepareDevDatabase(),
    logger: pino({ level: 'warn' }),
    rateLimits: DEFAULT_RATE_LIMITS,
    onMessage: ({ to, code }) => console.log(`Password reset code for ${to}: ${code}`),
  });
  registerShutdown(stack.close);
  console.log(`API listening on http://localhost:${stack.port}`);
  console.log(`Test login: ${TEST_LOGIN.email} / ${TEST_LOGIN.password}`);
});
