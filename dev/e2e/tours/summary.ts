/** Tours of the summary screens. */
export const SUMMARY_TOURS = {};
