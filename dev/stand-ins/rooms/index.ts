/** The browser stand-ins for View Together. */
import type { RoomPorts } from '@/lib/ports/rooms';
import { createRoomDoubles } from '@/test/doubles/rooms';

export function createRoomStandIns(): RoomPorts {
  return createRoomDoubles();
}
