/** Tours of View Together. */
import { tourCreate, tourJoin } from './roomsEntering';
import { tourRoomStates } from './roomsStates';
import { tourRoom, tourRoomSizes } from './roomsWeek';

export const ROOM_TOURS = {
  'room-create': tourCreate,
  'room-join': tourJoin,
  room: tourRoom,
  'room-sizes': tourRoomSizes,
  'room-states': tourRoomStates,
};
