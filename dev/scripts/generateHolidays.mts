/** `npm run holidays`: regenerates the bundled holiday file of each country. */
import { writeFileSync } from 'node:fs';
import {
  FIRST_HOLIDAY_YEAR,
  HOLIDAY_COUNTRIES,
  LAST_HOLIDAY_YEAR,
  type HolidayFile,
} from '@/lib/domain/holidays/countries';
import { KOREA_CREDIT, listKoreanHolidays } from './holidays/korea.mjs';
import type { DatedHoliday } from './holidays/names.mjs';
import { listWorldHolidays, WORLD_CREDIT } from './holidays/world.mjs';

const OUTPUT_DIRECTORY = new URL('../../mobile/src/lib/domain/holidays/data/', import.meta.url);
const YEARS = Array.from(
  { length: LAST_HOLIDAY_YEAR - FIRST_HOLIDAY_YEAR + 1 },
  (_, index) => FIRST_HOLIDAY_YEAR + index,
);

function groupByName(datedHolidays: DatedHoliday[]): HolidayFile['holidays'] {
  const groups = new Map<string, HolidayFile['holidays'][number]>();
  for (const { date, name } of datedHolidays) {
    const group = groups.get(name.en) ?? { ...name, dates: [] };
    if (!group.dates.includes(date)) group.dates.push(date);
    groups.set(name.en, group);
  }
  return [...groups.values()];
}

/** One holiday on each line, so that a diff shows which ones changed. */
function serializeFile({ credit, holidays }: HolidayFile): string {
  const lines = holidays.map((holiday) => JSON.stringify(holiday)).join(',\n');
  return `{"credit":${JSON.stringify(credit)},"holidays":[\n${lines}\n]}\n`;
}

for (const country of HOLIDAY_COUNTRIES) {
  const datedHolidays = YEARS.flatMap((year) =>
    country === 'KR' ? listKoreanHolidays(year) : listWorldHolidays(country, year),
  );
  const credit = country === 'KR' ? KOREA_CREDIT : WORLD_CREDIT;
  const json = serializeFile({ credit, holidays: groupByName(datedHolidays) });
  writeFileSync(new URL(`${country}.json`, OUTPUT_DIRECTORY), json);
  console.log(`${country}.json: ${datedHolidays.length} holidays`);
}
