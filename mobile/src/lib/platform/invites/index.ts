/** The real adapters for invites. */
import type { InvitePorts } from '@/lib/ports/invites';

export function createInvitePorts(): InvitePorts {
  return {};
}
