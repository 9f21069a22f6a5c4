import fc from 'fast-check';
import { buildDayKey } from '@/lib/domain/days';
import { buildRecords } from '@/test/summaryPhones';
import { selectHighlights, selectPhotos } from './highlights';
import { computeMonthStats, listBusiestWeekdays } from './monthStats';

const toDate = (dayOfMonth) => buildDayKey(2027, 1, dayOfMonth);
const buildDone = (text, ...daysOfMonth) =>
  daysOfMonth.map((day) => ({ text, date: toDate(day), done: true }));
const listOccasions = (records) => selectHighlights(records).occasions.map((entry) => entry.text);

test('the busiest weekday counts undone entries too', () => {
  const records = buildRecords(
    [...buildDone('Run', 4), { date: toDate(5) }, { date: toDate(12) }],
    [toDate(1)],
  );
  expect(computeMonthStats(records)).toEqual({ entries: 3, done: 1, photos: 1, busiestWeekday: 2 });
});

test('a month with no entries has no busiest weekday', () => {
  expect(computeMonthStats(buildRecords([])).busiestWeekday).toBeNull();
});

test('tied weekdays are all the busiest', () => {
  expect(listBusiestWeekdays(buildRecords(buildDone('Run', 4, 8)).entries)).toEqual([1, 5]);
});

test('a title done three times is a routine, whatever its spacing', () => {
  const { routines, occasions } = selectHighlights(
    buildRecords([...buildDone('아침 달리기', 1, 2), ...buildDone('아침달리기', 3)]),
  );
  expect(routines).toMatchObject([{ firstEntry: { text: '아침 달리기' }, count: 3 }]);
  expect(occasions).toEqual([]);
});

test('an undone entry is never a highlight', () => {
  expect(selectHighlights(buildRecords([{}, {}, {}, { text: 'Gym' }]))).toEqual({
    routines: [],
    occasions: [],
  });
});

test('occasions prefer a day with photos, and are listed in date order', () => {
  const entries = [...'ABCDEF'].flatMap((text, index) => buildDone(text, index + 1));
  expect(listOccasions(buildRecords(entries, [toDate(6)]))).toEqual([...'ABCDF']);
});

test('one full day does not take every occasion', () => {
  const entries = [...[...'ABCDE'].flatMap((text) => buildDone(text, 1)), ...buildDone('Z', 2)];
  expect(listOccasions(buildRecords(entries, [toDate(1)]))).toContain('Z');
});

test('photos fill the limit in date order, from different days when there are enough days', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 1, max: 31 }), { size: 'medium' }),
      fc.integer({ min: 1, max: 6 }),
      (days, limit) => {
        const { photos } = buildRecords([], days.map(toDate).sort());
        const dates = selectPhotos(photos, limit).map((photo) => photo.date);
        expect(dates).toHaveLength(Math.min(limit, photos.length));
        expect(dates).toEqual(dates.toSorted());
        expect(new Set(dates).size === limit).toBe(new Set(days).size >= limit);
      },
    ),
    { seed: 5 },
  );
});
