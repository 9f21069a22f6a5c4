/** The English words for dates and times. */
import { DAYS_PER_WEEK, MONTHS_PER_YEAR } from '@/lib/domain/days';
import { MIDNIGHT_HOUR, NOON_HOUR } from '@/lib/domain/line/clockValues';
import { defineLexicon } from '@/lib/domain/line/patterns';
import { DAY_PART } from '@/lib/domain/line/tokens';

export const DAY_OFFSETS = defineLexicon({
  'day before yesterday': -2,
  'yesterday, yday': -1,
  'today, tdy': 0,
  'tomorrow, tmrw, tmr, tmw, tmrrw, tomorow, tommorow, tommorrow': 1,
  'day after tomorrow, day after tmrw, day after tmr': 2,
});

/** The words before a weekday, `week` or `month`. */
export const PERIOD_OFFSETS = defineLexicon({ last: -1, this: 0, 'next, nxt': 1 });

export const WEEKDAYS = defineLexicon({
  'sunday, sun': 0,
  'monday, mon': 1,
  'tuesday, tues, tue': 2,
  'wednesday, weds, wed': 3,
  'thursday, thurs, thur, thu': 4,
  'friday, fri': 5,
  'saturday, sat': 6,
});

export const MONTHS = defineLexicon({
  'january, jan': 1,
  'february, feb': 2,
  'march, mar': 3,
  'april, apr': 4,
  may: 5,
  'june, jun': 6,
  'july, jul': 7,
  'august, aug': 8,
  'september, sept, sep': 9,
  'october, oct': 10,
  'november, nov': 11,
  'december, dec': 12,
});

export const DAY_UNITS = defineLexicon({
  'day, days': 1,
  'week, weeks, wk, wks': DAYS_PER_WEEK,
  fortnight: 2 * DAYS_PER_WEEK,
});

export const MONTH_UNITS = defineLexicon({ 'month, months': 1, 'year, years': MONTHS_PER_YEAR });

const NUMBER_ROWS = {
  one: 1,
  two: 2,
  three: 3,
  four: 4,
  five: 5,
  six: 6,
  seven: 7,
  eight: 8,
  nine: 9,
  ten: 10,
  eleven: 11,
  twelve: 12,
};

export const HOUR_NUMBERS = defineLexicon(NUMBER_ROWS);

/** The words before a unit, as in `a week` and `half an hour`. */
export const COUNTS = defineLexicon({
  ...NUMBER_ROWS,
  'half an, a half': 0.5,
  'a, an': 1,
  'a couple of, a couple': 2,
  fifteen: 15,
  twenty: 20,
  thirty: 30,
  forty: 40,
  'forty five, forty-five': 45,
  ninety: 90,
});

export const MINUTE_PHRASES = defineLexicon({
  'quarter to, a quarter to': -15,
  'five past, 5 past': 5,
  'ten past, 10 past': 10,
  'quarter past, a quarter past, quarter after': 15,
  'twenty past, 20 past': 20,
  'half past, half-past': 30,
});

export const DAY_PARTS = defineLexicon({
  morning: DAY_PART.am,
  afternoon: DAY_PART.pm,
  evening: DAY_PART.evening,
  'night, nite': DAY_PART.nightFromFive,
});

export const NAMED_HOURS = defineLexicon({ 'noon, midday': NOON_HOUR, midnight: MIDNIGHT_HOUR });
