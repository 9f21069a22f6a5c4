/** Share Preview and the usual busy hours. */
import { listDays } from '@/lib/domain/days';
import { buildDraft } from '@/test/builders';
import { decryptLastUpload, expect, test } from './support/relayFixtures';
import * as steps from './support/roomSteps';

const TUESDAY = '2027-01-12';
const THERAPY = { text: 'Therapy', date: TUESDAY, startMin: 840, endMin: 960 };
const THERAPY_BLOCK = { start: '2027-01-12T05:00:00Z', end: '2027-01-12T07:00:00Z' };

function getRows(phone) {
  return steps.getSheet(phone).getByRole('switch', { name: '·' });
}

async function openDraftPreview(phone, fields) {
  await steps.openRoomList(phone);
  await steps.submitNewRoom(phone, fields);
}

/** One entry an hour from midnight, on each of 25 days from Tuesday. */
async function addDailyEntries(phone, entriesPerDay, text) {
  const [date, ...copyDates] = listDays(TUESDAY, 25);
  for (let hour = 0; hour < entriesPerDay; hour += 1) {
    const draft = buildDraft({ text, date, startMin: hour * 60, alarmOffsetMin: null });
    await phone.page.evaluate((input) => window.galpi.services.entries.saveEntry(input), {
      draft,
      copyDates,
    });
  }
}

test.describe('Share Preview', () => {
  test('lists each block as it is sent, and names all else that is', async ({ phone }) => {
    await phone.addEntries([
      { text: 'Ended', startMin: 480 },
      { text: 'Under way', startMin: 570, endMin: 720 },
      { ...THERAPY, excludedFromShare: true },
      { text: 'Birthday', date: TUESDAY },
      { text: 'Night train', date: '2027-03-05', startMin: 1320, endMin: 1560 },
    ]);

    await openDraftPreview(phone);

    await expect(steps.getSheet(phone)).toMatchAriaSnapshot(`
      - text: /Busy times only, for the next 28 days, with your name “Mina”, the room’s name “Book club” and the time of sending/
      - 'switch "Mon, Jan 11, 9:30 am–12 pm · Busy, only you see: Under way" [checked]'
      - 'switch "Tue, Jan 12, 2–4 pm · Not sent, only you see: Therapy" [checked=false]'
      - heading "Later"
      - 'switch "Fri, Mar 5, 10 pm–2 am (+1) · Busy, only you see: Night train" [checked]'
      - text: '/1 all-day entry and 1 private entry aren’t sent: you will look free then/'
      - button "Share 1 busy time"
    `);
    await expect(getRows(phone)).toHaveCount(3);
  });

  test('shows and sends titles in a partner room', async ({ launchRelayPhone }) => {
    const phone = await launchRelayPhone();
    await phone.addEntries([THERAPY]);
    await openDraftPreview(phone, { kind: 'partner' });
    await expect(getRows(phone)).toHaveAccessibleName('Tue, Jan 12, 2–4 pm · Therapy');

    await phone.getButton('Share 1 time with its title').click();

    const code = await phone.page.getByTestId('invite-code').textContent();
    expect(decryptLastUpload(phone, code).blocks).toEqual([{ ...THERAPY_BLOCK, title: 'Therapy' }]);
  });

  test('switching a row off withdraws it at once', async ({ launchRelayPhone }) => {
    const phone = await launchRelayPhone();
    await phone.addEntries([THERAPY]);
    const { code } = await steps.arrangeRoom(phone);
    expect(decryptLastUpload(phone, code).blocks).toEqual([THERAPY_BLOCK]);
    await steps.openRoom(phone);
    await phone.getButton('Sharing 1 busy time').click();

    await getRows(phone).click();

    await expect.poll(() => decryptLastUpload(phone, code).blocks).toEqual([]);
  });

  test('switching a row on is dropped when the sheet closes unconfirmed', async ({ phone }) => {
    await phone.addEntries([{ ...THERAPY, excludedFromShare: true }]);
    await steps.arrangeRoom(phone);
    await steps.openRoom(phone);
    await phone.getButton('No busy times to share').click();
    await getRows(phone).click();
    await expect(getRows(phone)).toBeChecked();

    await phone.getButton('Close').click();

    await phone.getButton('No busy times to share').click();
    await expect(getRows(phone)).not.toBeChecked();
  });

  test('switching a row on names the other rooms, which get it on Confirm', async ({
    launchRelayPhone,
  }) => {
    const phone = await launchRelayPhone();
    await phone.addEntries([{ ...THERAPY, excludedFromShare: true }]);
    const hikers = await steps.arrangeRoom(phone, { name: 'Hikers' });
    await steps.arrangeRoom(phone, { kind: 'partner', name: 'Us two' });
    await openDraftPreview(phone);

    await getRows(phone).click();

    await expect(getRows(phone)).toContainText('Also goes to “Hikers”, without its title.');
    await expect(getRows(phone)).toContainText('Also goes to “Us two”, with its title.');
    expect(decryptLastUpload(phone, hikers.code).blocks).toEqual([]);
    await steps.getConfirmButton(phone).click();
    await expect.poll(() => decryptLastUpload(phone, hikers.code).blocks).toEqual([THERAPY_BLOCK]);
  });

  test('a switch that cannot be stored stays on, with a message', async ({ phone }) => {
    await phone.addEntries([THERAPY]);
    await phone.runSql(
      "CREATE TRIGGER fail BEFORE UPDATE ON entries BEGIN SELECT RAISE(FAIL, 'full'); END",
    );
    await openDraftPreview(phone);

    await getRows(phone).click();

    await expect(steps.getSheet(phone).getByRole('alert')).toContainText('couldn’t be saved');
    await expect(getRows(phone)).toBeChecked();
  });

  test('mounts a part of 500 rows, and reaches the last by scrolling', async ({ phone }) => {
    await addDailyEntries(phone, 20, 'Task');
    await openDraftPreview(phone);
    await expect(steps.getConfirmButton(phone)).toHaveText('Share 500 busy times');
    const lastRow = phone.page.getByRole('switch', { name: 'Fri, Feb 5, 7–8 pm' });

    await expect(async () => {
      await getRows(phone)
        .last()
        .evaluate((row) => row.scrollIntoView());
      expect(await lastRow.count()).toBe(1);
    }).toPass({ intervals: [50] });
    await lastRow.click();

    await expect(steps.getConfirmButton(phone)).toHaveText('Share 499 busy times');
    expect(await getRows(phone).count()).toBeLessThan(150);
  });

  test('a schedule that outgrows the envelope is reported in the room', async ({ phone }) => {
    await steps.arrangeRoom(phone, { kind: 'partner' });
    await addDailyEntries(phone, 4, '가'.repeat(500));
    await steps.openRoom(phone);
    await expect(phone.page.getByRole('alert')).toContainText('none of it is shared');

    await phone.getButton('Switch off some entries').click();

    await expect(steps.getSheet(phone).getByRole('alert')).toContainText('more than a room can');
  });
});

test.describe('usual busy hours', () => {
  async function openForm(phone) {
    await openDraftPreview(phone, { kind: 'partner' });
    await phone.getButton(/^Add usual busy hours/).click();
  }

  test('are rows without titles, where a switch skips one day', async ({ launchRelayPhone }) => {
    const phone = await launchRelayPhone();
    await openForm(phone);
    await phone.getButton('Save').click();

    await phone.page.getByRole('switch', { name: 'Tue, Jan 12, 9 am–6 pm · Busy' }).click();
    await phone.page.getByRole('switch', { name: 'Not sent' }).waitFor();
    await steps.getConfirmButton(phone).click();

    const code = await phone.page.getByTestId('invite-code').textContent();
    expect(decryptLastUpload(phone, code).blocks.slice(0, 2)).toEqual([
      { start: '2027-01-11T00:00:00Z', end: '2027-01-11T09:00:00Z' },
      { start: '2027-01-13T00:00:00Z', end: '2027-01-13T09:00:00Z' },
    ]);
  });

  test('start switched off in another room', async ({ phone }) => {
    await openForm(phone);
    await phone.getButton('Save').click();
    await steps.getConfirmButton(phone).click();
    await phone.getButton('Copy').waitFor();
    await steps.goBack(phone, 2);

    await steps.submitNewRoom(phone, { name: 'Hikers' });

    await expect(steps.getSheet(phone)).toContainText('Mon–Fri 9:00–18:00');
    await expect(steps.getSheet(phone).getByRole('switch')).not.toBeChecked();
  });

  test('refuse an end before the start, unless it is on the next day', async ({ phone }) => {
    await openForm(phone);
    await steps.pickTime(phone, /^Start/, '22:00');
    await expect(phone.page.getByRole('alert')).toHaveText('End must be after start');

    await phone.page.getByRole('switch', { name: 'Ends next day' }).click();
    await steps.pickTime(phone, /^End/, '06:00');
    await phone.getButton('Save').click();

    await expect(getRows(phone).first()).toContainText('10 pm–6 am (+1) · Busy');
  });
});
