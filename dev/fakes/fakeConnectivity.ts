import type { Connectivity } from '@/services/connectivity';

export interface FakeConnectivity extends Connectivity {
  setOnline(isOnline: boolean): void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const listeners = new Set<() => void>();
  let isOnline = true;
  return {
    isOnline: async () => isOnline,
    subscribeToReconnect(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      if (isOnline) listeners.forEach((listener) => listener());
    },
  };
}
