/** The usual busy hours. */
export { BusyHoursScreen as default } from '@/components/rooms';
