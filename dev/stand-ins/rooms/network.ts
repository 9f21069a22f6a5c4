/** A network switch whose position survives a reload. */
import { createSwitchableNetwork } from '@/test/doubles/rooms';
import { createPersistentState } from '../persistentState';

export const networkState = createPersistentState('network', { isConnected: true });

export const devNetwork = createSwitchableNetwork(networkState.get().isConnected);

export function setNetworkConnected(isConnected: boolean): void {
  networkState.update({ isConnected });
  devNetwork.setConnected(isConnected);
}
