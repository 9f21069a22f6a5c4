import fc from 'fast-check';
import { addDays } from '@/lib/domain/days';
import { exportZip, importZip, loadDiary, storeDiary } from '@/test/backupPhones';
import { startTestPhone, stopTestPhones } from '@/test/testPhone';

afterEach(stopTestPhones);

const id = fc.uuid();
// Wider than any form allows, because a backup must accept whatever reached a table.
const date = fc
  .integer({ min: -60_000, max: 70_000 })
  .map((offset) => addDays('2027-01-11', offset));
const instant = fc.integer({ min: -4e12, max: 8e12 });
const text = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: 'grapheme' }),
  fc.constantFrom(
    '',
    '  padded \r\n',
    '치과'.normalize('NFD'),
    '\uFEFF',
    'a\0b',
    '\uD83D',
    '가🎂'.repeat(20_000),
  ),
);
const minuteRange = fc
  .tuple(fc.nat(1439), fc.integer({ min: 1, max: 1440 }))
  .map(([startMin, length]) => ({ startMin, endMin: startMin + length }));

function mergeRecords(...records) {
  return fc.tuple(...records).map((parts) => Object.assign({}, ...parts));
}

function listUnique(record, field) {
  return fc.uniqueArray(record, { selector: (row) => row[field], maxLength: 6 });
}

const alarm = fc.record({ alarmOffsetMin: fc.constantFrom(null, 0, 10, 30, 60) });
const entry = mergeRecords(
  fc.record({
    id,
    date,
    text,
    done: fc.boolean(),
    doneAt: fc.option(instant),
    excludedFromShare: fc.boolean(),
    createdAt: instant,
    updatedAt: instant,
  }),
  fc.oneof(
    fc.constant({ startMin: null, endMin: null, alarmOffsetMin: null }),
    mergeRecords(minuteRange, alarm),
    mergeRecords(minuteRange, alarm, fc.constant({ endMin: null })),
  ),
);
const photo = fc
  .record({ id, date, takenAt: instant, caption: fc.option(text) })
  .map((fields) => ({ ...fields, fileName: `${fields.id}.jpg` }));
const generatedText = {
  text,
  source: fc.constantFrom('template', 'ai'),
  editedByUser: fc.boolean(),
  createdAt: instant,
};
const summary = fc.record({
  ...generatedText,
  date,
  usedEntryIds: fc.array(id),
  usedPhotoIds: fc.array(id),
});
const retrospective = mergeRecords(
  date.map((day) => ({ id: day, month: day.slice(0, 7) })),
  fc.record({
    ...generatedText,
    stats: fc.record(
      { entries: fc.nat(), done: fc.nat(), photos: fc.nat(), busiestWeekday: fc.option(fc.nat(6)) },
      { noNullPrototype: true },
    ),
  }),
);
const busyHours = mergeRecords(
  minuteRange,
  fc.record({
    weekdays: fc.uniqueArray(fc.nat(6), { minLength: 1 }),
    skippedDates: fc.array(date),
  }),
);

/** Any subset of the photos has a file. */
const photosWithFiles = listUnique(photo, 'id').chain((photos) => {
  const content = fc.uint8Array({ maxLength: 300 }).map((bytes) => Buffer.from(bytes));
  const contents = Object.fromEntries(photos.map(({ fileName }) => [fileName, content]));
  return fc.record(contents, { requiredKeys: [] }).map((files) => ({ photos, files }));
});

const diary = mergeRecords(
  photosWithFiles,
  fc.record({
    entries: listUnique(entry, 'id'),
    summaries: listUnique(summary, 'date'),
    memos: listUnique(fc.record({ date, text }), 'date'),
    retrospectives: listUnique(retrospective, 'month'),
    busyHours: fc.option(busyHours),
  }),
);

/** Reads every column with plain SQL, so that a row or column that the export omits is noticed. */
function dumpTables(phone) {
  const tables = [
    'entries',
    'photos',
    'day_summaries',
    'day_memos',
    'retrospectives',
    'busy_hours',
  ];
  return phone.services.context.database.read((session) =>
    Promise.all(tables.map((table) => session.values(`SELECT * FROM ${table} ORDER BY 1`))),
  );
}

it('restores any diary equal, over any other diary', async () => {
  await fc.assert(
    fc.asyncProperty(diary, diary, async (exportedDiary, replacedDiary) => {
      const source = await startTestPhone();
      const target = await startTestPhone();
      await storeDiary(source, exportedDiary);
      await storeDiary(target, replacedDiary);

      await importZip(target, await exportZip(source));

      expect(await dumpTables(target)).toEqual(await dumpTables(source));
      expect((await loadDiary(target)).files).toEqual(exportedDiary.files);
      await stopTestPhones();
    }),
    { seed: 20270111, numRuns: 50 },
  );
});
