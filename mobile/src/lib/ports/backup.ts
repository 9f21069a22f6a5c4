/** The ports for backups. */
export type BackupPorts = object;
