import { expect, test } from './support/fixtures';

const DATE = '2027-01-09';

const getMemoField = (phone) => phone.page.getByRole('textbox', { name: 'Memo' });

function readStoredMemo({ page }) {
  return page.evaluate((date) => window.galpi.services.diary.memos.getMemoText(date), DATE);
}

/** Types with the page's timers suspended, so that only a flush can save the last characters. */
async function typeWithoutTimers(phone, text) {
  await getMemoField(phone).focus();
  const originalSetTimeout = await phone.page.evaluateHandle(() => window.setTimeout);
  await phone.page.evaluate(() => (window.setTimeout = () => 0));
  await phone.page.keyboard.type(text);
  await originalSetTimeout.evaluate((original) => (window.setTimeout = original));
  expect(await readStoredMemo(phone)).toBe(text[0]);
}

async function typeWhileWritesFail(phone, text) {
  await phone.runSql(
    "CREATE TRIGGER fail BEFORE INSERT ON day_memos BEGIN SELECT RAISE(FAIL, 'full'); END",
  );
  await getMemoField(phone).fill(text);
  await getMemoField(phone).blur();
  await expect(phone.page.getByRole('alert')).toContainText('Your words are still here');
}

test.beforeEach(({ phone }) => phone.openApp(`/day/${DATE}`));

test('the memo saves as it is typed', async ({ phone }) => {
  await getMemoField(phone).pressSequentially('First snow\n첫눈');
  await expect.poll(() => readStoredMemo(phone)).toBe('First snow\n첫눈');

  await phone.openApp(`/day/${DATE}`);

  await expect(getMemoField(phone)).toHaveValue('First snow\n첫눈');
});

test('a memo is being typed and the app goes to the background: it is kept', async ({ phone }) => {
  await typeWithoutTimers(phone, 'Half a thought');

  await phone.page.evaluate(() => {
    Object.defineProperty(document, 'hidden', { value: true });
    document.dispatchEvent(new Event('visibilitychange'));
  });

  await expect.poll(() => readStoredMemo(phone)).toBe('Half a thought');
});

test('leaving the day saves the last characters', async ({ phone }) => {
  await typeWithoutTimers(phone, 'Half a thought');

  // Like Android's back button, a dispatched click does not blur the field.
  await phone.getButton('Back').dispatchEvent('click');

  await expect.poll(() => readStoredMemo(phone)).toBe('Half a thought');
});

test('a failed save keeps the text until a retry stores it', async ({ phone }) => {
  await typeWhileWritesFail(phone, 'Do not lose this');
  await phone.runSql('DROP TRIGGER fail');

  await phone.getButton('Try again').click();

  await expect(phone.page.getByText('Saved', { exact: true })).toBeVisible();
  expect(await readStoredMemo(phone)).toBe('Do not lose this');
});

test('leaving after a failed save asks first', async ({ phone }) => {
  await typeWhileWritesFail(phone, 'Do not lose this');

  await phone.getButton('Back').click();
  await phone.getButton('Keep editing').click();

  await expect(getMemoField(phone)).toHaveValue('Do not lose this');
});

test('text beyond the limit is refused with a message', async ({ phone }) => {
  await getMemoField(phone).fill('word '.repeat(4001));

  await expect(phone.page.getByRole('alert')).toContainText('limit of 20,000 characters');
  await expect.poll(() => readStoredMemo(phone)).toHaveLength(20_000);
});
