/** The pages of a single day. */
export { DayDetailScreen } from './DayDetailScreen';
export { TodayScreen } from './TodayScreen';
