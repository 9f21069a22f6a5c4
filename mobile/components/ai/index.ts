/** The AI key in Settings. */
export { AiKeyRow } from './AiKeyRow';
export { AiKeyScreen } from './AiKeyScreen';
