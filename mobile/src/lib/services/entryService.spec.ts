import { buildDraft } from '@/test/builders';
import { startTestPhone, stopTestPhones } from '@/test/testPhone';

const JANUARY = { from: '2027-01-01', to: '2027-01-31' };

let phone;
let entries;

beforeEach(async () => {
  phone = await startTestPhone();
  entries = phone.services.entries;
});
afterEach(stopTestPhones);

test('an entry is still there after a restart', async () => {
  const entry = await phone.addEntry({
    text: `Robert'); DROP TABLE entries; -- 🎂`,
    startMin: 900,
  });

  await phone.restart();

  expect(await phone.services.entries.listEntries(JANUARY)).toEqual([entry]);
});

test('a day lists all-day entries first, then the others by start', async () => {
  await phone.addEntry({ text: 'Evening', startMin: 1140 });
  await phone.addEntry({ text: 'Midnight', startMin: 0 });
  await phone.addEntry({ text: 'All day' });

  const texts = (await entries.listEntries(JANUARY)).map((entry) => entry.text);

  expect(texts).toEqual(['All day', 'Midnight', 'Evening']);
});

test('text is stored composed, on one line, with single spaces', async () => {
  const entry = await phone.addEntry({ text: ` ${'치과'.normalize('NFD')} \n 예약 ` });

  expect(entry.text).toBe('치과 예약');
});

test.each([
  ['blank text', { text: '  ' }, 'textRequired'],
  ['501 characters', { text: '가'.repeat(501) }, 'textTooLong'],
  ['a date that does not exist', { date: '2027-02-30' }, 'invalidDate'],
  ['an end before the start', { startMin: 900, endMin: 840 }, 'endBeforeStart'],
  ['an end equal to the start', { startMin: 900, endMin: 900 }, 'endBeforeStart'],
])('%s is refused', async (_name, fields, message) => {
  await expect(phone.addEntry(fields)).rejects.toThrow(message);
});

test('ticking records when it was done', async () => {
  const { id } = await phone.addEntry();
  phone.platform.clock.advanceBy(5000);

  expect(await entries.setEntryDone(id, true)).toMatchObject({
    done: true,
    doneAt: phone.platform.clock.now(),
  });
});

test('unticking clears when it was done', async () => {
  const { id } = await phone.addEntry({ done: true });

  expect(await entries.setEntryDone(id, false)).toMatchObject({ done: false, doneAt: null });
});

test('editing a done entry keeps when it was created and done', async () => {
  const original = await phone.addEntry({ done: true });
  phone.platform.clock.advanceBy(5000);

  const { entry } = await entries.saveEntry({
    id: original.id,
    draft: { ...original, text: 'Clinic' },
  });

  expect(entry).toEqual({ ...original, text: 'Clinic', updatedAt: original.updatedAt + 5000 });
});

test('restoring a deleted entry brings back every field', async () => {
  const entry = await phone.addEntry({ startMin: 900, done: true, excludedFromShare: true });

  await entries.restoreEntries(await entries.deleteEntries([entry.id]));

  expect(await entries.findEntry(entry.id)).toEqual(entry);
});

test('copies keep the times and the sharing choice, and are not done', async () => {
  const draft = buildDraft({ startMin: 1320, endMin: 1800, done: true, excludedFromShare: true });

  const { copies } = await entries.saveEntry({ draft, copyDates: ['2027-01-11', '2027-01-13'] });

  expect(copies).toMatchObject([{ ...draft, date: '2027-01-13', done: false }]);
});

test('when a copy cannot be written, the edit is not saved either', async () => {
  const entry = await phone.addEntry();
  phone.platform.databaseFile.beforeStatement = (sql) => {
    if (sql.startsWith('insert')) throw new Error('database or disk is full');
  };

  const saving = entries.saveEntry({
    id: entry.id,
    draft: { ...entry, text: 'Edited' },
    copyDates: ['2027-01-13'],
  });

  await expect(saving).rejects.toThrow('disk is full');
  expect(await entries.listEntries(JANUARY)).toEqual([entry]);
});
