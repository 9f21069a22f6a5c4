/** The real adapters for View Together. */
import type { RoomPorts } from '@/lib/ports/rooms';

export function createRoomPorts(): RoomPorts {
  return {};
}
