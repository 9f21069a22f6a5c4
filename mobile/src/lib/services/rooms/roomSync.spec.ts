/** Under any order of edits, failures and restarts, the relay ends up equal to the diary. */
import fc from 'fast-check';
import { MINUTE_MS } from '@/lib/domain/days';
import { RelayStatusError, RelayTransportError } from '@/lib/ports/rooms';
import { NOW } from '@/test/roomBuilders';
import { createSharedRoom, joinRoom, startPhonePair } from '@/test/roomPhones';
import { stopTestPhones } from '@/test/testPhone';

const TUESDAY = '2027-01-12';

const waitFor = (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs));

const NETWORK_BEHAVIOURS = {
  healthy: null,
  offline: () => Promise.reject(new RelayTransportError('network')),
  rateLimited: () => Promise.reject(new RelayStatusError(429, 20_000)),
  async slow(_request, send) {
    await waitFor(2000);
    const result = await send();
    await waitFor(2000);
    return result;
  },
  async uploadAnswerLost({ method }, send) {
    const result = await send();
    if (method === 'PUT') throw new RelayTransportError('timeout');
    return result;
  },
  async uploadArrivesLate({ method }, send) {
    if (method !== 'PUT') return send();
    void Promise.allSettled([waitFor(15_000).then(send)]);
    throw new RelayTransportError('timeout');
  },
};

const listEntries = (phone) => phone.services.entries.listEntries({ from: TUESDAY, to: TUESDAY });

async function editEntry(phone, index, getPatch) {
  const entry = (await listEntries(phone))[index];
  if (!entry) return;
  await phone.services.entries.saveEntry({ id: entry.id, draft: { ...entry, ...getPatch(entry) } });
}

const ACTIONS = {
  add: (phone, hour) => phone.addEntry({ text: `At ${hour}`, date: TUESDAY, startMin: hour * 60 }),
  rename: (phone, index) => editEntry(phone, index, ({ text }) => ({ text: `${text}!` })),
  toggle: (phone, index) =>
    editEntry(phone, index, (entry) => ({ excludedFromShare: !entry.excludedFromShare })),
  async remove(phone, index) {
    const entry = (await listEntries(phone))[index];
    if (entry) await phone.services.entries.deleteEntries([entry.id]);
  },
  setNetwork(phone, name) {
    phone.platform.rooms.interceptor = NETWORK_BEHAVIOURS[name];
  },
  restart: (phone) => phone.restart(),
};

const steps = fc.record({
  action: fc.oneof(
    fc.tuple(fc.constant('add'), fc.nat(22)),
    fc.tuple(fc.constantFrom('rename', 'toggle', 'remove', 'restart'), fc.nat(2)),
    fc.tuple(fc.constant('setNetwork'), fc.constantFrom(...Object.keys(NETWORK_BEHAVIOURS))),
  ),
  delayMs: fc.constantFrom(1, 1000, 3000, 7000),
});

async function expectConvergence(stepList) {
  jest.useFakeTimers({ now: NOW });
  const { mina, jun } = await startPhonePair();
  const { roomId, code } = await createSharedRoom(mina, { kind: 'partner' });
  await joinRoom(jun, code, 'Jun');
  for (const { action, delayMs } of stepList) {
    const [name, argument] = action;
    await jest.advanceTimersByTimeAsync(delayMs);
    await ACTIONS[name](mina, argument);
  }

  // No event announces the recovery, so only the workers' own timers can finish the job.
  ACTIONS.setNetwork(mina, 'healthy');
  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);
  await jun.services.rooms.refreshRoom(roomId);

  const week = await jun.services.rooms.getRoomWeek(roomId, '2027-01-11');
  const sharedEntries = (await listEntries(mina)).filter((entry) => !entry.excludedFromShare);
  expect(week.days[1].blocks.map(({ title }) => title)).toEqual(
    sharedEntries.map(({ text }) => text),
  );
  expect(await mina.services.rooms.getRoom(roomId)).toMatchObject({
    hasUnsentChange: false,
    failure: null,
  });
  expect(mina.platform.logger.loggedErrors).toEqual([]);
}

test('the other phone ends up with exactly the shared entries', async () => {
  const stepLists = fc.array(steps, { maxLength: 25, size: 'max' });
  const property = fc.asyncProperty(stepLists, (stepList) => expectConvergence(stepList));
  await fc.assert(property.afterEach(stopTestPhones), { seed: 7, numRuns: 40 });
});
