/** Two phones go through View Together by its screens, on the real relay. */
import { requireInvite } from '@/test/roomBuilders';
import { queryDatabase } from '@backend/test/testDatabase';
import { decryptLastUpload, expect, test } from './support/relayFixtures';
import * as steps from './support/roomSteps';

const TUESDAY = '2027-01-12';

async function confirmAndReadCode(phone) {
  await steps.getConfirmButton(phone).click();
  return phone.page.getByTestId('invite-code').textContent();
}

async function openJoinPreview(phone, code, label) {
  await steps.openJoinScreen(phone);
  await steps.submitCode(phone, code);
  await steps.submitLabel(phone, label);
  await steps.getConfirmButton(phone).waitFor();
}

async function serializeRequest(request) {
  const head = `${request.url()} ${JSON.stringify(request.headers())}`;
  return Buffer.concat([Buffer.from(head), request.postDataBuffer() ?? Buffer.alloc(0)]);
}

async function readRelayRows(relay) {
  const rows = await queryDatabase(relay.databaseUrl, 'select * from room_members');
  const toBytes = (value) => (Buffer.isBuffer(value) ? value : Buffer.from(String(value)));
  return rows.map((row) => Buffer.concat(Object.values(row).map(toBytes)));
}

function listEncodings(secret) {
  const bytes = Buffer.from(secret);
  const base64 = bytes.toString('base64').replace(/=+$/, '');
  return [bytes, bytes.toString('hex'), base64, bytes.toString('base64url')];
}

test('acceptance check 10: Friend room sends busy times only', async ({ launchRelayPhone }) => {
  const mina = await launchRelayPhone();
  await mina.addEntries([
    { text: 'Team lunch', date: TUESDAY, startMin: 720, endMin: 840 },
    { text: 'Therapy', date: TUESDAY, startMin: 1020, endMin: 1080 },
  ]);
  await steps.openRoomList(mina);
  await steps.submitNewRoom(mina);
  await mina.page.getByRole('switch', { name: 'Therapy' }).click();
  await expect(steps.getConfirmButton(mina)).toHaveText('Share 1 busy time');

  const code = await confirmAndReadCode(mina);

  expect(decryptLastUpload(mina, code)).toEqual({
    room: 'Book club',
    label: 'Mina',
    publishedAt: expect.stringMatching(/^2027-01-11T01:/),
    until: expect.stringMatching(/^2027-02-08T01:/),
    blocks: [{ start: '2027-01-12T03:00:00Z', end: '2027-01-12T05:00:00Z' }],
  });
});

test('acceptance check 11: Common free slot', async ({ launchRelayPhone }) => {
  test.slow();
  const [mina, jun] = await Promise.all([launchRelayPhone(), launchRelayPhone()]);
  await mina.submitLine('Lunch tomorrow 12-14');
  await jun.submitLine('Seminar tomorrow 16-18');
  await steps.openRoomList(mina);
  await steps.submitNewRoom(mina);
  const code = await confirmAndReadCode(mina);
  await steps.goBack(mina);
  await openJoinPreview(jun, code, 'Jun');
  await steps.getConfirmButton(jun).click();

  for (const phone of [mina, jun]) {
    await expect(steps.getSlots(phone, TUESDAY)).toHaveText(['9 am–12 pm', '2–4 pm', '6–10 pm']);
  }

  await test.step('an entry added on one phone changes the other’s slots with no tap', async () => {
    await steps.goBack(jun, 2);
    await jun.openTab('today');
    await jun.submitLine('Dinner tomorrow 19-20');

    await expect(steps.getSlots(mina, TUESDAY)).toHaveText([
      '9 am–12 pm',
      '2–4 pm',
      '6–7 pm',
      '8–10 pm',
    ]);
  });

  await test.step('a phone in another time zone sees the blocks in its own hours', async () => {
    const sora = await launchRelayPhone({ timeZone: 'Asia/Bangkok' });
    await openJoinPreview(sora, code, 'Sora');
    await steps.getConfirmButton(sora).click();

    await expect(steps.getSlots(sora, TUESDAY)).toHaveText([
      '9–10 am',
      '12–2 pm',
      '4–5 pm',
      '6–10 pm',
    ]);
  });

  await test.step('a member who leaves is gone from the other phone', async () => {
    await steps.openRoom(jun);
    await steps.leaveOpenRoom(jun);

    await expect(steps.getMemberChips(mina)).toHaveText([/Mina/, /Sora/]);
    await expect(steps.getSlots(mina, TUESDAY)).toHaveText(['9 am–12 pm', '2–10 pm']);
  });
});

test('no request or relay row holds a title, a name or the room key', async ({
  launchRelayPhone,
  relay,
}) => {
  const room = { kind: 'partner', name: 'Anniversary', label: 'Minaberry' };
  const [mina, jun] = await Promise.all([launchRelayPhone(), launchRelayPhone()]);
  await mina.addEntries([{ text: 'Dermatologist', date: TUESDAY, startMin: 720 }]);
  await jun.addEntries([{ text: '반지 찾으러 가기', date: TUESDAY, startMin: 960 }]);

  await steps.openRoomList(mina);
  await steps.submitNewRoom(mina, room);
  await steps.getConfirmButton(mina).waitFor();
  expect(mina.requests, 'before the creator’s Confirm').toEqual([]);
  const code = await confirmAndReadCode(mina);

  await openJoinPreview(jun, code, 'Juniper');
  expect(jun.requests, 'before the joiner’s Confirm').toHaveLength(1);
  const [lookup] = jun.requests;
  expect(`${lookup.method()} ${lookup.url()}`).toMatch(/^GET .*\/v1\/rooms\/[0-9a-f]{32}$/);
  expect(await lookup.allHeaders()).not.toHaveProperty('authorization');
  expect(await lookup.allHeaders()).not.toHaveProperty('cookie');

  await steps.getConfirmButton(jun).click();
  await steps.goBack(mina);
  for (const { page } of [mina, jun]) await page.getByRole('tab', { name: 'Plans by day' }).click();
  await expect(mina.page.getByText('반지 찾으러 가기')).toBeVisible();
  await expect(jun.page.getByText('Dermatologist')).toBeVisible();
  const rows = await readRelayRows(relay);
  const deletion = jun.page.waitForResponse((response) => response.request().method() === 'DELETE');
  await steps.leaveOpenRoom(jun);
  await deletion;

  const requests = [...mina.requests, ...jun.requests];
  expect(new Set(requests.map((each) => each.method()))).toEqual(new Set(['GET', 'PUT', 'DELETE']));
  expect(new Set(requests.map((each) => new URL(each.url()).origin))).toEqual(new Set([relay.url]));
  expect(rows.length).toBeGreaterThanOrEqual(2);
  const recorded = Buffer.concat([
    ...(await Promise.all(requests.map(serializeRequest))),
    ...rows,
    ...(await readRelayRows(relay)),
    Buffer.from(relay.getOutput()),
  ]);
  const { roomKey } = requireInvite(code);
  const secrets = ['Dermatologist', '반지 찾으러', room.name, room.label, 'Juniper', code, roomKey];
  const leaks = secrets.flatMap(listEncodings).filter((encoded) => recorded.includes(encoded));
  expect(leaks).toEqual([]);
});
