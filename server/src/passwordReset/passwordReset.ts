import { randomInt } from 'node:crypto';

import { and, eq, gt, sql } from 'drizzle-orm';

import { findAccountByEmail } from '../accounts/accounts.ts';
import type { Session } from '../accounts/contract.ts';
import { hashSecret, verifySecret } from '../accounts/secretHashing.ts';
import { createSession, revokeAllSessions } from '../accounts/sessions.ts';
import { accounts } from '../accounts/tables.ts';
import { runTransaction, type Database } from '../database/database.ts';
import { ApiError } from '../http/apiError.ts';
import type { Mailer, MailMessage } from '../mail/mailer.ts';
import { CODE_DIGIT_COUNT, type ResetConfirmation } from './contract.ts';
import { resetCodes } from './tables.ts';

const CODE_LIFETIME_MINUTES = 15;
const MAX_TRY_COUNT = 5;

function createInvalidCodeError(): ApiError {
  return new ApiError('invalid_reset_code', 'The code is incorrect, expired or already used.');
}

function createResetMessage(to: string, code: string): MailMessage {
  const paragraphs = [
    `Your Nearside code is ${code}`,
    `Enter it in the app to choose a new password. It works once, for ${CODE_LIFETIME_MINUTES} minutes.`,
    "If you didn't ask for this code, you can ignore this email. Your password hasn't changed.",
  ];
  return { to, subject: 'Your Nearside password reset code', text: paragraphs.join('\n\n') };
}

export async function requestPasswordReset(
  database: Database,
  mailer: Mailer,
  email: string,
): Promise<void> {
  const code = String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(CODE_DIGIT_COUNT, '0');
  const codeHash = await hashSecret(code);
  const account = await findAccountByEmail(database, email);
  // An SMTP outage must give an unknown address the same reply as a known one.
  if (!account) return mailer.verifyConnection();

  // Sent before it is stored, so that a failed resend leaves the earlier code valid.
  await mailer.sendMessage(createResetMessage(account.email, code));
  const values = {
    codeHash,
    remainingTryCount: MAX_TRY_COUNT,
    expiresAt: sql`now() + make_interval(mins => ${CODE_LIFETIME_MINUTES})`,
  };
  await database
    .insert(resetCodes)
    .values({ accountId: account.id, ...values })
    .onConflictDoUpdate({ target: resetCodes.accountId, set: values });
}

/** Spends the try before the code is compared, so parallel guesses cannot exceed the limit. */
async function consumeTry(database: Database, email: string) {
  const [resetCode] = await database
    .update(resetCodes)
    .set({ remainingTryCount: sql`${resetCodes.remainingTryCount} - 1` })
    .from(accounts)
    .where(
      and(
        eq(accounts.id, resetCodes.accountId),
        eq(accounts.email, email),
        gt(resetCodes.remainingTryCount, 0),
        gt(resetCodes.expiresAt, sql`now()`),
      ),
    )
    .returning({ accountId: resetCodes.accountId, codeHash: resetCodes.codeHash });
  return resetCode;
}

export async function confirmPasswordReset(
  database: Database,
  { email, code, password }: ResetConfirmation,
): Promise<Session> {
  const resetCode = await consumeTry(database, email);
  const isCodeCorrect = await verifySecret(resetCode?.codeHash, code);
  if (!resetCode || !isCodeCorrect) throw createInvalidCodeError();
  const { accountId, codeHash } = resetCode;
  const passwordHash = await hashSecret(password);

  return runTransaction(database, async (transaction) => {
    const [account] = await transaction
      .update(accounts)
      .set({ passwordHash })
      .where(eq(accounts.id, accountId))
      .returning();
    const { rowCount: deletedCodeCount } = await transaction
      .delete(resetCodes)
      .where(and(eq(resetCodes.accountId, accountId), eq(resetCodes.codeHash, codeHash)));
    // A concurrent request used the code first. Throwing rolls the password back.
    if (!account || deletedCodeCount === 0) throw createInvalidCodeError();
    await revokeAllSessions(transaction, accountId);
    return createSession(transaction, account);
  });
}
