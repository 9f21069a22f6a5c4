/** The AI key. */
export { AiKeyScreen as default } from '@/components/ai';
