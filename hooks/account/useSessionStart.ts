import { useEffect, useRef, useState } from 'react';

import { useSessionService } from '@/context/SessionContext';
import type { ServerSession } from '@/services/account/accountApi';

import { showSaveError, showToast } from '../toasts';
import { useSingleFlight } from '../useSingleFlight';

/** Starts a session that the server has granted, asking first where the device holds other data. */
export function useSessionStart(onFinish: () => void) {
  const sessionService = useSessionService();
  const [unconfirmedSession, setUnconfirmedSession] = useState<ServerSession | null>(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function startSession(session: ServerSession, mergesDeviceData: boolean) {
    await sessionService.startSession(session, { mergesDeviceData });
    showToast('success', "You've signed in");
    if (isMountedRef.current) onFinish();
  }

  const chooseMerge = useSingleFlight(async (mergesDeviceData: boolean) => {
    if (!unconfirmedSession) return;
    setUnconfirmedSession(null);
    await startSession(unconfirmedSession, mergesDeviceData).catch(showSaveError);
  });

  return {
    /** The account that awaits the learner's choice, if any. */
    unconfirmedEmail: unconfirmedSession?.account.email ?? null,
    chooseMerge,

    async acceptSession(session: ServerSession) {
      const isConsentNeeded = await sessionService.isMergeConsentNeeded(session);
      // Leaving the screen before the reply arrives cancels the sign-in.
      if (!isMountedRef.current) sessionService.discardSession(session);
      else if (isConsentNeeded) setUnconfirmedSession(session);
      else await startSession(session, true);
    },

    cancel() {
      if (unconfirmedSession) sessionService.discardSession(unconfirmedSession);
      setUnconfirmedSession(null);
      showToast('info', "You haven't been signed in. Nothing on this device has changed.");
      onFinish();
    },
  };
}

export type SessionStart = ReturnType<typeof useSessionStart>;
