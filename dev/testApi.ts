/** `window.galpi`: lets browser tests and benchmarks arrange state through the real services. */
import type { Services } from '@/lib/services';
import { actAsSampleFriend, addSampleFriends, createSampleRoom } from './sample/friends';
import { loadSampleDiary } from './sample/sampleDiary';
import { setAlarmPermission } from './stand-ins/alarms';
import { setDevTime } from './stand-ins/device';
import { getDevState } from './stand-ins/devState';
import { setNetworkConnected } from './stand-ins/rooms/network';

function createTestApi(services: Services) {
  return {
    services,
    getDevState,
    setDevTime,
    setAlarmPermission,
    setNetworkConnected,
    createSampleRoom,
    addSampleFriends: addSampleFriends.bind(null, services),
    actAsSampleFriend: actAsSampleFriend.bind(null, services),
    loadSampleDiary: loadSampleDiary.bind(null, services),
  };
}

declare global {
  interface Window {
    galpi: ReturnType<typeof createTestApi>;
  }
}

export function exposeTestApi(services: Services): void {
  window.galpi = createTestApi(services);
}
