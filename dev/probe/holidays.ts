/** The probe commands for holidays. */
export const HOLIDAY_COMMANDS = {};
