import { sql } from 'drizzle-orm';
import { Router } from 'express';

import type { Database } from '../database/database.ts';
import type { Health } from './contract.ts';

export function createHealthRouter(database: Database): Router {
  return Router().get('/health', async (_request, response) => {
    await database.execute(sql`select 1`);
    response.json({ status: 'ok' } satisfies Health);
  });
}
