/** The settings screens. */
export const settings = {};
