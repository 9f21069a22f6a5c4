import fc from 'fast-check';
import { insertEntries } from '@/lib/db/entryStore';
import { insertPhotos } from '@/lib/db/photoStore';
import { insertSummaries } from '@/lib/db/summaryStore';
import { addDays, listDays } from '@/lib/domain/days';
import { buildEntry } from '@/test/builders';
import { startTestPhone, stopTestPhones } from '@/test/testPhone';

const TODAY = '2027-01-11';

let phone;
let records;

const writeRows = (task) => phone.services.context.database.write([], task);
const addMemo = (date, text = 'Memo') => phone.services.diary.memos.saveMemo(date, text);
const addEntry = (date, text = 'Entry') => phone.addEntry({ date, text });
const addEntries = (drafts) =>
  writeRows((session) => insertEntries(session, drafts.map(buildEntry)));

function addPhoto(date, caption = null, fileName = 'photo.jpg') {
  const photo = { id: phone.platform.random.generateId(), date, fileName, takenAt: 0, caption };
  return writeRows((session) => insertPhotos(session, [photo]));
}

function addSummary(date, text = 'Summary') {
  const sources = { usedEntryIds: [], usedPhotoIds: [] };
  const summary = { date, text, source: 'template', editedByUser: true, createdAt: 0, ...sources };
  return writeRows((session) => insertSummaries(session, [summary]));
}

async function readAllPages(readPage, firstCursor) {
  const pages = [await readPage(firstCursor)];
  while (pages.at(-1).nextCursor) pages.push(await readPage(pages.at(-1).nextCursor));
  return pages;
}

async function searchTexts(query) {
  return (await records.searchDiary(query)).hits.map((hit) => hit.text);
}

beforeEach(async () => {
  phone = await startTestPhone();
  ({ records } = phone.services.diary);
});
afterEach(stopTestPhones);

describe('the list of days', () => {
  it('has each day with any kind of record once, newest first', async () => {
    await addMemo('2020-05-01');
    await addPhoto('2026-12-31');
    await addSummary('2024-02-29');
    await addEntry(TODAY);
    await addPhoto(TODAY);

    expect(await records.listDayPage(TODAY)).toEqual({
      days: [TODAY, '2026-12-31', '2024-02-29', '2020-05-01'],
      nextCursor: null,
    });
  });

  it('leaves out days to come', async () => {
    await addEntry('2027-01-12');

    expect((await records.listDayPage(TODAY)).days).toEqual([]);
  });

  it.each([28, 29, 100])('pages through %i days with no gap or repeat', async (dayCount) => {
    const dates = listDays('2026-01-01', dayCount);
    await addEntries([...dates, ...dates].map((date) => ({ date })));

    const pages = await readAllPages(records.listDayPage, TODAY);

    expect(pages.flatMap((page) => page.days)).toEqual(dates.toReversed());
  });

  it('previews each day from its own records', async () => {
    await addEntries([{ text: 'Run', done: true }, { text: 'Bank' }, { date: '2027-01-10' }]);
    await addPhoto(TODAY);

    expect(await records.listDayPreviews({ from: '2027-01-10', to: TODAY })).toMatchObject([
      { date: '2027-01-10', entryCount: 1, doneCount: 0, coverPhoto: null },
      { date: TODAY, text: 'Run', entryCount: 2, doneCount: 1, photoCount: 1 },
    ]);
  });
});

describe('search', () => {
  const JEJU_MEMO = '친구랑제주도여행을 계획했다';

  it.each([
    ['제주', 'NFC'],
    ['행', 'NFC'],
    ['제주', 'NFD'],
    ['행', 'NFD'],
  ])('finds a memo that reads 친구랑제주도여행을 계획했다 by %s in %s', async (query, form) => {
    await addMemo(TODAY, JEJU_MEMO);

    expect(await searchTexts(query.normalize(form))).toEqual([JEJU_MEMO]);
  });

  it('finds a memo in decomposed Hangul', async () => {
    await addMemo(TODAY, JEJU_MEMO.normalize('NFD'));

    expect(await searchTexts('제주')).toHaveLength(1);
  });

  it.each([
    ['CAFÉ', ['Café Onion']],
    ['100%', ['100% rye']],
    ['_', ['rename_files']],
    ["'", ["Jun's party", 'Mum’s birthday']],
    [' onion ', ['Café Onion']],
    ['  ', []],
  ])('reads %j as plain text, in any letter case', async (query, expected) => {
    const texts = ['Café Onion', '100% rye', '1000 steps', 'rename_files'];
    for (const text of [...texts, "Jun's party", 'Mum’s birthday']) await addEntry(TODAY, text);

    expect(await searchTexts(query)).toEqual(expected);
  });

  it('finds a phrase across a line break', async () => {
    await addMemo(TODAY, 'team\n\nmeeting');

    expect(await searchTexts('team meeting')).toHaveLength(1);
  });

  it('covers entries, summaries, memos and captions, newest day first', async () => {
    await addPhoto('2026-03-01', 'tea house');
    await addMemo('2026-07-18', 'green tea');
    await addSummary('2026-07-18', 'Tea with Mina');
    await addEntry('2027-02-01', 'Buy tea');

    const { hits } = await records.searchDiary('tea');

    expect(hits.map((hit) => hit.kind)).toEqual(['entry', 'summary', 'memo', 'caption']);
  });

  it('gives a summary the first photo of its own day', async () => {
    await addPhoto('2026-07-17', null, 'other-day.jpg');
    await addPhoto('2026-07-18', null, 'first.jpg');
    await addPhoto('2026-07-18', null, 'second.jpg');
    await addSummary('2026-07-18', 'tea');
    await addSummary('2026-07-19', 'tea');

    const { hits } = await records.searchDiary('tea');

    expect(hits.map((hit) => hit.fileName)).toEqual([null, 'first.jpg']);
  });

  it('no longer finds words that were edited out', async () => {
    await addMemo(TODAY, 'tea');
    await addMemo(TODAY, 'coffee');

    expect(await searchTexts('tea')).toEqual([]);
  });

  it('counts and pages exactly the records that contain the text', async () => {
    const rowArbitrary = fc.record({
      isCaption: fc.boolean(),
      dayOffset: fc.nat(),
      text: fc.constantFrom('green tea', 'team', 'coffee'),
    });
    const rowsArbitrary = fc.array(rowArbitrary, { maxLength: 200, size: 'max' });

    async function expectExactResults(undatedRows, dayCount) {
      await phone.services.context.database.recreate();
      const rows = undatedRows.map((row) => ({
        ...row,
        date: addDays(TODAY, row.dayOffset % dayCount),
      }));
      await addEntries(rows.filter((row) => !row.isCaption));
      for (const row of rows.filter((row) => row.isCaption)) await addPhoto(row.date, row.text);
      const expectedDates = rows.filter((row) => row.text.includes('tea')).map((row) => row.date);

      const pages = await readAllPages((cursor) => records.searchDiary('tea', cursor));

      const hitDates = pages.flatMap((page) => page.hits).map((hit) => hit.date);
      expect(hitDates).toEqual(expectedDates.sort().reverse());
      expect(pages[0].remainingCount).toBe(expectedDates.length);
    }

    await fc.assert(
      fc.asyncProperty(rowsArbitrary, fc.constantFrom(1, 3, 20, 400), expectExactResults),
      { seed: 9, numRuns: 30 },
    );
  });
});

describe('memories', () => {
  it.each([
    ['an entry', addEntry],
    ['a photo', addPhoto],
    ['a summary', addSummary],
  ])('bring back a day with %s', async (_, addRecord) => {
    await addRecord('2026-01-11');
    await addRecord('2026-12-11');

    expect(await records.listMemories(TODAY)).toMatchObject([
      { kind: 'yearAgo', preview: { date: '2026-01-11' } },
      { kind: 'monthAgo', preview: { date: '2026-12-11' } },
    ]);
  });

  it('skip a day with only a memo', async () => {
    await addMemo('2026-01-11');

    expect(await records.listMemories(TODAY)).toEqual([]);
  });

  it('skip the days beside the target date', async () => {
    await addEntries([{ date: '2026-01-10' }, { date: '2026-12-12' }]);

    expect(await records.listMemories(TODAY)).toEqual([]);
  });
});
