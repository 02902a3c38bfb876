import type { ProgressDatabase } from '@/database/progress/progressDatabase';
import {
  attachAccount,
  detachAccount,
  selectOwner,
  selectProgressHoldings,
} from '@/database/progress/progressOwner';
import { isMergeConsentNeeded, type Account } from '@/domain/account/account';
import { createEmitter } from '@/domain/async/createEmitter';

import type { ServerSession } from './accountApi';
import type { Services } from '../services';

export type SessionState =
  | { status: 'signedOut' }
  | { status: 'signedIn'; account: Account; token: string }
  /** The token was refused or cannot be read. The progress still belongs to `account`. */
  | { status: 'expired'; account: Account };

export type SessionEvent =
  | {
      type: 'signedIn';
      account: Account;
      /** False where the learner chose not to add this device's data. */
      mergesDeviceData: boolean;
      /** True where `account` replaces its expired session, which asks the learner nothing. */
      isRenewal: boolean;
    }
  | { type: 'signedOut'; reason: 'requested' | 'expired' | 'accountDeleted' };

export async function openSessionService(
  { tokenStore, accountApi }: Pick<Services, 'tokenStore' | 'accountApi'>,
  database: ProgressDatabase,
) {
  const events = createEmitter<SessionEvent>();
  const unlinkedDataChecks = new Set<() => Promise<boolean>>();
  let state = await loadState();

  async function loadState(): Promise<SessionState> {
    const owner = await selectOwner(database);
    const account = owner?.email ? { userId: owner.userId, email: owner.email } : null;
    const token = await tokenStore.loadToken(account?.userId ?? null);
    if (!account) return { status: 'signedOut' };
    return token ? { status: 'signedIn', account, token } : { status: 'expired', account };
  }

  function setState(nextState: SessionState, event: SessionEvent): void {
    state = nextState;
    events.emit(event);
  }

  /** Offline, the token stays valid on the server, but no copy of it remains. */
  function revokeToken(token: string): void {
    accountApi.signOut(token).catch(() => undefined);
  }

  async function endSession(reason: 'requested' | 'accountDeleted'): Promise<void> {
    // The state changes before the write is queued, so a sync in flight cannot write after it.
    const tokenRemoval = tokenStore.clearToken();
    setState({ status: 'signedOut' }, { type: 'signedOut', reason });
    await Promise.all([tokenRemoval, database.write(detachAccount)]);
  }

  async function signOut(): Promise<void> {
    if (state.status === 'signedOut') return;
    if (state.status === 'signedIn') revokeToken(state.token);
    await endSession('requested');
  }

  tokenStore.subscribeToRefusal(() => {
    if (state.status !== 'signedIn') return;
    void tokenStore.clearToken();
    setState(
      { status: 'expired', account: state.account },
      { type: 'signedOut', reason: 'expired' },
    );
  });

  return {
    getState: () => state,
    /** Launching with a stored session is not an event: read `getState` for that. */
    subscribe: events.subscribe,
    signOut,

    /** `check` says whether the device holds data besides progress that a sign-in would link. */
    registerUnlinkedDataCheck(check: () => Promise<boolean>): void {
      unlinkedDataChecks.add(check);
    },

    async isMergeConsentNeeded({ account }: ServerSession): Promise<boolean> {
      const holdings = await database.read(selectProgressHoldings);
      const results = await Promise.all([...unlinkedDataChecks].map((check) => check()));
      const hasUnlinkedData = results.includes(true);
      return isMergeConsentNeeded({ ...holdings, hasUnlinkedData }, account.userId);
    },

    async startSession(session: ServerSession, choice: { mergesDeviceData: boolean }) {
      if (state.status === 'signedIn') await signOut();

      const { token } = session;
      const account = { userId: session.account.userId, email: session.account.email };
      const isRenewal = state.status === 'expired' && state.account.userId === account.userId;
      await database.write((transaction) => attachAccount(transaction, account, choice));
      await tokenStore.saveToken({ userId: account.userId, token });
      setState(
        { status: 'signedIn', account, token },
        { type: 'signedIn', account, isRenewal, ...choice },
      );
    },

    /** Drops a session that the server granted and the learner did not start. */
    discardSession: ({ token }: ServerSession) => revokeToken(token),

    /** Deletes the account on the server. The device keeps its progress. */
    async deleteAccount(): Promise<void> {
      if (state.status !== 'signedIn') throw new Error(`Session status is ${state.status}`);
      await accountApi.deleteAccount(state.token);
      await endSession('accountDeleted');
    },
  };
}

export type SessionService = Awaited<ReturnType<typeof openSessionService>>;
