/** The browser stand-ins for View Together. */
import type { RoomPorts } from '@/lib/ports/rooms';

export function createRoomStandIns(): RoomPorts {
  return {};
}
