/** Concurrent clients that keep joining new rooms and uploading, and record each status. */
import { createEnvelope, createMember, type Member } from './members';
import { countStatuses, putBlob } from './relayClient';

/** Recorded for a timeout or a connection error. */
const NO_RESPONSE_STATUS = 0;

interface LoadOptions {
  clientCount: number;
  timeoutMs: number;
}

export function startUploadLoad(relay: { url: string }, { clientCount, timeoutMs }: LoadOptions) {
  const uploads: { member: Member; sequence: number; status: number }[] = [];
  let isRunning = true;

  async function runClient(): Promise<void> {
    while (isRunning) {
      const member = createMember();
      for (const sequence of [1, 2]) {
        const { status } = await putBlob(relay, member, createEnvelope(sequence))
          .timeout(timeoutMs)
          .catch(() => ({ status: NO_RESPONSE_STATUS }));
        uploads.push({ member, sequence, status });
      }
    }
  }
  const clients = Array.from({ length: clientCount }, runClient);

  return {
    countStatus: (status: number) => countStatuses(uploads)[status] ?? 0,
    async stop() {
      isRunning = false;
      await Promise.all(clients);
      return uploads;
    },
  };
}
