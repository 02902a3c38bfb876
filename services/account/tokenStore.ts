import { createEmitter } from '@/domain/async/createEmitter';

import type { KeyValueStore } from '../storage/keyValueStore';

const SESSION_KEY = 'session';

interface StoredToken {
  userId: string;
  token: string;
}

/** Keeps the session token in memory and in the secure store, whose failures it never passes on. */
export function createTokenStore(secureStore: KeyValueStore) {
  const refusals = createEmitter();
  let currentToken: string | null = null;

  async function readToken(userId: string): Promise<string | null> {
    const stored = JSON.parse((await secureStore.getItem(SESSION_KEY)) ?? '{}') as StoredToken;
    return stored.userId === userId ? stored.token : null;
  }

  return {
    getToken: () => currentToken,

    /** Loads the token of `userId` only: the iOS keychain outlives an uninstall. */
    async loadToken(userId: string | null): Promise<string | null> {
      currentToken = userId === null ? null : await readToken(userId).catch(() => null);
      return currentToken;
    },

    /** If the write fails, the session lasts until the app is closed. */
    async saveToken(stored: StoredToken): Promise<void> {
      currentToken = stored.token;
      await secureStore.setItem(SESSION_KEY, JSON.stringify(stored)).catch(() => undefined);
    },

    async clearToken(): Promise<void> {
      currentToken = null;
      await secureStore.removeItem(SESSION_KEY).catch(() => undefined);
    },

    /** A late refusal of an earlier session's token is ignored. */
    reportRefusal(token: string): void {
      if (token === currentToken) refusals.emit();
    },

    subscribeToRefusal: refusals.subscribe,
  };
}

export type TokenStore = ReturnType<typeof createTokenStore>;
