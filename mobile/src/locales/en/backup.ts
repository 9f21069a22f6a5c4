/** The backup screens. */
export const backup = {};
