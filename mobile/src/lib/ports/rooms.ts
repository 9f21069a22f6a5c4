/** The ports for View Together. */
export type RoomPorts = object;
