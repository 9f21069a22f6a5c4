import { execFileSync } from 'node:child_process';
import { expect, test } from './support/fixtures';

test('Korean holidays, February 2027, are in the calendar of a Korean phone', async ({
  launchPhone,
}) => {
  const phone = await launchPhone({ language: 'ko', now: '2027-02-01T10:00:00+09:00' });
  await phone.openTab('calendar');
  await expect(phone.getButton(/^2월 [5-9]일/)).toHaveText([
    '5',
    '6설날',
    '7설날',
    '8설날',
    '9대체공휴일',
  ]);
});

test('Day Detail names the holiday of the phone’s region in the language of the screens', async ({
  launchPhone,
}) => {
  const phone = await launchPhone({ locale: 'en-JP' });
  await phone.openApp('/day/2027-02-11');
  await expect(phone.page.getByText('Thursday · Foundation Day')).toBeVisible();
});

for (const [choice, expectedNames] of [
  ['Australia', ['18', '26Australia Day']],
  ['None', ['18', '26']],
]) {
  test(`choosing ${choice} in Settings overrides a phone in the United States`, async ({
    phone,
  }) => {
    await phone.openTab('settings');
    await phone.getButton(/^Holiday country.*United States/).click();
    await phone.page.getByRole('radio', { name: choice, exact: true }).click();

    await phone.openTab('calendar');

    await expect(phone.getButton(/Jan (18|26)/)).toHaveText(expectedNames);
  });
}

test('the holidays probe writes one row for each, and an error for a refused one', () => {
  const input = '{"country":"KR","year":2027}\n{"country":"XX","year":2027}\n';
  const output = execFileSync('npm', ['run', '-s', 'probe', '--', 'holidays'], {
    input,
    encoding: 'utf8',
  });

  expect(
    output
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toEqual([
    { holidays: expect.arrayContaining([{ date: '2027-02-07', name: 'Seollal' }]) },
    { error: expect.stringContaining('country') },
  ]);
});
