/** The widget in the dev panel follows the app, and its links open the right screens. */
import { expect, test } from './support/fixtures';

const WIDE_WINDOW = { width: 1000 };

const getWidget = (phone) => phone.page.getByRole('figure', { name: 'Widget' });

test('a typed line appears in the cell of its day', async ({ launchPhone }) => {
  const phone = await launchPhone(WIDE_WINDOW);

  await phone.submitLine('내일 3시 병원');

  await expect(
    getWidget(phone).getByRole('link', { name: 'Tue, Jan 12, 15:00 병원' }),
  ).toBeAttached();
  await expect(getWidget(phone).getByText('병원')).toBeVisible();
});

test('a tap on a day opens that day', async ({ launchPhone }) => {
  const phone = await launchPhone(WIDE_WINDOW);
  await phone.addEntries([{ text: 'Yoga', date: '2027-01-20' }]);

  await getWidget(phone).getByRole('link', { name: 'Wed, Jan 20' }).click();

  await expect(phone.page.getByRole('checkbox', { name: 'Yoga' })).toBeVisible();
});

test('the pencil focuses the quick-entry line each time, from any screen', async ({
  launchPhone,
}) => {
  const phone = await launchPhone(WIDE_WINDOW);
  const pencil = getWidget(phone).getByRole('link', { name: 'Write a line' });

  await phone.openTab('calendar');
  await pencil.click();
  await expect(phone.getLineInput()).toBeFocused();

  await getWidget(phone).getByRole('link', { name: 'Wed, Jan 20' }).click();
  await pencil.click();
  await expect(phone.getLineInput()).toBeFocused();
});

test('the widget follows the date', async ({ launchPhone }) => {
  const phone = await launchPhone(WIDE_WINDOW);

  await phone.setTime('2027-02-01T00:00:00+09:00');

  await expect(getWidget(phone).getByText('February 1')).toBeVisible();
});
