import { expect, test } from './support/fixtures';

test('an alarm rings in the page, and tapping it opens its day', async ({ phone }) => {
  await phone.addEntries([
    { text: 'Night train', date: '2027-01-13', startMin: 10, alarmOffsetMin: 30 },
  ]);
  expect(await phone.listAlarms()).toHaveLength(1);

  await phone.setTime('2027-01-12T23:39:59+09:00');
  await phone.page.getByRole('alert', { name: 'Notification' }).getByText('Night train').click();

  await expect(phone.page.getByRole('heading', { name: 'January 13' })).toBeVisible();
});

test('ticking an entry removes its alarm', async ({ phone }) => {
  const checkbox = phone.page.getByRole('checkbox', { name: 'Done: Dentist' });
  await phone.submitLine('Dentist 3pm');

  await checkbox.click();

  await expect(checkbox).toBeChecked();
  expect(await phone.listAlarms()).toEqual([]);
});

test('with permission denied, the entry is saved and a banner says that alarms are off', async ({
  launchPhone,
}) => {
  const phone = await launchPhone({ system: { alarmPermission: 'denied' } });

  await phone.submitLine('Dentist 3pm');

  await expect(phone.page.getByRole('alert')).toContainText('Notifications are off');
  expect(await phone.listEntries()).toHaveLength(1);
});

test('permission is denied, then granted in the system settings: the banner goes and alarms are scheduled', async ({
  launchPhone,
}) => {
  const phone = await launchPhone({ system: { alarmPermission: 'denied' } });
  await phone.submitLine('Dentist 3pm');
  phone.page.on('dialog', (systemSettings) => systemSettings.accept());

  await phone.getButton('Open settings').click();

  await expect(phone.page.getByRole('alert')).toBeHidden();
  expect(await phone.listAlarms()).toHaveLength(1);
});

test('the dev panel lists the scheduled alarms after a reload', async ({ launchPhone }) => {
  const phone = await launchPhone({ width: 1200 });
  await phone.submitLine('내일 3시 병원');
  await phone.listAlarms();

  await phone.openApp();

  await expect(phone.page.getByRole('complementary')).toContainText('Tue 2027-01-12 15:00병원');
});
