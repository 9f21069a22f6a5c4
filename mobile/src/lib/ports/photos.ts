/** The ports for photos. */
export type PhotoPorts = object;
