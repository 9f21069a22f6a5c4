/** Records. */
export { RecordsScreen as default } from '@/components/records';
