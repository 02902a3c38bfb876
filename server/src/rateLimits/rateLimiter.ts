import { createHash } from 'node:crypto';

import { getTableName } from 'drizzle-orm';
import type { RequestHandler } from 'express';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { Database } from '../database/database.ts';
import { ApiError } from '../http/apiError.ts';
import type { RateLimitName, RateLimits } from './rateLimits.ts';
import { rateLimitCounters } from './tables.ts';

export interface RateLimiter {
  /** Counts one request, and throws `rate_limited` when the limit is exceeded. */
  countRequest: (name: RateLimitName, key: string) => Promise<void>;
  /** Takes back one counted request. */
  refundRequest: (name: RateLimitName, key: string) => Promise<void>;
  resetCounter: (name: RateLimitName, key: string) => Promise<void>;
  createAddressMiddleware: (name: RateLimitName) => RequestHandler;
}

// Keys are email and IP addresses, which the counters have no reason to store.
function hashKey(key: string): string {
  return createHash('sha256').update(key).digest('base64url');
}

export function createRateLimiter(database: Database, rateLimits: RateLimits): RateLimiter {
  const limiters = Object.fromEntries(
    Object.entries(rateLimits).map(([name, { requestCount, windowSeconds }]) => [
      name,
      new RateLimiterPostgres({
        storeClient: database.$client,
        storeType: 'pool',
        tableName: getTableName(rateLimitCounters),
        tableCreated: true,
        keyPrefix: name,
        points: requestCount,
        duration: windowSeconds,
      }),
    ]),
  ) as Record<RateLimitName, RateLimiterPostgres>;

  async function countRequest(name: RateLimitName, key: string): Promise<void> {
    try {
      await limiters[name].consume(hashKey(key));
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
      throw new ApiError('rate_limited', `The limit ${name} is exceeded.`, { retryAfterSeconds });
    }
  }

  return {
    countRequest,
    async refundRequest(name, key) {
      await limiters[name].reward(hashKey(key));
    },
    async resetCounter(name, key) {
      await limiters[name].delete(hashKey(key));
    },
    createAddressMiddleware: (name) => async (request, _response, next) => {
      await countRequest(name, request.ip ?? '');
      next();
    },
  };
}
