import { expect, test } from './support/fixtures';
import { dragFingers } from './support/touch';

function getMonthTitle(phone) {
  return phone.getButton(/Go to another month$/);
}

test('acceptance check 4: Calendar and widget show the entry (calendar)', async ({ phone }) => {
  await phone.submitLine('12일 치과');

  await phone.openTab('calendar');

  await expect(phone.getButton(/^Tue, Jan 12/)).toHaveText('12치과');
});

test('a cell shows three titles, then "+n"', async ({ phone }) => {
  await phone.addEntries(
    ['A', 'B', 'C', 'D', 'E'].map((text, index) => ({ text, date: '2027-01-12', startMin: index })),
  );

  await phone.openTab('calendar');

  await expect(phone.getButton(/^Tue, Jan 12/)).toHaveText('12ABC+2');
});

test('an entry that runs 22:00–24:00 is listed on its own day only', async ({ phone }) => {
  await phone.submitLine('22:00-24:00 Film');

  await phone.openTab('calendar');

  await expect(phone.getButton(/^Mon, Jan 11/)).toHaveText('11Film');
  await expect(phone.getButton(/^Tue, Jan 12/)).toHaveText('12');
});

test('the calendar shows an entry that was added while another tab was open', async ({ phone }) => {
  await phone.openTab('calendar');
  await phone.openTab('today');
  await phone.submitLine('Friday Yoga');

  await phone.openTab('calendar');

  await expect(phone.getButton(/^Fri, Jan 15/)).toHaveText('15Yoga');
});

test('the arrows cross into the previous year', async ({ phone }) => {
  await phone.openTab('calendar');

  await phone.getButton('Previous month').click();

  await expect(getMonthTitle(phone)).toHaveAccessibleName(/^December 2026/);
});

test('a swipe to the left turns to the next month', async ({ phone }) => {
  await phone.openTab('calendar');
  await getMonthTitle(phone).waitFor();

  await dragFingers(phone, [320, 80]);

  await expect(getMonthTitle(phone)).toHaveAccessibleName(/^February 2027/);
});

test('the picker jumps to any month', async ({ phone }) => {
  await phone.openTab('calendar');

  await getMonthTitle(phone).click();
  await phone.getButton('Next year').click();
  await phone.page.getByRole('radio', { name: 'February 2028' }).click();

  await expect(phone.getButton('Tue, Feb 29')).toBeVisible();
});

test('"Back to today" returns to the current month', async ({ phone }) => {
  await phone.openTab('calendar');
  await phone.getButton('Next month').click();

  await phone.getButton('Back to today').click();

  await expect(getMonthTitle(phone)).toHaveAccessibleName(/^January 2027/);
});

for (const [locale, firstWeekday] of [
  ['en-US', 'Sun'],
  ['en-GB', 'Mon'],
]) {
  test(`the grid starts on ${firstWeekday} in ${locale}`, async ({ launchPhone }) => {
    const phone = await launchPhone({ locale });

    await phone.openTab('calendar');

    await expect(phone.page.getByText(/^(Sun|Mon)$/).first()).toHaveText(firstWeekday);
  });
}

test('a line with no date in Day Detail goes to that day', async ({ phone }) => {
  await phone.openTab('calendar');
  await phone.getButton('Wed, Jan 20').click();

  await phone.submitLine('7시 요가');

  await expect(phone.getButton('19:00, 요가, alarm set')).toBeVisible();
  expect(await phone.listEntries()).toMatchObject([{ date: '2027-01-20' }]);
});
