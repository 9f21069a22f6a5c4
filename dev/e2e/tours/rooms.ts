/** Tours of the rooms screens. */
export const ROOM_TOURS = {};
