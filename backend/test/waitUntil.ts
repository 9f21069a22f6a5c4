/** Polls for a condition that another process brings about. */
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;
const TIMEOUT_MS = 30_000;

export async function waitUntil(condition: () => boolean | Promise<boolean>): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await condition())) {
    if (Date.now() > deadline) {
      throw new Error(`Still false after ${TIMEOUT_MS} ms: ${condition.toString()}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
