/** Tours of the diary screens. */
export const DIARY_TOURS = {};
