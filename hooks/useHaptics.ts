import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import { usePreferences } from '@/context/PreferencesContext';

const HAPTIC_PLAYERS = {
  selection: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function useHaptics() {
  const { hapticsEnabled } = usePreferences();
  return function playHaptic(kind: keyof typeof HAPTIC_PLAYERS) {
    // A device with no vibration motor may reject.
    if (hapticsEnabled) HAPTIC_PLAYERS[kind]().catch(() => undefined);
  };
}
