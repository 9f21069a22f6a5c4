/** The services of View Together. */
import type { Unsubscribe } from '@/lib/ports/device';
import type { ServiceContext } from '@/lib/services/context';
import { createCredentialStore } from './credentialStore';
import { createJoinService } from './joinService';
import { createMembershipService } from './membershipService';
import { createPreferenceService } from './preferenceService';
import type { RoomContext } from './roomContext';
import { createRoomPolling } from './roomPolling';
import { createRoomQueries } from './roomQueries';
import { createRoomSync } from './roomSync';
import { createSharingService } from './sharingService';
import { createUploadPlanner } from './uploadPlanner';

export function createRoomServices(serviceContext: ServiceContext) {
  const context: RoomContext = {
    ...serviceContext,
    credentialStore: createCredentialStore(serviceContext),
    planner: createUploadPlanner(serviceContext.platform.clock),
  };
  const sync = createRoomSync(context);
  const polling = createRoomPolling(context, sync);
  const joins = createJoinService(context);

  function start(): Unsubscribe {
    const stopSync = sync.start();
    return () => {
      polling.stop();
      stopSync();
    };
  }

  return {
    /** False in a build with no relay address. */
    hasRelay: context.platform.rooms.relay !== null,
    start,
    requestRun: sync.requestRun,
    waitUntilIdle: sync.waitUntilIdle,
    refreshRoom: sync.refreshRoom,
    watchRoom: polling.watchRoom,
    lookUpInvite: joins.lookUpInvite,
    prepareJoin: joins.prepareJoin,
    cancelJoin: joins.cancelJoin,
    ...createRoomQueries(context, sync),
    ...createMembershipService(context, sync),
    ...createSharingService(context, joins),
    ...createPreferenceService(context),
  };
}
