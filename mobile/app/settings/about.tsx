/** About Galpi. */
export { AboutScreen as default } from '@/components/settings';
