/** The test doubles for invites. */
import type { InvitePorts } from '@/lib/ports/invites';

export function createInviteDoubles(): InvitePorts {
  return {};
}
