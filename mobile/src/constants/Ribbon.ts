/** The outline of the bookmark ribbon, in a view box of 10 by 16. */
export const RIBBON_PATH = 'M0 0H10V16L5 12L0 16Z';
