import type { Credentials, ServerSession } from '@/services/account/accountApi';
import { ApiError } from '@/services/api/apiError';

interface FakeAccount {
  userId: string;
  email: string;
  password: string;
  resetCode?: string;
}

const normaliseEmail = (email: string) => email.trim().toLowerCase();

export function createFakeAccounts(createId: () => string) {
  const accountsByEmail = new Map<string, FakeAccount>();
  const userIdsByToken = new Map<string, string>();
  let nextResetCode = 100_000;

  const findAccount = (email: string) => accountsByEmail.get(normaliseEmail(email));

  function createSession({ userId, email }: FakeAccount): ServerSession {
    const token = createId();
    userIdsByToken.set(token, userId);
    return { token, account: { userId, email, createdAt: 0 } };
  }

  function revokeAllTokens(userId: string): void {
    for (const [token, ownerId] of userIdsByToken) {
      if (ownerId === userId) userIdsByToken.delete(token);
    }
  }

  return {
    findUserId: (token: string) => userIdsByToken.get(token),
    revokeToken: (token: string) => void userIdsByToken.delete(token),
    getResetCode: (email: string) => findAccount(email)?.resetCode,

    signUp({ email, password }: Credentials): ServerSession {
      if (findAccount(email)) throw new ApiError('email_taken', 'The address has an account');
      const account = { userId: createId(), email: normaliseEmail(email), password };
      accountsByEmail.set(account.email, account);
      return createSession(account);
    },

    signIn({ email, password }: Credentials): ServerSession {
      const account = findAccount(email);
      if (account?.password !== password) {
        throw new ApiError('invalid_credentials', 'The email address or password is wrong');
      }
      return createSession(account);
    },

    requestPasswordReset(email: string): void {
      const account = findAccount(email);
      if (account) account.resetCode = String(nextResetCode++);
    },

    confirmPasswordReset({ email, code, password }: Credentials & { code: string }): ServerSession {
      const account = findAccount(email);
      if (account?.resetCode !== code) {
        throw new ApiError('invalid_reset_code', 'The code is wrong or used');
      }
      account.password = password;
      account.resetCode = undefined;
      revokeAllTokens(account.userId);
      return createSession(account);
    },

    deleteAccount(userId: string): void {
      revokeAllTokens(userId);
      for (const account of accountsByEmail.values()) {
        if (account.userId === userId) accountsByEmail.delete(account.email);
      }
    },
  };
}
