import { listDays } from '@/lib/domain/days';
import { expect, test } from './support/fixtures';

const getSearchField = (phone) => phone.page.getByRole('searchbox');

async function searchRecords(phone, query) {
  await phone.openTab('records');
  await getSearchField(phone).fill(query);
}

function addDailyEntries(phone, dayCount) {
  const dates = listDays('2026-09-01', dayCount);
  return phone.addEntries(dates.map((date, index) => ({ date, text: `Walk ${index + 1}` })));
}

async function scrollUntilVisible({ page }, locator) {
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(locator).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
}

test('acceptance check 9: Search', async ({ phone }) => {
  await phone.addEntries([
    { text: '치과', date: '2026-12-15' },
    { text: '장보기', date: '2026-12-16' },
  ]);

  await searchRecords(phone, '치과');

  await expect(phone.page.getByText('1 result')).toBeVisible();
  await expect(phone.getButton(/Dec 15, 2026.*치과/)).toBeVisible();
  await expect(phone.getButton(/장보기/)).toBeHidden();
});

test('a match in decomposed Hangul is marked inside its word', async ({ phone }) => {
  await phone.page.evaluate(() =>
    window.galpi.services.diary.memos.saveMemo('2026-07-18', '친구랑제주도여행을 계획했다'),
  );

  await searchRecords(phone, '제주'.normalize('NFD'));

  const match = phone.page.getByText('제주', { exact: true });
  await expect(match).toHaveCSS('text-decoration-line', 'underline');
});

for (const query of ['x', '<b>{{query}} $t(common.back)']) {
  test(`a search with no hit says "Nothing found for '${query}'"`, async ({ phone }) => {
    await searchRecords(phone, query);

    const message = phone.page.getByRole('heading', { name: /^Nothing found/ });
    await expect(message).toHaveText(`Nothing found for '${query}'`);
  });
}

test('clearing the search returns to the days', async ({ phone }) => {
  await phone.addEntries([{ text: 'Dentist', date: '2027-01-05' }]);
  await searchRecords(phone, 'x');
  await phone.page.getByText('Nothing found').waitFor();

  await phone.getButton('Clear search').click();

  await expect(phone.getButton('Tue, Jan 5, 2027, Dentist, 1 planned')).toBeVisible();
});

test('the results show a change that was made in an opened day', async ({ phone }) => {
  await phone.addEntries([{ text: 'Dentist', date: '2026-12-15' }]);
  await searchRecords(phone, 'dentist');
  await phone.getButton(/Dec 15, 2026, All day/).click();

  await phone.page.getByRole('textbox', { name: 'Memo' }).fill('The dentist was kind');
  await phone.getButton('Back').click();

  await expect(phone.getButton(/Memo, The dentist was kind/)).toBeVisible();
  await expect(phone.page.getByText('2 results')).toBeVisible();
});

test('the days are paged, and keep their scroll position over a change', async ({ phone }) => {
  await addDailyEntries(phone, 70);
  await phone.openTab('records');
  await expect(phone.getButton(/Walk 70,/)).toBeInViewport();
  await scrollUntilVisible(phone, phone.getButton(/Walk 1,/));

  await phone.getButton(/Walk 1,/).click();
  await phone.page.getByRole('checkbox').click();
  await phone.getButton('Back').click();

  await expect(phone.getButton(/Walk 1, 1 of 1 done/)).toBeInViewport();
});

test('search results are counted in full and paged', async ({ phone }) => {
  await addDailyEntries(phone, 70);

  await searchRecords(phone, 'walk');

  await expect(phone.page.getByText('70 results')).toBeVisible();
  await scrollUntilVisible(phone, phone.getButton(/Walk 1$/));
});

test('a tick on Today reaches Records only when it is shown again', async ({ phone }) => {
  const { page } = phone;
  await phone.addEntries([{ text: 'Dentist' }]);
  await phone.openTab('records');
  await phone.getButton(/1 planned/).waitFor();
  await phone.openTab('today');
  const recordReads = await page.evaluateHandle(() => {
    const { records } = window.galpi.services.diary;
    const reads = [];
    for (const name of ['listDayPage', 'listDayPreviews', 'searchDiary']) {
      const read = records[name];
      records[name] = (...parameters) => {
        reads.push(name);
        return read(...parameters);
      };
    }
    return reads;
  });

  await page.getByRole('checkbox').click();
  await expect(page.getByRole('checkbox')).toBeChecked();

  expect(await recordReads.jsonValue()).toEqual([]);
  await phone.openTab('records');
  await expect(phone.getButton(/1 of 1 done/)).toBeVisible();
  expect(await recordReads.jsonValue()).toContain('listDayPreviews');
});

test('"Monthly retrospective" opens the chosen month', async ({ phone }) => {
  await phone.openTab('records');

  await phone.getButton('Monthly retrospective').click();
  await phone.page.getByRole('dialog').getByText('Jan', { exact: true }).click();

  await expect(phone.page).toHaveURL('/retrospective/2027-01');
});

test('the sample diary leaves a day that has a record as it is', async ({ phone }) => {
  await phone.addEntries([{ text: 'Mine', date: '2027-01-05' }]);

  await phone.page.evaluate(() => window.galpi.loadSampleDiary());

  const entries = await phone.listEntries();
  expect(entries.length).toBeGreaterThan(100);
  expect(entries.filter((entry) => entry.date === '2027-01-05')).toMatchObject([{ text: 'Mine' }]);
});
