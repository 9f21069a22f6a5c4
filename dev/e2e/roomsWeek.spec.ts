/** The room screen: its overlay, its slots and what can be done with them. */
import { listDays } from '@/lib/domain/days';
import { expect, test } from './support/fixtures';
import * as steps from './support/roomSteps';

// On Tuesdays the sample friend Jun is busy 9–12 and 17–19, Sora is free, and Hana is busy 10–13.
const TUESDAY = '2027-01-12';

async function openRoomWithFriends(phone, friendCount, fields) {
  const { roomId } = await steps.arrangeRoom(phone, fields);
  await steps.addSampleFriends(phone, roomId, friendCount);
  await steps.openRoom(phone);
  return roomId;
}

function getChip(phone, name) {
  return steps.getMemberChips(phone).filter({ hasText: name });
}

/** In the default window, whose last hour ends at 22:00 and whose hours are 15 px tall. */
async function pressHour(phone, date, hour) {
  const column = steps.getDayColumn(phone, date);
  const { width, height } = await column.boundingBox();
  await column.tap({ position: { x: width / 2, y: height - (22 - hour - 0.5) * 15 } });
}

test('the minimum length and the hours are remembered after a restart', async ({ phone }) => {
  await openRoomWithFriends(phone, 3);
  await expect(steps.getSlots(phone, '2027-01-14')).toHaveText(['1–2 pm', '6–7 pm']);

  await phone.page.getByRole('radio', { name: '2 h' }).click();
  await phone.getButton(/^Hours to look in/).click();
  await phone.page.getByRole('radio', { name: 'Evening' }).click();
  await phone.getButton('End 30 minutes later').click();
  await phone.getButton('Done').click();
  await phone.getButton('Hours to look in: 6–10:30 pm').waitFor();
  await phone.page.reload();

  await expect(steps.getSlots(phone, TUESDAY)).toHaveText(['7–10:30 pm']);
  await expect(steps.getSlots(phone, '2027-01-14')).toHaveCount(0);
});

test('a member who is counted out stays so after a restart', async ({ phone }) => {
  await openRoomWithFriends(phone, 2);
  await expect(steps.getSlots(phone, TUESDAY)).toHaveText(['12–5 pm', '7–10 pm']);

  await getChip(phone, 'Jun').click();
  await phone.page.getByRole('heading', { name: 'Everyone but Jun' }).waitFor();
  await phone.page.reload();

  await expect(getChip(phone, 'Jun')).not.toBeChecked();
  await expect(steps.getSlots(phone, TUESDAY)).toHaveText(['9 am–10 pm']);
});

test('with no common time, the times that suit all but one follow', async ({ phone }) => {
  const days = listDays('2027-01-11', 7);
  await phone.addEntries(days.map((date) => ({ date, startMin: 540, endMin: 1320 })));

  await openRoomWithFriends(phone, 2);

  await expect(phone.page.getByRole('heading')).toHaveText([
    'Book club',
    'No common free time this week',
    'Everyone but Mina (you)',
  ]);
  await expect(steps.getSlots(phone, TUESDAY)).toHaveText(['12–5 pm', '7–10 pm']);
});

test('an unreadable member leaves no slot until they are counted out', async ({ phone }) => {
  const roomId = await openRoomWithFriends(phone, 1);
  await phone.page.evaluate((id) => window.galpi.actAsSampleFriend(id, 'corrupt'), roomId);
  await expect(phone.page.getByText('One member’s schedule can’t be read')).toBeVisible();
  await expect(phone.page.getByText('No common free time this week')).toBeVisible();

  await phone.getButton('Go on without them').click();

  await expect(steps.getSlots(phone, TUESDAY)).toHaveText(['9 am–10 pm']);
});

test('a slot that overlaps a private entry is marked and names it', async ({ phone }) => {
  await phone.addEntries([
    { text: 'Therapy', date: TUESDAY, startMin: 840, excludedFromShare: true },
  ]);
  await openRoomWithFriends(phone, 1);

  await phone.getButton('Tue, Jan 12, 12–5 pm, Overlaps a private entry').click();

  await expect(steps.getSheet(phone)).toContainText('14:00 · Therapy');
});

test('pressing green time in the grid opens its slot', async ({ phone }) => {
  await openRoomWithFriends(phone, 1);

  await pressHour(phone, TUESDAY, 20);

  await expect(steps.getSheet(phone)).toHaveText(/Tue, Jan 127–10 pm.*Add as an entry/);
});

test('a narrowed slot is added as an entry, and is then no longer free', async ({ phone }) => {
  await openRoomWithFriends(phone, 3);
  await phone.getButton('Tue, Jan 12, 7–10 pm').click();
  await phone.getButton('End 30 minutes earlier').click();
  await phone.getButton('End 30 minutes earlier').click();

  await phone.getButton('Add as an entry').click();
  await phone.getButton('Save').click();

  await expect(steps.getSlots(phone, TUESDAY)).toHaveText(['1–5 pm', '9–10 pm']);
  expect(await phone.listEntries()).toMatchObject([
    { text: 'Book club', date: TUESDAY, startMin: 1140, endMin: 1260 },
  ]);
});

for (const [language, expectedText] of [
  ['en', 'Tue, Jan 12, 7–10 pm · Book club'],
  ['ko', '1월 12일 (화) 오후 7–10시 · Book club'],
]) {
  test(`a slot is copied as text for a chat (${language})`, async ({ launchPhone }) => {
    const phone = await launchPhone({ language });
    await openRoomWithFriends(phone, 1);
    await steps.getSlots(phone, TUESDAY).last().click();

    await phone.getButton(phone.t('rooms.slots.copy')).click();

    await phone.page.getByRole('status').waitFor();
    expect(await phone.page.evaluate(() => navigator.clipboard.readText())).toBe(expectedText);
  });
}

test('a slot can still be copied after it was added', async ({ phone }) => {
  await openRoomWithFriends(phone, 1);
  await phone.getButton('Tue, Jan 12, 7–10 pm').click();
  await phone.getButton('Add as an entry').click();
  await phone.getButton('Save').click();

  await phone.page.getByRole('status').getByRole('button', { name: 'Copy for a chat' }).click();

  await expect
    .poll(() => phone.page.evaluate(() => navigator.clipboard.readText()))
    .toBe('Tue, Jan 12, 7–10 pm · Book club');
});

test('the weeks end with the one in which the shared schedules do', async ({ phone }) => {
  await openRoomWithFriends(phone, 1);
  await expect(phone.getButton('Previous week')).toBeDisabled();

  for (const label of ['Jan 18–24', 'Jan 25–31', 'Feb 1–7', 'Feb 8–14']) {
    await phone.getButton('Next week').click();
    await phone.page.getByText(label).waitFor();
  }

  await expect(phone.getButton('Next week')).toBeDisabled();
  await expect(phone.page.getByText('Jun’s schedule is missing after Mon, Feb 8')).toBeVisible();
});

test('a partner’s titles are listed by day', async ({ phone }) => {
  await openRoomWithFriends(phone, 1, { kind: 'partner' });

  await phone.page.getByRole('tab', { name: 'Plans by day' }).click();

  await expect(phone.page.getByRole('group', { name: 'Tue 12' })).toHaveText(
    /Work9 am–12 pm · Jun.*Swimming5–7 pm · Jun/,
  );
});

test('pressing a partner’s bar shows its title first', async ({ phone }) => {
  await openRoomWithFriends(phone, 1, { kind: 'partner' });

  await pressHour(phone, TUESDAY, 17);

  await expect(steps.getSheet(phone)).toHaveText(/5–6 pm.*Swimming.*At other times.*Work/);
});

test('above six members, pressing a time shows who is busy then', async ({ launchPhone }) => {
  const phone = await launchPhone({ width: 320 });
  await openRoomWithFriends(phone, 11);

  await pressHour(phone, TUESDAY, 20);

  await expect(steps.getSheet(phone)).toHaveText(/8–9 pmBBomi7–9 pm · BusyAt other times/);
});

test('above six members, holding a name draws that member’s lane', async ({ phone }) => {
  await openRoomWithFriends(phone, 6);
  await steps.getDayColumn(phone, TUESDAY).waitFor();
  await expect(phone.page.getByTestId('busy-bar')).toHaveCount(0);

  await getChip(phone, 'Jun').hover();
  await phone.page.mouse.down();
  await phone.page.getByText('When Jun is busy').waitFor();
  await phone.page.mouse.up();

  await expect(steps.getDayColumn(phone, TUESDAY).getByTestId('busy-bar')).toHaveCount(2);
  await expect(getChip(phone, 'Jun')).toBeChecked();
});
