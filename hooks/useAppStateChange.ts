import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `listener` when the app comes to the foreground or leaves it. */
export function useAppStateChange(listener: (isActive: boolean) => void): void {
  const handleChange = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      handleChange(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
