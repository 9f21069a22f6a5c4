/** Export and restore. */
export { BackupScreen as default } from '@/components/backup';
