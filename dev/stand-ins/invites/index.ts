/** The browser stand-ins for invites. */
import type { InvitePorts } from '@/lib/ports/invites';

export function createInviteStandIns(): InvitePorts {
  return {};
}
