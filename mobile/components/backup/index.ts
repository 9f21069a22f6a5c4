/** Export, restore and delete-all. */
export { BackupRow } from './BackupRow';
export { BackupScreen } from './BackupScreen';
export { DeleteAllRow } from './DeleteAllRow';
