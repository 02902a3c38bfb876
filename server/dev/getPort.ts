import { z } from 'zod';

import { parseEnvironment, portSchema } from '../src/config/environment.ts';

export function getPort(defaultPort: number): number {
  return parseEnvironment(z.object({ PORT: portSchema.default(defaultPort) }), process.env).PORT;
}
