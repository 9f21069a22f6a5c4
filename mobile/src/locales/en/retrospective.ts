/** The retrospective screens. */
export const retrospective = {};
