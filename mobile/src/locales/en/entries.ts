/** The entries screens. */
export const entries = {};
