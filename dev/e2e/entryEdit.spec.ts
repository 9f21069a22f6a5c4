import { expect, test } from './support/fixtures';

async function openEditor(phone, fields = {}) {
  await phone.addEntries([{ text: 'Dentist', startMin: 840, ...fields }]);
  await phone.getButton(/Dentist,/).click();
}

async function pickValue(phone, rowName, value) {
  await phone.getButton(rowName).click();
  await phone.page.locator('.picker-input').fill(value);
  await phone.getButton('Done').click();
}

async function saveEntry(phone) {
  await phone.getButton('Save').click();
  await expect(phone.page.getByRole('dialog')).toBeHidden();
}

test('every field is saved', async ({ phone }) => {
  const { page } = phone;
  await openEditor(phone);

  await page.getByRole('textbox', { name: 'Entry text' }).fill('Clinic');
  await pickValue(phone, /^Date/, '2027-01-13');
  await pickValue(phone, /^Start/, '17:00');
  await pickValue(phone, /^End/, '18:30');
  await page.getByRole('radio', { name: '30 min' }).click();
  await page.getByRole('checkbox', { name: 'Done', exact: true }).click();
  await page.getByRole('switch', { name: 'Keep out of shared rooms' }).click();
  await saveEntry(phone);

  expect(await phone.listEntries()).toMatchObject([
    {
      text: 'Clinic',
      date: '2027-01-13',
      startMin: 1020,
      endMin: 1110,
      alarmOffsetMin: 30,
      done: true,
      excludedFromShare: true,
    },
  ]);
});

test('moving the start reschedules the alarm', async ({ phone }) => {
  await openEditor(phone);

  await pickValue(phone, /^Start/, '17:00');
  await saveEntry(phone);

  expect(await phone.listAlarms()).toMatchObject([
    { fireAt: Date.parse('2027-01-11T17:00+09:00') },
  ]);
});

test('a start after the end is refused with "End must be after start"', async ({ phone }) => {
  await openEditor(phone, { endMin: 960 });

  await pickValue(phone, /^Start/, '17:00');
  await expect(phone.page.getByRole('alert')).toHaveText('End must be after start');
  await phone.getButton('Save').click();

  expect(await phone.listEntries()).toMatchObject([{ startMin: 840 }]);
});

test('"Ends next day" makes an earlier end valid', async ({ phone }) => {
  await openEditor(phone);
  await pickValue(phone, /^End/, '02:00');

  await phone.page.getByRole('switch', { name: 'Ends next day' }).click();
  await expect(phone.page.getByRole('alert')).toBeHidden();
  await saveEntry(phone);

  expect(await phone.listEntries()).toMatchObject([{ endMin: 1560 }]);
});

test('the end can be cleared', async ({ phone }) => {
  await openEditor(phone, { endMin: 960 });

  await phone.getButton('Clear end time').click();
  await saveEntry(phone);

  expect(await phone.listEntries()).toMatchObject([{ endMin: null }]);
});

test('"All day" removes the time and the alarm', async ({ phone }) => {
  await openEditor(phone);

  await phone.page.getByRole('switch', { name: 'All day' }).click();
  await saveEntry(phone);

  await expect(phone.getButton('All day, Dentist')).toBeVisible();
  expect(await phone.listAlarms()).toEqual([]);
});

test('an entry that runs 22:00–24:00 can be edited and saved', async ({ phone }) => {
  await openEditor(phone, { startMin: 1320, endMin: 1440 });

  await phone.page.getByRole('textbox', { name: 'Entry text' }).fill('Film');
  await saveEntry(phone);

  await expect(phone.getButton('22:00–24:00, Film, alarm set')).toBeVisible();
});

test('a deleted entry comes back whole with Undo', async ({ phone }) => {
  await openEditor(phone, { excludedFromShare: true });
  const entriesBefore = await phone.listEntries();

  await phone.getButton('Delete').click();
  await expect(phone.page.getByRole('status')).toContainText('Entry deleted');
  expect(await phone.listEntries()).toEqual([]);
  await phone.getButton('Undo').click();

  await expect.poll(() => phone.listEntries()).toEqual(entriesBefore);
});

test('an entry is copied to chosen days and to every later Monday', async ({ phone }) => {
  await openEditor(phone);

  await phone.getButton('Copy to other days').click();
  await phone.page.getByRole('checkbox', { name: 'Wed, Jan 13, 2027' }).click();
  await phone.getButton('Every Monday').click();
  await phone.getButton('Choose 3 days').click();
  await saveEntry(phone);

  const dates = (await phone.listEntries()).map((entry) => entry.date);
  expect(dates).toEqual(['2027-01-11', '2027-01-13', '2027-01-18', '2027-01-25']);
});

test('closing with changes asks first, and "Keep editing" keeps them', async ({ phone }) => {
  const textInput = phone.page.getByRole('textbox', { name: 'Entry text' });
  await openEditor(phone);
  await textInput.fill('Clinic');

  await phone.getButton('Close').click();
  await phone.getButton('Keep editing').click();

  await expect(textInput).toHaveValue('Clinic');
});

test('"Discard" closes the form and saves nothing', async ({ phone }) => {
  await openEditor(phone);
  await phone.page.getByRole('textbox', { name: 'Entry text' }).fill('Clinic');

  await phone.getButton('Close').click();
  await phone.getButton('Discard').click();

  await expect(phone.page.getByRole('dialog')).toBeHidden();
  expect(await phone.listEntries()).toMatchObject([{ text: 'Dentist' }]);
});

test('a save that fails keeps the form open, with a message', async ({ phone }) => {
  await openEditor(phone);
  await phone.runSql(
    "CREATE TRIGGER fail BEFORE UPDATE ON entries BEGIN SELECT RAISE(FAIL, 'full'); END",
  );

  await phone.getButton('Save').click();

  await expect(phone.page.getByRole('dialog').getByRole('alert')).toContainText('Nothing was lost');
});

test('the chip opens the line in Entry Edit, and saving there clears the line', async ({
  phone,
}) => {
  await phone.getLineInput().fill('50% off (sale) 3pm');

  await phone.getButton(/Edit details$/).click();
  await saveEntry(phone);

  await expect(phone.getLineInput()).toHaveValue('');
  expect(await phone.listEntries()).toMatchObject([{ text: '50% off (sale)', startMin: 900 }]);
});

test('closing Entry Edit unsaved keeps the typed line', async ({ phone }) => {
  await phone.getLineInput().fill('Dentist 3pm');

  await phone.getButton(/Edit details$/).click();
  await phone.getButton('Close').click();

  await expect(phone.getLineInput()).toHaveValue('Dentist 3pm');
});
