/** The screens of View Together. */
export { BusyHoursScreen } from './busy-hours/BusyHoursScreen';
export { CreateRoomScreen } from './create/CreateRoomScreen';
export { RoomDetailsScreen } from './details/RoomDetailsScreen';
export { InviteScreen } from './invite/InviteScreen';
export { JoinScreen } from './join/JoinScreen';
export { RoomListScreen } from './list/RoomListScreen';
export { RoomScreen } from './room/RoomScreen';
export { RoomLoader } from './RoomLoader';
