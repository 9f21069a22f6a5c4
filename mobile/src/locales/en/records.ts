/** The records screens. */
export const records = {};
