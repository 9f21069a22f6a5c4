/** The bundled libraries and their licences. */
export { LibrariesScreen as default } from '@/components/settings';
