/** View Together: the list of rooms. */
export { RoomListScreen as default } from '@/components/rooms';
