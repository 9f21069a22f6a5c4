import { expect, test } from './support/fixtures';

test('acceptance check 8: Memory card', async ({ phone }) => {
  await phone.addEntries([{ text: 'Walk in the snow', date: '2026-01-11' }]);

  await phone.openApp();

  await expect(phone.getButton(/^1 year ago/)).toContainText('Walk in the snow');
  await expect(phone.getButton(/^1 month ago/)).toBeHidden();
});

test('a memory card opens its day', async ({ phone }) => {
  await phone.addEntries([{ text: 'Pottery class', date: '2026-12-11', done: true }]);

  await phone.getButton(/^1 month ago/).click();

  await expect(phone.page).toHaveURL('/day/2026-12-11');
});

test('a card says that entries which were never ticked were only planned', async ({ phone }) => {
  await phone.addEntries([{ text: 'Marathon', date: '2026-01-11' }]);

  await expect(phone.getButton(/^1 year ago/)).toContainText('1 planned');
});

test('the cards follow the date: on 31 March, "1 month ago" is 28 February', async ({ phone }) => {
  await phone.addEntries([{ text: 'Film night', date: '2027-02-28' }]);

  await phone.setTime('2027-03-31T09:00:00+09:00');

  await expect(phone.getButton(/^1 month ago/)).toContainText('Feb 28, 2027');
});
