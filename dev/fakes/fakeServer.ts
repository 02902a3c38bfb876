import { randomUUID } from 'node:crypto';

import type { AccountApi } from '@/services/account/accountApi';
import type { TokenStore } from '@/services/account/tokenStore';
import { ApiError } from '@/services/api/apiError';
import type { SyncApi } from '@/services/sync/syncApi';

import { createFakeAccounts } from './fakeAccounts';
import { createFakeSyncStore, type FakeSyncStore } from './fakeSyncStore';

/** The account and sync endpoints in memory. Contract tests hold it to the real server. */
export function createFakeServer() {
  const accounts = createFakeAccounts(randomUUID);
  const syncStores = new Map<string, FakeSyncStore>();

  function getSyncStore(userId: string): FakeSyncStore {
    const store = syncStores.get(userId) ?? createFakeSyncStore(randomUUID);
    syncStores.set(userId, store);
    return store;
  }

  /** Returns one device's clients. */
  function connect(tokenStore: Pick<TokenStore, 'reportRefusal'>) {
    function authenticate(token: string): string {
      const userId = accounts.findUserId(token);
      if (userId) return userId;
      tokenStore.reportRefusal(token);
      throw new ApiError('unauthorized', 'The token is missing or revoked');
    }

    const accountApi: AccountApi = {
      signUp: async (credentials) => accounts.signUp(credentials),
      signIn: async (credentials) => accounts.signIn(credentials),
      requestPasswordReset: async (email) => accounts.requestPasswordReset(email),
      confirmPasswordReset: async (request) => accounts.confirmPasswordReset(request),
      async signOut(token) {
        authenticate(token);
        accounts.revokeToken(token);
      },
      async deleteAccount(token) {
        const userId = authenticate(token);
        accounts.deleteAccount(userId);
        syncStores.delete(userId);
      },
    };
    const syncApi: SyncApi = {
      pushChanges: async (token, request) => getSyncStore(authenticate(token)).pushChanges(request),
      pullChanges: async (token, cursor) => getSyncStore(authenticate(token)).pullChanges(cursor),
    };
    return { accountApi, syncApi };
  }

  return { connect, getSyncStore, getResetCode: accounts.getResetCode };
}

export type FakeServer = ReturnType<typeof createFakeServer>;
