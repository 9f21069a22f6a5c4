/** What the parts of the room services share. */
import type { ServiceContext } from '@/lib/services/context';
import type { CredentialStore } from './credentialStore';
import type { UploadPlanner } from './uploadPlanner';

export interface RoomContext extends ServiceContext {
  credentialStore: CredentialStore;
  planner: UploadPlanner;
}
