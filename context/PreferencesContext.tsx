import { createContext, useContext, useState, type ReactNode } from 'react';

import { DEFAULT_PREFERENCES, type Preferences } from '@/domain/preferences/preferences';
import { savePreferences } from '@/services/storage/preferenceStore';

import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesContext';

type UpdatePreferences = (changes: Partial<Preferences>) => void;

/** The defaults apply above the provider, where the error screen is drawn. */
const PreferencesContext = createContext(DEFAULT_PREFERENCES);

const [UpdatePreferencesContext, useUpdatePreferences] = createRequiredContext<UpdatePreferences>(
  'UpdatePreferencesContext',
);

export { useUpdatePreferences };

export function usePreferences(): Preferences {
  return useContext(PreferencesContext);
}

export interface PreferencesProviderProps {
  initialPreferences: Preferences;
  onSaveError(): void;
  children: ReactNode;
}

export function PreferencesProvider(props: PreferencesProviderProps) {
  const { initialPreferences, onSaveError, children } = props;
  const { keyValueStore } = useServices();
  const [preferences, setPreferences] = useState(initialPreferences);

  function updatePreferences(changes: Partial<Preferences>) {
    const updated = { ...preferences, ...changes };
    setPreferences(updated);
    savePreferences(keyValueStore, updated).catch(onSaveError);
  }

  return (
    <PreferencesContext value={preferences}>
      <UpdatePreferencesContext value={updatePreferences}>{children}</UpdatePreferencesContext>
    </PreferencesContext>
  );
}
