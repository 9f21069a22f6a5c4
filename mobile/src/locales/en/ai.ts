/** The ai screens. */
export const ai = {};
