import { createHash, randomBytes } from 'node:crypto';

import { eq } from 'drizzle-orm';
import type { Request } from 'express';

import type { QueryRunner } from '../database/database.ts';
import { ApiError } from '../http/apiError.ts';
import type { Session } from './contract.ts';
import { sessions, type AccountRow } from './tables.ts';

const TOKEN_BYTE_COUNT = 32;

// A token has 256 random bits, so a fast hash is enough.
function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

export function createUnauthorizedError(): ApiError {
  return new ApiError('unauthorized', 'The bearer token is missing, unknown or revoked.');
}

function getTokenHash(request: Request): string {
  const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  if (token === undefined) throw createUnauthorizedError();
  return hashToken(token);
}

export async function createSession(runner: QueryRunner, account: AccountRow): Promise<Session> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await runner.insert(sessions).values({ tokenHash: hashToken(token), accountId: account.id });
  return {
    token,
    account: { userId: account.id, email: account.email, createdAt: account.createdAt.getTime() },
  };
}

export async function requireAccountId(runner: QueryRunner, request: Request): Promise<string> {
  const [session] = await runner
    .select({ accountId: sessions.accountId })
    .from(sessions)
    .where(eq(sessions.tokenHash, getTokenHash(request)));
  if (!session) throw createUnauthorizedError();
  return session.accountId;
}

/** Returns null without an Authorization header. An invalid token is still an error. */
export async function findAccountId(runner: QueryRunner, request: Request): Promise<string | null> {
  return request.get('Authorization') === undefined ? null : requireAccountId(runner, request);
}

export async function revokeSession(runner: QueryRunner, request: Request): Promise<void> {
  const { rowCount } = await runner
    .delete(sessions)
    .where(eq(sessions.tokenHash, getTokenHash(request)));
  if (rowCount === 0) throw createUnauthorizedError();
}

export async function revokeAllSessions(runner: QueryRunner, accountId: string): Promise<void> {
  await runner.delete(sessions).where(eq(sessions.accountId, accountId));
}
