/** Korea's public holidays: the gazetted days where published, and the statutory rules afterwards. */
import * as gazettedYears from '@hyunbinseo/holidays-kr/all';
import KoreanLunarCalendar from 'korean-lunar-calendar';
import { addDays, buildDayKey, getWeekday, listDays, type DayKey } from '@/lib/domain/days';
import { translateGazettedName, type DatedHoliday } from './names.mjs';

export const KOREA_CREDIT =
  'From @hyunbinseo/holidays-kr (MIT); later years computed with korean-lunar-calendar (MIT)';

/** Gazetted names by date. */
type YearTable = Record<DayKey, readonly string[]>;

interface StatutoryHoliday {
  name: string;
  dates: DayKey[];
  /** The weekdays on which it earns a substitute day. */
  substitutedWeekdays: number[];
}

const GAZETTED_YEARS: Partial<Record<string, YearTable>> = { ...gazettedYears };
const SUNDAY = 0;
const SATURDAY = 6;
const WEEKEND = [SATURDAY, SUNDAY];

function convertLunarDate(year: number, month: number, dayOfMonth: number): DayKey {
  const calendar = new KoreanLunarCalendar();
  if (!calendar.setLunarDate(year, month, dayOfMonth, false)) {
    throw new Error(`Lunar date ${year}-${month}-${dayOfMonth} is out of range`);
  }
  const solarDate = calendar.getSolarCalendar();
  return buildDayKey(solarDate.year, solarDate.month, solarDate.day);
}

function listStatutoryHolidays(year: number): StatutoryHoliday[] {
  const defineSolar = (name: string, monthDay: string, substitutedWeekdays = WEEKEND) => ({
    name,
    dates: [`${year}-${monthDay}`],
    substitutedWeekdays,
  });
  const defineFestival = (name: string, month: number, dayOfMonth: number) => ({
    name,
    dates: listDays(addDays(convertLunarDate(year, month, dayOfMonth), -1), 3),
    substitutedWeekdays: [SUNDAY],
  });
  return [
    defineSolar('1월 1일', '01-01', []),
    defineFestival('설날', 1, 1),
    defineSolar('3ㆍ1절', '03-01'),
    defineSolar('노동절', '05-01'),
    defineSolar('어린이날', '05-05'),
    { name: '부처님 오신 날', dates: [convertLunarDate(year, 4, 8)], substitutedWeekdays: WEEKEND },
    defineSolar('현충일', '06-06', []),
    defineSolar('제헌절', '07-17'),
    defineSolar('광복절', '08-15'),
    defineFestival('추석', 8, 15),
    defineSolar('개천절', '10-03'),
    defineSolar('한글날', '10-09'),
    defineSolar('기독탄신일', '12-25'),
  ];
}

/** A holiday on a substituted weekday, or on another holiday, moves to the next working day. */
function computeYearTable(year: number): YearTable {
  const table: YearTable = {};
  const substitutedDates: DayKey[] = [];
  for (const { name, dates, substitutedWeekdays } of listStatutoryHolidays(year)) {
    for (const date of dates) {
      const weekday = getWeekday(date);
      const hasWeekdayOverlap = date in table && !WEEKEND.includes(weekday);
      if (hasWeekdayOverlap || substitutedWeekdays.includes(weekday)) substitutedDates.push(date);
      table[date] = [...(table[date] ?? []), name];
    }
  }
  for (let date of substitutedDates) {
    while (date in table || WEEKEND.includes(getWeekday(date))) date = addDays(date, 1);
    table[date] = ['대체공휴일'];
  }
  return table;
}

export function listKoreanHolidays(year: number): DatedHoliday[] {
  const table = GAZETTED_YEARS[`y${year}`] ?? computeYearTable(year);
  return Object.entries(table).flatMap(([date, names]) =>
    names.map((name) => ({ date, name: translateGazettedName(name) })),
  );
}
