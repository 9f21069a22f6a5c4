import { PROVIDER_RESPONSES } from '@/test/providerResponses';
import { expect, test } from './support/fixtures';
import { addPhotos } from './support/photos';
import { findSavedSummary, interceptProviders, storeAiKey } from './support/summaries';

const DENTIST = { text: 'Dentist', startMin: 540, done: true };

const getSummaryInput = (phone) => phone.page.getByRole('textbox', { name: 'Summary text' });

async function typeSummary(phone, text) {
  await phone.addEntries([DENTIST]);
  await phone.getButton('Close the day').click();
  await phone.getButton('Edit').click();
  await getSummaryInput(phone).fill(text);
}

async function reopenEditedSummary(phone) {
  await typeSummary(phone, 'My own words');
  await phone.getButton('Save').click();
  await phone.getButton('Day summary: My own words').click();
}

test('acceptance check 5: Summary without a key', async ({ phone }) => {
  await phone.addEntries([DENTIST, { text: 'Gym' }]);
  await addPhotos(phone, 1);

  await phone.getButton('Close the day').click();

  await expect(phone.page.getByText('Did: 9:00 Dentist. Kept 1 photo.')).toBeVisible();
  await expect(phone.page.getByRole('list', { name: 'Items used' })).toHaveText('9:00Dentist');
  await phone.getButton('Save').click();
  await expect(phone.getButton('Day summary: Did: 9:00 Dentist. Kept 1 photo.')).toBeVisible();
  expect(await findSavedSummary(phone)).toMatchObject({ source: 'template', editedByUser: false });
});

test('acceptance check 6: Empty day summary', async ({ phone }) => {
  const requests = await interceptProviders(phone, PROVIDER_RESPONSES.claude.buildAnswer('Hi.'));
  await storeAiKey(phone, 'claude');

  await phone.getButton('Close the day').click();

  await expect(phone.page.getByText('A quiet day with no records.')).toBeVisible();
  await phone.getButton('Regenerate').click();
  await expect(phone.page.getByRole('status')).toHaveText('This already matches your records.');
  expect(requests).toEqual([]);
});

test('the card appears at the summary hour, with the counts of the day', async ({
  launchPhone,
}) => {
  const phone = await launchPhone({ settings: { summaryHour: 19 } });
  await phone.addEntries([DENTIST]);
  await expect(phone.getButton('Close the day')).toBeVisible();
  await expect(phone.getButton('Write today’s summary')).toBeHidden();

  await phone.setTime('2027-01-11T19:00:00+09:00');

  await expect(phone.getButton('Write today’s summary')).toBeVisible();
  await expect(phone.page.getByText('1 thing done.')).toBeVisible();
});

test('it is 00:20 and yesterday was not closed: Today offers to close yesterday', async ({
  phone,
}) => {
  await phone.addEntries([DENTIST]);
  await phone.setTime('2027-01-12T00:20:00+09:00');

  await phone.getButton('Write yesterday’s summary').click();
  await phone.getButton('Save').click();

  await expect(phone.page.getByRole('heading', { name: 'January 12' })).toBeVisible();
  await expect(phone.getButton('Write yesterday’s summary')).toBeHidden();
  expect(await findSavedSummary(phone, '2027-01-11')).toMatchObject({ text: 'Did: 9:00 Dentist.' });
});

test('a past day is closed from Day Detail', async ({ phone }) => {
  await phone.addEntries([{ ...DENTIST, date: '2026-03-02' }]);
  await phone.openApp('/day/2026-03-02');

  await phone.getButton('Close the day').click();
  await phone.getButton('Save').click();

  await expect(phone.getButton('Day summary: Did: 9:00 Dentist.')).toBeVisible();
});

test('a future day cannot be closed', async ({ phone }) => {
  await phone.openApp('/summary/2027-01-12');
  await expect(phone.page.getByText('This day hasn’t come yet')).toBeVisible();
  await expect(phone.getButton('Save')).toBeHidden();
});

test('Regenerate is pressed on a summary edited by hand: asks before replacing it', async ({
  phone,
}) => {
  await reopenEditedSummary(phone);

  await phone.getButton('Regenerate').click();
  await expect(phone.page.getByText('Replace your own words?')).toBeVisible();
  await phone.getButton('Keep mine').click();

  await expect(phone.page.getByText('Saved, edited by you')).toBeVisible();
  expect(await findSavedSummary(phone)).toMatchObject({ text: 'My own words', editedByUser: true });
});

test('a confirmed Regenerate replaces the edit once the draft is saved', async ({ phone }) => {
  await reopenEditedSummary(phone);

  await phone.getButton('Regenerate').click();
  await phone.getButton('Replace').click();
  await phone.getButton('Save').click();

  await expect(phone.getButton('Day summary: Did: 9:00 Dentist.')).toBeVisible();
  expect(await findSavedSummary(phone)).toMatchObject({ editedByUser: false });
});

for (const buttonName of ['Back', 'Cancel']) {
  test(`${buttonName} asks before typed text is lost`, async ({ phone }) => {
    await typeSummary(phone, 'Half a thought');

    await phone.getButton(buttonName).click();
    await phone.getButton('Keep editing').click();

    await expect(getSummaryInput(phone)).toHaveValue('Half a thought');
  });
}

test('a blank text is refused with a message', async ({ phone }) => {
  await typeSummary(phone, '  ');
  await phone.getButton('Save').click();
  await expect(phone.page.getByRole('alert')).toContainText('Write something');
  expect(await findSavedSummary(phone)).toBeNull();
});

test('a failed save keeps the typed text, with a message', async ({ phone }) => {
  await typeSummary(phone, 'My own words');
  await phone.runSql(
    "CREATE TRIGGER fail_write BEFORE INSERT ON day_summaries BEGIN SELECT RAISE(ABORT, 'disk full'); END",
  );

  await phone.getButton('Save').click();

  await expect(phone.page.getByRole('alert')).toContainText('couldn’t be saved');
  await expect(getSummaryInput(phone)).toHaveValue('My own words');
});

test('unticking an entry takes it out of the saved summary', async ({ phone }) => {
  await phone.addEntries([DENTIST, { text: 'Gym', done: true }]);
  await phone.getButton('Close the day').click();
  await phone.getButton('Save').click();

  await phone.page.getByRole('checkbox', { name: 'Dentist' }).click();

  await expect(phone.getButton('Day summary: Did: Gym.')).toBeVisible();
});

test('deleting the summary reopens the day', async ({ phone }) => {
  await reopenEditedSummary(phone);

  await phone.getButton('Delete summary').click();
  await phone.getButton('Delete').click();

  await expect(phone.getButton('Close the day')).toBeVisible();
  expect(await findSavedSummary(phone)).toBeNull();
});
