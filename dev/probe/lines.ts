/** The probe commands for lines. */
export const LINE_COMMANDS = {};
