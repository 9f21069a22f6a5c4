/** What the quick-entry line and Entry Edit say while a room is active. */
import { expect, test } from './support/fixtures';
import * as steps from './support/roomSteps';

test.describe('the sharing notice', () => {
  test('lets one tap keep a line private before it is saved', async ({ phone }) => {
    await steps.arrangeRoom(phone);
    await phone.getLineInput().fill('Therapy tomorrow 2pm');
    const toggle = phone.page.getByRole('switch', { name: 'Shared', exact: true });
    await expect(toggle).toBeChecked();

    await toggle.click();
    await expect(toggle).toHaveText('Private');
    await phone.getLineInput().press('Enter');

    await expect.poll(() => phone.listEntries()).toMatchObject([{ excludedFromShare: true }]);
  });

  test('mentions the title, also in Entry Edit, while a partner room is active', async ({
    phone,
  }) => {
    await steps.arrangeRoom(phone, { kind: 'partner' });
    await phone.getLineInput().fill('Therapy tomorrow 2pm');
    await expect(phone.page.getByRole('switch')).toHaveText('Shared with title');

    await phone.getButton(/Edit details$/).click();

    await expect(steps.getSheet(phone)).toContainText('it’s shared, with its title');
  });

  test('appears for an entry that has ended once it is copied to a coming day', async ({
    phone,
  }) => {
    await steps.arrangeRoom(phone);
    await phone.addEntries([{ text: 'Swim', startMin: 420 }]);
    await phone.getButton(/^7:00/).click();
    await phone.getButton('Copy to other days').click();

    await phone.page.getByRole('checkbox', { name: 'Jan 13' }).click();
    await phone.getButton('Choose 1 day').click();

    await expect(phone.page.getByText('it’s shared as a busy time')).toBeVisible();
  });

  test('goes when the line becomes an all-day entry', async ({ phone }) => {
    await steps.arrangeRoom(phone);
    await phone.getLineInput().fill('Groceries 5pm');
    await phone.page.getByRole('switch').waitFor();

    await phone.getLineInput().fill('Groceries');

    await expect(phone.page.getByRole('switch')).toBeHidden();
  });
});
