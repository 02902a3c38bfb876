import { createEmitter } from '@/domain/async/createEmitter';
import type { Connectivity } from '@/services/connectivity';

export interface FakeConnectivity extends Connectivity {
  setOnline(isOnline: boolean): void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const reconnects = createEmitter();
  let isOnline = true;
  return {
    isOnline: async () => isOnline,
    subscribeToReconnect: reconnects.subscribe,
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      if (isOnline) reconnects.emit();
    },
  };
}
