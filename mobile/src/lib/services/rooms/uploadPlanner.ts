/** Reads from the database what a room should hold now. */
import { findBusyHours } from '@/lib/db/busyHoursStore';
import type { Session } from '@/lib/db/database';
import { listEntries } from '@/lib/db/entryStore';
import type { Interval } from '@/lib/domain/rooms/intervals';
import type { Room } from '@/lib/domain/rooms/room';
import { getSharePeriod, type ShareSources } from '@/lib/domain/rooms/share';
import { getSourceDays } from '@/lib/domain/rooms/shareRows';
import { planUpload, type UploadPlan } from '@/lib/domain/rooms/uploadPlan';
import type { Clock } from '@/lib/ports/device';

export async function readShareSources(
  session: Session,
  room: Room,
  period: Interval,
): Promise<ShareSources> {
  return {
    entries: await listEntries(session, getSourceDays(period)),
    busyHours: room.sharesBusyHours ? await findBusyHours(session) : null,
  };
}

export function createUploadPlanner(clock: Clock) {
  // No Undo survives a restart.
  let undoDismissedAt = clock.now();
  return {
    /** Makes every addition saved so far due at once. */
    releaseAdditions(): void {
      undoDismissedAt = clock.now();
    },
    async readPlan(session: Session, room: Room): Promise<UploadPlan> {
      const now = clock.now();
      const sources = await readShareSources(session, room, getSharePeriod(now));
      return planUpload({ ...sources, room, now, undoDismissedAt });
    },
  };
}

export type UploadPlanner = ReturnType<typeof createUploadPlanner>;
