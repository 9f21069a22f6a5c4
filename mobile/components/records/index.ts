/** The list of recorded days, and search. */
export { RecordsScreen } from './RecordsScreen';
