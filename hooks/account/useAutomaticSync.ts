import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { LaunchState } from '@/services/launch';
import { startSyncScheduler, syncIfNeeded } from '@/services/sync/syncScheduler';

import { SESSION_EXPIRED_MESSAGE } from './accountMessages';
import { showToast } from '../toasts';
import { useAppStateChange } from '../useAppStateChange';

/** Keeps a signed-in device in sync while the app runs, and says so if the server signs it out. */
export function useAutomaticSync({ sync, session, storage }: LaunchState): void {
  const { connectivity } = useServices();

  useEffect(
    () => startSyncScheduler({ sync, session, database: storage.progressDatabase, connectivity }),
    [sync, session, storage, connectivity],
  );

  useEffect(
    () =>
      session.subscribe((event) => {
        if (event.type === 'signedOut' && event.reason === 'expired') {
          showToast('info', SESSION_EXPIRED_MESSAGE);
        }
      }),
    [session],
  );

  // Timers stop in the background, so waiting changes are sent on the way out.
  useAppStateChange((isActive) => void (isActive ? sync.syncNow() : syncIfNeeded(sync)));
}
