/** What the screens show when time zones, networks and keys go wrong, on the real relay. */
import { expect, interceptNextUpload, test } from './support/relayFixtures';
import * as steps from './support/roomSteps';

const TUESDAY = '2027-01-12';
const LUNCH = { text: 'Lunch', date: TUESDAY, startMin: 720, endMin: 840 };
const MARCH = { now: '2027-03-08T18:00:00+09:00' };
const MARCH_IN_NEW_YORK = { ...MARCH, timeZone: 'America/New_York' };

const DAY_HEADING_POSITION = { x: 20, y: 5 };

async function expectDayToList(phone, date, expectedText) {
  await steps.getDayColumn(phone, date).click({ position: DAY_HEADING_POSITION });
  await expect(steps.getSheet(phone)).toContainText(expectedText);
  await phone.getButton('Close').click();
}

test('usual busy hours of Monday 19:00–20:00 in New York: Seoul sees Tuesday 9:00, then 8:00', async ({
  launchRelayPhone,
}) => {
  const [mina, jun] = await Promise.all([MARCH, MARCH_IN_NEW_YORK].map(launchRelayPhone));
  const { code } = await steps.arrangeRoom(mina);
  await steps.openJoinScreen(jun);
  await steps.submitCode(jun, code);
  await steps.submitLabel(jun, 'Jun');
  await jun.getButton(/^Add usual busy hours/).click();
  for (const name of ['Tuesday', 'Wednesday', 'Thursday', 'Friday']) {
    await jun.page.getByRole('checkbox', { name }).click();
  }
  await steps.pickTime(jun, /^End/, '20:00');
  await steps.pickTime(jun, /^Start/, '19:00');
  await jun.getButton('Save').click();
  await jun.getButton('Share 4 busy times').click();

  await steps.openRoom(mina);

  await expectDayToList(mina, '2027-03-09', 'Jun9–10 am · Busy');
  await mina.getButton('Next week').click();
  await expectDayToList(mina, '2027-03-16', 'Jun8–9 am · Busy');
});

test('a member last published 27 days ago: the day after tomorrow is unknown, not free', async ({
  launchRelayPhone,
}) => {
  const [mina, jun] = await Promise.all([
    launchRelayPhone(),
    launchRelayPhone({ now: '2026-12-15T10:00:00+09:00' }),
  ]);
  const { code } = await steps.arrangeRoom(jun, { label: 'Jun' });
  await steps.arrangeMembership(mina, code, 'Mina');

  await steps.openRoom(mina);

  await expect(steps.getMemberChips(mina).last()).toHaveAccessibleName(
    'Jun, 27 days ago, may be out of date',
  );
  await expect(steps.getSlots(mina, TUESDAY)).toHaveText(['9–10 am']);
  await expect(steps.getSlots(mina, '2027-01-13')).toHaveCount(0);
  await expect(steps.getDayColumn(mina, '2027-01-13').getByTestId('unknown-time')).toBeVisible();
  await mina.getButton('Go on without Jun').click();
  await expect(steps.getSlots(mina, '2027-01-13')).toHaveText(['9 am–10 pm']);
});

test('an entry is excluded while offline, and the app is closed: the next launch withdraws it', async ({
  bookClub: { mina, jun },
  relay,
}) => {
  await jun.addEntries([LUNCH]);
  await steps.openRoom(mina);
  await expect(steps.getSlots(mina, TUESDAY)).toHaveText(['9 am–12 pm', '2–10 pm']);
  await jun.page.route(`${relay.url}/**`, (route) => route.abort());
  await steps.openRoom(jun);
  await jun.getButton('Sharing 1 busy time').click();
  await jun.page.getByRole('switch', { name: 'Lunch' }).click();
  await jun.getButton('Done').click();
  await expect(jun.page.getByRole('alert')).toContainText('waiting to be sent');

  await jun.page.goto('about:blank');
  await jun.page.unrouteAll();
  await jun.openApp();

  await expect(steps.getSlots(mina, TUESDAY)).toHaveText(['9 am–10 pm']);
});

test('two uploads are in flight and the older arrives last: the newer is shown', async ({
  bookClub: { mina, jun },
}) => {
  const olderUpload = await interceptNextUpload(jun);
  await jun.addEntries([LUNCH]);
  await olderUpload.intercepted;
  await jun.addEntries([{ date: TUESDAY, startMin: 960, endMin: 1080 }]);
  await steps.openRoom(jun);
  await jun.getButton('Sharing 2 busy times').waitFor();

  expect(await olderUpload.deliver()).toBe(409);

  await steps.openRoom(mina);
  await expect(steps.getSlots(mina, TUESDAY)).toHaveText(['9 am–12 pm', '2–4 pm', '6–10 pm']);
});

test('a member leaves while an upload is in flight: the others lose that member', async ({
  bookClub: { mina, jun },
}) => {
  await Promise.all([steps.openRoom(mina), steps.openRoom(jun)]);
  await expect(steps.getMemberChips(mina)).toHaveCount(2);
  await steps.goBack(mina);
  const lateUpload = await interceptNextUpload(jun);
  await jun.addEntries([LUNCH]);
  await lateUpload.intercepted;
  const deletion = jun.page.waitForResponse((response) => response.request().method() === 'DELETE');
  await steps.leaveOpenRoom(jun);
  await deletion;

  expect(await lateUpload.deliver()).toBe(410);

  await steps.openListedRoom(mina);
  await expect(steps.getMemberChips(mina)).toHaveText([/Mina/]);
});

for (const [situation, handleRoute, expectedMessage] of [
  ['the relay hangs', () => {}, 'The server isn’t answering.'],
  [
    'a Wi-Fi login page answers 200 with HTML',
    (route) => route.fulfill({ contentType: 'text/html', body: '<h1>Sign in</h1>' }),
    'The server can’t be reached.',
  ],
]) {
  test(`${situation}: the last blocks with their "last updated" time`, async ({
    launchRelayPhone,
    relay,
  }) => {
    const phone = await launchRelayPhone();
    const { roomId } = await steps.arrangeRoom(phone);
    await steps.addSampleFriends(phone, roomId, 1);
    await phone.page.route(`${relay.url}/**`, handleRoute);
    await phone.setTime('2027-01-11T10:45:00+09:00');

    await steps.openRoom(phone);

    await expect(steps.getSlots(phone, TUESDAY)).toHaveText(['12–5 pm', '7–10 pm']);
    await expect(phone.page.getByRole('alert')).toContainText(
      `${expectedMessage} Last updated 10:0`,
    );
  });
}

test('two members choose the same name: both are shown and can be told apart', async ({
  launchRelayPhone,
}) => {
  const [mina, namesake] = await Promise.all([launchRelayPhone(), launchRelayPhone()]);
  const { code } = await steps.arrangeRoom(mina);
  await steps.arrangeMembership(namesake, code, 'Mina');

  await steps.openRoom(mina);

  await expect(steps.getMemberChips(mina)).toHaveText([/^MMina \(you\)/, /^M2Mina \(2\)/]);
});

test('a room’s key is missing from the secure store: it asks for its code and joins afresh', async ({
  bookClub: { jun, code },
}) => {
  await steps.clearSecureStore(jun);
  await steps.openRoom(jun);

  await jun.getButton('Enter the code').click();
  await steps.submitCode(jun, code);
  await expect(jun.page.getByText('stays in the room until it expires')).toBeVisible();
  await expect(steps.getNameInput(jun, 'label')).toHaveValue('Jun');
  await jun.getButton('See what will be shared').click();
  await steps.getConfirmButton(jun).click();

  await expect(steps.getMemberChips(jun).first()).toHaveAccessibleName('Jun (you), just now');
  await steps.goBack(jun);
  await expect(jun.page.getByText('1 room')).toBeVisible();
});

test('an entry runs 2:30–3:00 in New York on 14 March: a 30-minute block', async ({
  launchRelayPhone,
}) => {
  const [mina, jun] = await Promise.all([MARCH, MARCH_IN_NEW_YORK].map(launchRelayPhone));
  const { code } = await steps.arrangeRoom(mina);
  await jun.addEntries([{ date: '2027-03-14', startMin: 150, endMin: 180 }]);
  await steps.arrangeMembership(jun, code, 'Jun');

  await steps.openRoom(mina);

  await expectDayToList(mina, '2027-03-14', 'Jun4:30–5 pm · Busy');
});
