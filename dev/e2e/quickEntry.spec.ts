import { expect, test } from './support/fixtures';

test('acceptance check 1: One-line entry with alarm', async ({ phone }) => {
  await phone.submitLine('내일 3시 병원');
  await expect(phone.page.getByRole('status')).toContainText('Saved to Tue 15:00');

  await phone.openApp();
  await phone.openTab('calendar');
  await phone.getButton(/^Tue, Jan 12/).click();

  await expect(phone.getButton('15:00, 병원, alarm set')).toBeVisible();
  expect(await phone.listAlarms()).toMatchObject([
    { title: '병원', fireAt: Date.parse('2027-01-12T15:00+09:00') },
  ]);
});

test('acceptance check 2: Time range parsing', async ({ phone }) => {
  await phone.submitLine('2~4시 회의');

  await expect(phone.page.getByRole('listitem')).toHaveText('14:00–16:00회의');
  expect(await phone.listEntries()).toMatchObject([
    { date: '2027-01-11', startMin: 840, endMin: 960 },
  ]);
});

test('acceptance check 3: Line with no time', async ({ phone }) => {
  await phone.submitLine('장보기');

  await expect(phone.getButton('All day, 장보기')).toBeVisible();
  expect(await phone.listAlarms()).toEqual([]);
});

test('the chip shows how the line reads', async ({ phone }) => {
  await phone.getLineInput().fill('Dentist tomorrow 3pm');

  await expect(phone.page.getByText('Tue 15:00 · alarm 15:00')).toBeVisible();
  await expect(phone.getButton('am?')).toBeHidden();
});

test('the chip says that a time in the past has no alarm', async ({ phone }) => {
  await phone.getLineInput().fill('Run 9am');

  await expect(phone.page.getByText('Today 9:00 · no alarm')).toBeVisible();
});

test('one tap flips a guessed pm, and the flip holds while the title is typed', async ({
  phone,
}) => {
  await phone.getLineInput().fill('내일 6시');
  await phone.getButton('am?').click();

  await phone.submitLine('내일 6시 수영');

  expect(await phone.listEntries()).toMatchObject([{ text: '수영', startMin: 360 }]);
});

test('the flip lapses when the line names another time', async ({ phone }) => {
  await phone.getLineInput().fill('내일 6시 수영');
  await phone.getButton('am?').click();

  await phone.getLineInput().fill('내일 9시 수영');

  await expect(phone.page.getByText('Tue 9:00 · alarm 9:00')).toBeVisible();
});

test('an example goes onto the line without being saved', async ({ phone }) => {
  await phone.getButton(/^Lunch Friday 12:30/).click();

  await expect(phone.getLineInput()).toHaveValue('Lunch Friday 12:30');
  expect(await phone.listEntries()).toEqual([]);
});

test('the arrow button saves the line', async ({ phone }) => {
  await phone.getLineInput().fill('Buy milk');

  await phone.getButton('Save line').click();

  await expect(phone.getButton('All day, Buy milk')).toBeVisible();
});

test('Undo takes back a line saved to another day, with its alarm', async ({ phone }) => {
  await phone.submitLine('내일 3시 병원');

  await phone.getButton('Undo').click();

  await expect.poll(() => phone.listEntries()).toEqual([]);
  expect(await phone.listAlarms()).toEqual([]);
});

test('Enter pressed twice, fast, gives one entry and one alarm', async ({ phone }) => {
  await phone.getLineInput().fill('내일 3시 회의');

  // Both events in one task, so the second arrives before the field is cleared.
  await phone.getLineInput().evaluate((input) => {
    input.dispatchEvent(new KeyboardEvent('keydown', { key: 'Enter', bubbles: true }));
    input.dispatchEvent(new KeyboardEvent('keydown', { key: 'Enter', bubbles: true }));
  });

  expect(await phone.listEntries()).toHaveLength(1);
  expect(await phone.listAlarms()).toHaveLength(1);
});

test('Enter while the last syllable is still being composed saves it once and keeps the focus', async ({
  phone,
}) => {
  const { page } = phone;
  const inputMethod = await page.context().newCDPSession(page);
  await phone.getLineInput().fill('내일 3시 회');
  await inputMethod.send('Input.imeSetComposition', {
    text: '의',
    selectionStart: 1,
    selectionEnd: 1,
  });

  // A Korean input method sends Enter, commits the syllable, and then sends Enter again.
  await inputMethod.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await inputMethod.send('Input.insertText', { text: '의' });
  await page.keyboard.press('Enter');

  await expect(phone.getLineInput()).toHaveValue('');
  expect(await phone.listEntries()).toMatchObject([{ text: '회의' }]);
  await expect(phone.getLineInput()).toBeFocused();
});

test('when the database write fails, the typed line stays in the field with a message', async ({
  phone,
}) => {
  await phone.runSql(
    "CREATE TRIGGER fail BEFORE INSERT ON entries BEGIN SELECT RAISE(FAIL, 'full'); END",
  );
  await phone.getLineInput().fill('내일 3시 병원');

  await phone.getLineInput().press('Enter');

  await expect(phone.page.getByRole('alert')).toContainText('That line wasn’t saved');
  await expect(phone.getLineInput()).toHaveValue('내일 3시 병원');
});

test('a line past 500 characters is kept in the field, with a message', async ({ phone }) => {
  const line = '가'.repeat(501);
  await phone.getLineInput().fill(line);

  await phone.getLineInput().press('Enter');

  await expect(phone.page.getByRole('alert')).toContainText(
    'up to 500 characters, and this one has 501',
  );
  await expect(phone.getLineInput()).toHaveValue(line);
  expect(await phone.listEntries()).toEqual([]);
});

test('a blank line saves nothing', async ({ phone }) => {
  await phone.getLineInput().fill('   ');

  await phone.getLineInput().press('Enter');

  expect(await phone.listEntries()).toEqual([]);
});

test('the app stays open over midnight: Today shows the new day, and 내일 counts from it', async ({
  phone,
}) => {
  await phone.setTime('2027-01-11T23:59:58+09:00');

  await expect(phone.page.getByRole('heading', { name: 'January 12' })).toBeVisible();
  await phone.submitLine('내일 장보기');

  expect(await phone.listEntries()).toMatchObject([{ date: '2027-01-13' }]);
});

for (const [name, timeZone, now] of [
  ['00:30 in Seoul', 'Asia/Seoul', '2027-01-11T00:30+09:00'],
  ['23:30 in Los Angeles', 'America/Los_Angeles', '2027-01-11T23:30-08:00'],
]) {
  test(`at ${name} a line with no date lands on the local day`, async ({ launchPhone }) => {
    const phone = await launchPhone({ timeZone, now });

    await phone.submitLine('장보기');

    expect(await phone.listEntries()).toMatchObject([{ date: '2027-01-11' }]);
  });
}

test('the compose link focuses the line', async ({ phone }) => {
  await phone.openApp('/?compose=1');

  await expect(phone.getLineInput()).toBeFocused();
});
