import { createManualClock } from '@/test/doubles/device';
import { createCheckpoint } from './checkpoint';

/** Whether a pending timer, such as a render or a press, runs during one checkpoint. */
async function doesYieldAfter(elapsedMs) {
  const clock = createManualClock(0);
  const checkpoint = createCheckpoint(clock);
  let hasTimerRun = false;
  const timer = setTimeout(() => (hasTimerRun = true), 0);
  clock.advanceBy(elapsedMs);
  await checkpoint();
  clearTimeout(timer);
  return hasTimerRun;
}

it('does not yield within a time slice', async () => {
  expect(await doesYieldAfter(10)).toBe(false);
});

it('yields once a time slice has passed', async () => {
  expect(await doesYieldAfter(50)).toBe(true);
});

it('yields after the clock was set back', async () => {
  expect(await doesYieldAfter(-3_600_000)).toBe(true);
});

it('throws once the signal is aborted', async () => {
  const checkpoint = createCheckpoint(createManualClock(0), AbortSignal.abort());

  await expect(checkpoint()).rejects.toThrow('aborted');
});
