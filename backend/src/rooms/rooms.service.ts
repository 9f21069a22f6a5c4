/** The rules of a room: sequence numbers, leave markers and the member cap. */
import { Injectable } from '@nestjs/common';
import { type Connection, DatabaseService } from '../database/database.service';
import type { Envelope } from './envelope';
import { computeEtag, matchesEtag } from './etag';
import type { MemberKey } from './ids';
import { RoomDto } from './room.dto';
import { getStatements, runWithRoomLock } from './rooms.statements';

export const MAX_MEMBERS = 12;

type Upload = MemberKey & Envelope;
type UploadResult = 'stored' | 'room-full' | 'stale-sequence' | 'member-left';
type FetchResult =
  | { status: 'found'; etag: string; room: RoomDto }
  | { status: 'not-modified'; etag: string }
  | { status: 'not-found' };

/** Requires the room lock. */
async function joinRoom(connection: Connection, upload: Upload): Promise<UploadResult> {
  const statements = getStatements(connection);
  const markers = await statements.selectMarker.execute(upload);
  if (markers.length > 0) return 'member-left';

  // Deleted rather than left uncounted: `updateLiveBlob` takes no room lock, so one that began
  // just before a blob expired could otherwise renew it after its slot was reassigned.
  await statements.deleteExpiredBlobsInRoom.execute(upload);
  const otherMembers = await statements.selectOtherMembers.execute(upload);
  if (otherMembers.length >= MAX_MEMBERS) return 'room-full';

  const { rowCount } = await statements.upsertBlob.execute(upload);
  return rowCount === 1 ? 'stored' : 'stale-sequence';
}

@Injectable()
export class RoomsService {
  constructor(private readonly database: DatabaseService) {}

  fetchRoom(roomId: Buffer, ifNoneMatch: string | undefined): Promise<FetchResult> {
    return this.database.runOperation(async (connection) => {
      const statements = getStatements(connection);
      if (ifNoneMatch) {
        const digests = await statements.selectDigests.execute({ roomId });
        if (digests.length === 0) return { status: 'not-found' };
        const etag = computeEtag(digests);
        if (matchesEtag(ifNoneMatch, etag)) return { status: 'not-modified', etag };
      }

      // The ETag is computed from these rows, as the room may have changed since the query above.
      const blobs = await statements.selectBlobs.execute({ roomId });
      if (blobs.length === 0) return { status: 'not-found' };
      return { status: 'found', etag: computeEtag(blobs), room: new RoomDto(blobs) };
    });
  }

  storeBlob(upload: Upload): Promise<UploadResult> {
    return this.database.runOperation(async (connection) => {
      // Replacing a live blob leaves the member count as it is, so it needs no room lock.
      const { rowCount } = await getStatements(connection).updateLiveBlob.execute(upload);
      if (rowCount === 1) return 'stored';
      return runWithRoomLock(connection, upload.roomId, () => joinRoom(connection, upload));
    });
  }

  /** Leaves a marker even if nothing was stored: the first upload may still be in flight. */
  async leaveRoom(member: MemberKey): Promise<void> {
    await this.database.runOperation((connection) =>
      runWithRoomLock(connection, member.roomId, () =>
        getStatements(connection).upsertMarker.execute(member),
      ),
    );
  }
}
