import { PROVIDER_RESPONSES } from '@/test/providerResponses';
import { expect, test } from './support/fixtures';
import { addPhotos } from './support/photos';
import { interceptProviders, storeAiKey } from './support/summaries';

const ENTRIES = [
  { text: 'Last year', date: '2026-12-31', done: true },
  { text: 'Run', date: '2027-01-01', done: true },
  { text: 'Run', date: '2027-01-04', done: true },
  { text: 'Run', date: '2027-01-08', done: true },
  { text: 'Concert', date: '2027-01-08', done: true },
  { text: 'Taxes', date: '2027-01-31' },
];

async function openJanuary(phone) {
  await phone.addEntries(ENTRIES);
  await phone.openApp('/retrospective/2027-01');
}

test('the counts cover the entries and photos of that month only', async ({ phone }) => {
  await addPhotos(phone, 1);
  await openJanuary(phone);
  await expect(phone.page.getByRole('listitem')).toHaveText(['5entries', '4done', '1photo']);
});

test('the chart names the busiest weekday and counts all seven', async ({ phone }) => {
  await openJanuary(phone);
  await expect(phone.page.getByText('Friday', { exact: true })).toBeVisible();
  await expect(phone.page.getByRole('img', { name: 'Friday: 3 entries' })).toBeVisible();
  await expect(phone.page.getByRole('img', { name: /day: \d+ entr/ })).toHaveCount(7);
});

test('a highlight opens its day, and leaves the page once it is unticked there', async ({
  phone,
}) => {
  await openJanuary(phone);
  await phone.getButton('Save').click();

  await phone.getButton('Fri, Jan 8, Concert').click();
  await phone.page.getByRole('checkbox', { name: 'Concert' }).click();
  await phone.getButton('Back').click();

  await expect(phone.page.getByText('January held 5 entries, and 3 got done.')).toBeVisible();
  await expect(phone.page.getByText('Concert')).toHaveCount(0);
});

test('a retrospective is edited, saved and reopened after a restart', async ({ phone }) => {
  await openJanuary(phone);
  await phone.getButton('Edit').click();
  await phone.page.getByRole('textbox', { name: 'Retrospective text' }).fill('A month of running.');
  await phone.getButton('Save').click();
  await expect(phone.page.getByText('Saved, edited by you')).toBeVisible();

  await phone.openApp('/retrospective/2027-01');

  await expect(phone.page.getByText('A month of running.')).toBeVisible();
});

test('with a key, the prose comes from the model', async ({ phone }) => {
  const text = 'I ran three times and went to a concert.';
  await interceptProviders(phone, PROVIDER_RESPONSES.gemini.buildAnswer(text));
  await storeAiKey(phone, 'gemini');
  await openJanuary(phone);
  await expect(phone.page.getByText(text)).toBeVisible();
});

test('a link with an invalid month leads to the not-found page', async ({ phone }) => {
  await phone.openApp('/retrospective/2027-13');
  await expect(phone.page.getByText('There’s no such page')).toBeVisible();
});
