/**
 * What the widgets show, already worded. No field is null or undefined, because iOS stores these
 * objects in a property list, which accepts neither.
 */
import type { DayKey } from '@/lib/domain/days';
import type { PaperTone, Typeface } from '@/schemas/settings';

export interface WidgetEntry {
  title: string;
  done: boolean;
}

export interface WidgetTask extends WidgetEntry {
  /** `15:00`, or the word for all day. */
  time: string;
}

/** A tap target. */
export interface WidgetLink {
  url: string;
  accessibilityLabel: string;
}

export interface WidgetCell {
  date: DayKey;
  dayOfMonth: number;
  /** False for the days that only fill the first and last weeks; they are drawn blank. */
  isInMonth: boolean;
  /** Empty on other days. */
  holidayName: string;
  /** At most `MAX_CELL_LINE_COUNT` of the day's `entryCount` entries. */
  entries: WidgetEntry[];
  entryCount: number;
  link: WidgetLink;
}

export interface WidgetMonth {
  weekdayLabels: string[];
  weeks: WidgetCell[][];
}

/** The widgets' content while `date` is today. */
export interface WidgetPage {
  date: DayKey;
  dateLabel: string;
  shortDateLabel: string;
  weekdayLabel: string;
  /** At most `MAX_TASK_COUNT` of the day's `taskCount` entries. */
  tasks: WidgetTask[];
  taskCount: number;
  emptyText: string;
  month: WidgetMonth;
  dayLink: WidgetLink;
  composeLink: WidgetLink;
}

/** Shown in place of a page when there is none for today. */
export interface WidgetNotice {
  text: string;
  url: string;
}

export interface WidgetSnapshot {
  paperTone: PaperTone;
  typeface: Typeface;
  /** Consecutive days, from the day on which the snapshot was taken. */
  pages: WidgetPage[];
  notice: WidgetNotice;
}

export const MAX_TASK_COUNT = 20;
export const MAX_CELL_LINE_COUNT = 3;
