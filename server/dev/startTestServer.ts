import { pino } from 'pino';

import { registerShutdown } from '../src/registerShutdown.ts';
import { runEntryPoint } from '../src/runEntryPoint.ts';
import { getPort } from './getPort.ts';
import { startTestStack } from './testStack.ts';

await runEntryPoint(async () => {
  const startup = startTestStack({ port: getPort(0), logger: pino({ level: 'error' }) });
  // Registered before start-up ends, so that an early signal still drops the database.
  registerShutdown(async () => (await startup).close());
  console.log(`API listening on ${(await startup).url}`);
});
