/** The test doubles for View Together. */
import type { RoomPorts } from '@/lib/ports/rooms';

export function createRoomDoubles(): RoomPorts {
  return {};
}
