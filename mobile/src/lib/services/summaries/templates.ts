/** The sentences that need no key. Each clause is left out when it has nothing to say. */
import type { i18n as I18n } from 'i18next';
import { getWeekday, type MonthKey } from '@/lib/domain/days';
import { selectHighlights } from '@/lib/domain/retrospective/highlights';
import { listBusiestWeekdays } from '@/lib/domain/retrospective/monthStats';
import type { PeriodRecords } from '@/lib/domain/summary/diaryText';
import { getLanguage } from '@/locales';
import { formatDate, formatEntryTime } from '@/locales/formats';

const MAX_NAMED_OCCASION_COUNT = 2;
/** The template's full stop after a title that ends its own sentence. */
const REDUNDANT_FULL_STOP = /(?<=[.!?…。！？])\.$/;

function joinSentences(sentences: (string | false | undefined)[]): string {
  return sentences.filter(Boolean).join(' ');
}

export function buildDayTemplate({ doneEntries, photos }: PeriodRecords, { t }: I18n): string {
  const items = doneEntries
    .map((entry) =>
      entry.startMin === null ? entry.text : `${formatEntryTime(entry, t)} ${entry.text}`,
    )
    .join(', ');
  const text = joinSentences([
    items !== '' && t('summary.template.done', { items }).replace(REDUNDANT_FULL_STOP, ''),
    photos.length > 0 && t('summary.template.photos', { count: photos.length }),
  ]);
  return text || t('summary.template.quiet');
}

function describeCounts(
  month: MonthKey,
  { entries, doneEntries }: PeriodRecords,
  i18n: I18n,
): string {
  const values = {
    month: formatDate(month, 'month', getLanguage(i18n)),
    count: entries.length,
    doneCount: doneEntries.length,
  };
  if (doneEntries.length === 0) return i18n.t('retrospective.template.noneDone', values);
  if (doneEntries.length === entries.length)
    return i18n.t('retrospective.template.allDone', values);
  return i18n.t('retrospective.template.someDone', values);
}

/** A tie names no weekday, and neither does a single entry. */
function describeBusiestWeekday({ entries }: PeriodRecords, i18n: I18n): string | undefined {
  const [weekday, tiedWeekday] = listBusiestWeekdays(entries);
  const entry = entries.find(({ date }) => getWeekday(date) === weekday);
  if (!entry || tiedWeekday !== undefined || entries.length === 1) return undefined;
  return i18n.t('retrospective.template.busiestWeekday', {
    weekday: formatDate(entry.date, 'weekday', getLanguage(i18n)),
  });
}

function describeHighlights(records: PeriodRecords, { t }: I18n): string {
  const { routines, occasions } = selectHighlights(records);
  const [routine] = routines;
  const titles = occasions
    .slice(0, MAX_NAMED_OCCASION_COUNT)
    .map((entry) => t('retrospective.template.quotedTitle', { title: entry.text }));
  const items = titles.join(t('retrospective.template.titleSeparator'));
  const namesEveryEntry = titles.length === records.doneEntries.length;
  return joinSentences([
    items !== '' &&
      t(namesEveryEntry ? 'summary.template.done' : 'retrospective.template.occasions', { items }),
    routine &&
      t('retrospective.template.routine', {
        timesDone: routine.count,
        title: routine.firstEntry.text,
      }),
  ]);
}

export function buildMonthTemplate(month: MonthKey, records: PeriodRecords, i18n: I18n): string {
  const { entries, photos } = records;
  const text = joinSentences([
    entries.length > 0 && describeCounts(month, records, i18n),
    describeHighlights(records, i18n),
    describeBusiestWeekday(records, i18n),
    photos.length > 0 && i18n.t('summary.template.photos', { count: photos.length }),
  ]);
  return text || i18n.t('retrospective.template.quiet');
}
