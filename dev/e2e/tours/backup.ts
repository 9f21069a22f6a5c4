/** Tours of the backup screens. */
export const BACKUP_TOURS = {};
