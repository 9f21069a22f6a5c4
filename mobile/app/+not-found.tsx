/** Any link that matches no route. */
export { NotFoundScreen as default } from '@/components/feedback';
