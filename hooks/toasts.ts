import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export const OFFLINE_MESSAGE = "You're offline — try again when connected";

export function showToast(type: 'success' | 'info' | 'error', message: string): void {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSaveError(): void {
  showToast(
    'error',
    "We couldn't save that. Free up some storage and try again. Your earlier progress is safe.",
  );
}

export function showSpeechError(): void {
  showToast('error', "Read-aloud stopped. Check your device's speech settings.");
}
