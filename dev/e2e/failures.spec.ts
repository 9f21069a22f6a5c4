import { expect, test } from './support/fixtures';

test('a database from a newer version is refused with an explanation', async ({ phone }) => {
  await phone.runSql('PRAGMA user_version = 999');

  await phone.page.reload();

  await expect(phone.page.getByRole('heading')).toHaveText('Update Galpi to open this diary');
});

test('a screen that throws shows the failure screen, and "Try again" recovers the diary', async ({
  phone,
}) => {
  await phone.submitLine('장보기');
  await phone.page.evaluate(() => {
    window.galpi.services.context.platform.locale.getFirstWeekday = () => {
      throw new Error('Injected rendering failure');
    };
  });

  await phone.openTab('calendar');
  await expect(phone.page.getByRole('heading')).toHaveText('Something went wrong');
  await phone.page.evaluate(() => {
    window.galpi.services.context.platform.locale.getFirstWeekday = () => 0;
  });
  await phone.getButton('Try again').click();

  await expect(phone.getButton(/장보기/)).toBeVisible();
});

test('a link to a day that does not exist leads back to Today', async ({ phone }) => {
  await phone.openApp('/day/2027-02-30');

  await phone.getButton('Go to Today').click();

  await expect(phone.page.getByRole('heading', { name: 'January 11' })).toBeVisible();
});

test('a tick that cannot be saved is taken back, with a message', async ({ phone }) => {
  const checkbox = phone.page.getByRole('checkbox', { name: 'Done: 장보기' });
  await phone.submitLine('장보기');
  await phone.runSql(
    "CREATE TRIGGER fail BEFORE UPDATE ON entries BEGIN SELECT RAISE(FAIL, 'full'); END",
  );

  await checkbox.click();

  await expect(phone.page.getByRole('status')).toContainText('That couldn’t be saved');
  await expect(checkbox).not.toBeChecked();
});
