/** The rooms screens. */
export const rooms = {};
