/** The holidays screens. */
export const holidays = {};
