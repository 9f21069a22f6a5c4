/** The test doubles for invites: a clipboard in memory, and a camera that is denied. */
import type { InvitePorts } from '@/lib/ports/invites';

export function createInviteDoubles(): InvitePorts {
  let clipboardText = '';
  return {
    clipboard: {
      readText: async () => clipboardText,
      async writeText(text) {
        clipboardText = text;
      },
    },
    shareText: async () => {},
    requestCameraPermission: async () => false,
    openSystemSettings: async () => {},
    QrScanner: () => null,
  };
}
