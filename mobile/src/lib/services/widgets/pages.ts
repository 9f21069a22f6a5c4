/** Words the widgets' pages in the language of the phone. */
import type { i18n as I18n } from 'i18next';
import {
  formatClockTime,
  splitDayKey,
  toMonthKey,
  type DayKey,
  type MonthKey,
} from '@/lib/domain/days';
import type { Entry } from '@/lib/domain/entries';
import { listMonthWeeks } from '@/lib/domain/monthGrid';
import { buildDayUrl, COMPOSE_URL } from '@/lib/domain/widgets/links';
import {
  MAX_CELL_LINE_COUNT,
  MAX_TASK_COUNT,
  type WidgetCell,
  type WidgetLink,
  type WidgetMonth,
  type WidgetPage,
  type WidgetTask,
} from '@/lib/domain/widgets/snapshot';
import { selectEntries, toWidgetEntry } from '@/lib/domain/widgets/widgetEntries';
import { getLanguage } from '@/locales';
import { formatDate } from '@/locales/formats';

interface PageSources {
  i18n: I18n;
  firstWeekday: number;
  entriesByDate: Partial<Record<DayKey, Entry[]>>;
  getHolidayName: (date: DayKey) => string | undefined;
}

function listTasks(
  date: DayKey,
  limit: number,
  { i18n, entriesByDate }: PageSources,
): WidgetTask[] {
  return selectEntries(entriesByDate[date] ?? [], limit).map((entry) => ({
    ...toWidgetEntry(entry),
    time: entry.startMin === null ? i18n.t('common.allDay') : formatClockTime(entry.startMin),
  }));
}

/** Android draws a widget as an image, so the label is all that a screen reader has of a day. */
function buildDayLink(date: DayKey, tasks: WidgetTask[], sources: PageSources): WidgetLink {
  const { i18n, entriesByDate, getHolidayName } = sources;
  const omittedCount = (entriesByDate[date]?.length ?? 0) - tasks.length;
  const labelParts = [
    formatDate(date, 'weekdayMonthDay', getLanguage(i18n)),
    getHolidayName(date),
    ...tasks.map(({ time, title, done }) =>
      done ? i18n.t('widgets.doneEntry', { text: title }) : `${time} ${title}`,
    ),
    omittedCount > 0 && i18n.t('widgets.moreEntries', { count: omittedCount }),
  ];
  return { url: buildDayUrl(date), accessibilityLabel: labelParts.filter(Boolean).join(', ') };
}

function buildCell(date: DayKey, month: MonthKey, sources: PageSources): WidgetCell {
  const tasks = listTasks(date, MAX_CELL_LINE_COUNT, sources);
  return {
    date,
    dayOfMonth: splitDayKey(date).dayOfMonth,
    isInMonth: toMonthKey(date) === month,
    holidayName: sources.getHolidayName(date) ?? '',
    entries: tasks.map(({ title, done }) => ({ title, done })),
    entryCount: sources.entriesByDate[date]?.length ?? 0,
    link: buildDayLink(date, tasks, sources),
  };
}

function buildMonth(month: MonthKey, sources: PageSources): WidgetMonth {
  const weeks = listMonthWeeks(month, sources.firstWeekday);
  const [firstWeek = []] = weeks;
  const language = getLanguage(sources.i18n);
  return {
    weekdayLabels: firstWeek.map((date) => formatDate(date, 'weekdayShort', language).charAt(0)),
    weeks: weeks.map((week) => week.map((date) => buildCell(date, month, sources))),
  };
}

function buildPage(date: DayKey, month: WidgetMonth, sources: PageSources): WidgetPage {
  const { t } = sources.i18n;
  const language = getLanguage(sources.i18n);
  const tasks = listTasks(date, MAX_TASK_COUNT, sources);
  return {
    date,
    dateLabel: formatDate(date, 'monthDay', language),
    shortDateLabel: formatDate(date, 'monthDayShort', language),
    weekdayLabel: formatDate(date, 'weekday', language),
    tasks,
    taskCount: sources.entriesByDate[date]?.length ?? 0,
    emptyText: t('widgets.empty'),
    month,
    dayLink: buildDayLink(date, tasks, sources),
    composeLink: { url: COMPOSE_URL, accessibilityLabel: t('entries.line.label') },
  };
}

/** `dates` are in ascending order. Pages of one month share one grid. */
export function buildPages(dates: DayKey[], sources: PageSources): WidgetPage[] {
  const monthKeys = [...new Set(dates.map(toMonthKey))];
  return monthKeys.flatMap((monthKey) => {
    const month = buildMonth(monthKey, sources);
    return dates
      .filter((date) => toMonthKey(date) === monthKey)
      .map((date) => buildPage(date, month, sources));
  });
}
