/** The widgets screens. */
export const widgets = {};
