import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { ToastHost } from '@/components/Feedback/ToastHost';
import { PreferencesProvider } from '@/context/PreferencesContext';
import { SessionContext } from '@/context/SessionContext';
import { StorageContext } from '@/context/StorageContext';
import { SyncContext } from '@/context/SyncContext';
import { ThemeProvider } from '@/context/ThemeContext';
import { useAutomaticSync } from '@/hooks/account/useAutomaticSync';
import { createQueryClient } from '@/hooks/data/queryClient';
import { showSaveError } from '@/hooks/toasts';
import type { LaunchState } from '@/services/launch';

export interface AppProvidersProps {
  launchState: LaunchState;
  children: ReactNode;
}

export function AppProviders({ launchState, children }: AppProvidersProps) {
  const [queryClient] = useState(() => createQueryClient(launchState));
  useAutomaticSync(launchState);
  return (
    <StorageContext value={launchState.storage}>
      <QueryClientProvider client={queryClient}>
        <PreferencesProvider
          initialPreferences={launchState.preferences}
          onSaveError={showSaveError}
        >
          <ThemeProvider>
            <SessionContext value={launchState.session}>
              <SyncContext value={launchState.sync}>{children}</SyncContext>
            </SessionContext>
            <ToastHost />
          </ThemeProvider>
        </PreferencesProvider>
      </QueryClientProvider>
    </StorageContext>
  );
}
