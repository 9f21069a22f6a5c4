/** The calendar screens. */
export const calendar = {};
