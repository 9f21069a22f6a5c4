/** The diary screens. */
export const diary = {};
