/** The probe commands for rooms. */
export const ROOM_COMMANDS = {};
