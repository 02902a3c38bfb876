import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

/** A hint only: where a request can be made, its outcome decides. */
export interface Connectivity {
  isOnline(): Promise<boolean>;
  /** Calls `listener` when a connection appears, and returns a function that unsubscribes it. */
  subscribeToReconnect(listener: () => void): () => void;
}

export const deviceConnectivity: Connectivity = {
  async isOnline() {
    const { isConnected } = await getNetworkStateAsync();
    return isConnected !== false;
  },
  subscribeToReconnect(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) listener();
    });
    return () => subscription.remove();
  },
};
