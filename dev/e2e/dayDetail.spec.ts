import { expect, test } from './support/fixtures';

const UNSAVED_LINE = 'Haircut at 3 wi';

test.beforeEach(async ({ phone }) => {
  await phone.openTab('calendar');
  await phone.getButton('Wed, Jan 20').click();
  await phone.getLineInput().fill(UNSAVED_LINE);
});

test('Back asks about an unsaved line, and "Keep editing" keeps it', async ({ phone }) => {
  await phone.getButton('Back').click();

  await phone.getButton('Keep editing').click();

  await expect(phone.getLineInput()).toHaveValue(UNSAVED_LINE);
});

test('"Discard" leaves without saving the line', async ({ phone }) => {
  await phone.getButton('Back').click();

  await phone.getButton('Discard').click();

  await expect(phone.getButton('View Together')).toBeVisible();
  expect(await phone.listEntries()).toEqual([]);
});

test('Back asks nothing once the line is saved', async ({ phone }) => {
  await phone.submitLine('Haircut at 3');

  await phone.getButton('Back').click();

  await expect(phone.getButton(/^Wed, Jan 20/)).toHaveText('20Haircut');
});

test('Back asks nothing once the line is saved through Entry Edit', async ({ phone }) => {
  await phone.getButton(/Edit details$/).click();
  await phone.getButton('Save').click();
  await expect(phone.page).toHaveURL(/\/day\//);

  await phone.getButton('Back').click();

  await expect(phone.getButton(/^Wed, Jan 20/)).toContainText('Haircut');
});

test('an unsaved line survives an alarm that opens another day', async ({ phone }) => {
  await phone.addEntries([{ text: 'Dentist', startMin: 900, alarmOffsetMin: 0 }]);
  await phone.listAlarms();
  await phone.setTime('2027-01-11T14:59:59+09:00');
  await phone.page.getByRole('alert', { name: 'Notification' }).getByText('Dentist').click();
  await phone.page.getByRole('heading', { name: 'January 11' }).waitFor();

  await phone.getButton('Back').click();

  await expect(phone.getLineInput()).toHaveValue(UNSAVED_LINE);
});
