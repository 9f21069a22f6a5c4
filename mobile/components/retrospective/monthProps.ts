/** The props of a component that draws one month's records. */
import type { MonthKey } from '@/lib/domain/days';
import type { PeriodRecords } from '@/lib/domain/summary/diaryText';

export interface MonthProps {
  month: MonthKey;
  records: PeriodRecords;
}
