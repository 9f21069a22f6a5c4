/** View Together. */
export const ROOMS_MIGRATION = `SELECT 1;`;
