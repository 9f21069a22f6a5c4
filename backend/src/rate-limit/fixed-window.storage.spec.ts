/** The rate limit counters, on a fake clock. */
import { FixedWindowStorage } from './fixed-window.storage';

const WINDOW_MS = 60_000;
const LIMIT = 1;

let storage;
beforeEach(() => {
  jest.useFakeTimers();
  storage = new FixedWindowStorage();
});
afterEach(() => {
  storage.onApplicationShutdown();
  jest.useRealTimers();
});

function recordHit() {
  return storage.increment('address', WINDOW_MS, LIMIT);
}

it('reports the rest of the window in seconds, rounded up', async () => {
  await recordHit();
  jest.advanceTimersByTime(20_500);
  expect(await recordHit()).toMatchObject({ isBlocked: true, timeToBlockExpire: 40 });
});

it('does not extend the window for refused requests', async () => {
  jest.advanceTimersByTime(1000);
  await recordHit();
  jest.advanceTimersByTime(WINDOW_MS - 1);
  expect(await recordHit()).toMatchObject({ isBlocked: true });
  jest.advanceTimersByTime(1);
  expect(await recordHit()).toMatchObject({ isBlocked: false, totalHits: 1 });
});

it('evicts an address within two minutes', async () => {
  jest.advanceTimersByTime(1);
  await recordHit();
  expect(storage.counters.size).toBe(1);
  jest.advanceTimersByTime(2 * WINDOW_MS);
  expect(storage.counters.size).toBe(0);
});
