/** The summary screens. */
export const summary = {};
