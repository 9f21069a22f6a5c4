import { MAX_MEMO_LENGTH } from '@/lib/domain/diary/limits';
import { startTestPhone, stopTestPhones } from '@/test/testPhone';

const DATE = '2027-01-11';

let phone;

const saveMemo = (text) => phone.services.diary.memos.saveMemo(DATE, text);
const getMemoText = () => phone.services.diary.memos.getMemoText(DATE);

beforeEach(async () => {
  phone = await startTestPhone();
  await saveMemo('First draft');
});
afterEach(stopTestPhones);

it('keeps the latest text exactly as typed, across a restart', async () => {
  await saveMemo('  two\nlines 🎂 ');
  await phone.restart();

  expect(await getMemoText()).toBe('  two\nlines 🎂 ');
});

it('deletes a memo that becomes blank', async () => {
  await saveMemo(' \n');

  expect(await phone.services.entries.isDiaryEmpty()).toBe(true);
});

it('refuses a text over the limit and keeps the stored one', async () => {
  await expect(saveMemo('a'.repeat(MAX_MEMO_LENGTH + 1))).rejects.toThrow('maximum is 20000');

  expect(await getMemoText()).toBe('First draft');
});
