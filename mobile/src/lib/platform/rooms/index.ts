/** The real adapters for View Together. */
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import type { NetworkMonitor, RoomPorts } from '@/lib/ports/rooms';
import { createHttpRelay } from './httpRelay';
import { parseRelayUrl } from './relayUrl';

const networkMonitor: NetworkMonitor = {
  isConnected: async () => (await getNetworkStateAsync()).isConnected !== false,
  onConnected(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) listener();
    });
    return () => subscription.remove();
  },
};

export function createRoomPorts(): RoomPorts {
  const relayUrl = parseRelayUrl(process.env.EXPO_PUBLIC_RELAY_URL, { isDevelopment: __DEV__ });
  return { relay: relayUrl === null ? null : createHttpRelay(relayUrl), network: networkMonitor };
}
