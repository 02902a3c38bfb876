import { promisify } from 'node:util';

import express, { Router, type Request } from 'express';
import pLimit from 'p-limit';

import { requireAccountId } from '../accounts/sessions.ts';
import type { Database } from '../database/database.ts';
import { parseInput } from '../http/validation.ts';
import { MAX_PUSH_BYTES, pullQuerySchema, pushEnvelopeSchema } from './contract.ts';
import { pullChanges } from './pullChanges.ts';
import { pushChanges } from './pushChanges.ts';

// Large pushes wait their turn with their bodies unread, which bounds memory during a burst of
// first syncs. Small ones skip the queue, so a slow upload never delays everyday sync.
const MAX_SMALL_PUSH_BYTES = 64 * 1024;
const MAX_CONCURRENT_LARGE_PUSH_COUNT = 6;

const readPushBody = promisify(express.json({ limit: MAX_PUSH_BYTES }));

function isSmallPush(request: Request): boolean {
  const isCompressed = request.get('Content-Encoding') !== undefined;
  return !isCompressed && Number(request.get('Content-Length')) <= MAX_SMALL_PUSH_BYTES;
}

export function createSyncRouter(database: Database): Router {
  const router = Router();
  const enqueueLargePush = pLimit(MAX_CONCURRENT_LARGE_PUSH_COUNT);

  router.post('/sync/push', async (request, response) => {
    const accountId = await requireAccountId(database, request);
    const processPush = async () => {
      await readPushBody(request, response);
      return pushChanges(database, accountId, parseInput(pushEnvelopeSchema, request.body));
    };
    response.json(await (isSmallPush(request) ? processPush() : enqueueLargePush(processPush)));
  });

  router.get('/sync/pull', async (request, response) => {
    const accountId = await requireAccountId(database, request);
    const { since } = parseInput(pullQuerySchema, request.query);
    response.json(await pullChanges(database, accountId, since));
  });

  return router;
}
