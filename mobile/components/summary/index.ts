/** Closing the day. */
export { CloseDayPrompt } from './CloseDayPrompt';
export { DaySummaryScreen } from './DaySummaryScreen';
export { DaySummarySection } from './DaySummarySection';
