import { useSyncExternalStore } from 'react';

import type { SessionService, SessionState } from '@/services/account/sessionService';

import { createRequiredContext } from './createRequiredContext';

export const [SessionContext, useSessionService] =
  createRequiredContext<SessionService>('SessionContext');

export function useSession(): SessionState {
  const { subscribe, getState } = useSessionService();
  return useSyncExternalStore(subscribe, getState);
}
