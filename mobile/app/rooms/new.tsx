/** Creating a room. */
export { CreateRoomScreen as default } from '@/components/rooms';
