/** Deletes the blob of a membership that has ended. */
import { deletePendingLeave, type PendingLeave } from '@/lib/db/pendingLeaveStore';
import { requireRelay } from './relayFailures';
import { createRelayWorker, type RelayWorker } from './relayWorker';
import type { RoomContext } from './roomContext';

export function createLeaveWorker(
  context: RoomContext,
  { roomId, memberId }: PendingLeave,
): RelayWorker {
  const { credentialStore, database, platform } = context;
  const worker = createRelayWorker(context, 'leave room', async () => {
    const memberSecret = await credentialStore.findSecret('memberSecret', memberId);
    // Without the secret no request can succeed, and the blob stays until it expires.
    if (memberSecret) await requireRelay(platform.rooms).deleteBlob(roomId, memberId, memberSecret);
    await database.write(['rooms'], (session) => deletePendingLeave(session, memberId));
    worker.stop();
    return null;
  });
  return worker;
}
