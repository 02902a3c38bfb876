import { and, eq } from 'drizzle-orm';

import { runTransaction, type Database, type QueryRunner } from '../database/database.ts';
import { ApiError } from '../http/apiError.ts';
import type { Credentials, Session } from './contract.ts';
import { hashSecret, verifySecret } from './secretHashing.ts';
import { createSession, createUnauthorizedError } from './sessions.ts';
import { accounts, type AccountRow } from './tables.ts';

function createInvalidCredentialsError(): ApiError {
  return new ApiError('invalid_credentials', 'The email or password is incorrect.');
}

export async function findAccountByEmail(
  runner: QueryRunner,
  email: string,
): Promise<AccountRow | undefined> {
  const [account] = await runner.select().from(accounts).where(eq(accounts.email, email));
  return account;
}

/** Serialises the account's writes, and blocks its deletion, until `transaction` ends. */
export async function lockAccount(transaction: QueryRunner, accountId: string): Promise<void> {
  const [account] = await transaction
    .select({ id: accounts.id })
    .from(accounts)
    .where(eq(accounts.id, accountId))
    .for('no key update');
  if (!account) throw createUnauthorizedError();
}

export async function signUp(database: Database, credentials: Credentials): Promise<Session> {
  const passwordHash = await hashSecret(credentials.password);
  return runTransaction(database, async (transaction) => {
    const [account] = await transaction
      .insert(accounts)
      .values({ email: credentials.email, passwordHash })
      .onConflictDoNothing({ target: accounts.email })
      .returning();
    if (!account) throw new ApiError('email_taken', 'An account with this email already exists.');
    return createSession(transaction, account);
  });
}

export async function signIn(database: Database, credentials: Credentials): Promise<Session> {
  const account = await findAccountByEmail(database, credentials.email);
  const isPasswordCorrect = await verifySecret(account?.passwordHash, credentials.password);
  if (!account || !isPasswordCorrect) throw createInvalidCredentialsError();

  return runTransaction(database, async (transaction) => {
    // A password reset during the verification must not leave a session from the old password.
    const [unchangedAccount] = await transaction
      .select()
      .from(accounts)
      .where(and(eq(accounts.id, account.id), eq(accounts.passwordHash, account.passwordHash)))
      .for('share');
    if (!unchangedAccount) throw createInvalidCredentialsError();
    return createSession(transaction, unchangedAccount);
  });
}

/** Foreign keys delete the account's sessions, reset code and progress, and unlink its orders. */
export async function deleteAccount(runner: QueryRunner, accountId: string): Promise<void> {
  await runner.delete(accounts).where(eq(accounts.id, accountId));
}
