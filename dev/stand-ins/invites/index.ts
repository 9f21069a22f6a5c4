/** The browser stand-ins for invites. The browser's dialogs replace the system's prompts. */
import { systemClipboard } from '@/lib/platform/invites/clipboard';
import type { InvitePorts } from '@/lib/ports/invites';
import { ImageQrScanner } from './ImageQrScanner';

export function createInviteStandIns(): InvitePorts {
  let isCameraAllowed = false;
  return {
    clipboard: systemClipboard,
    async shareText(text) {
      window.prompt('On a phone, the share sheet opens with this text:', text);
    },
    async requestCameraPermission() {
      isCameraAllowed ||= window.confirm('Allow Galpi to use the camera?');
      return isCameraAllowed;
    },
    async openSystemSettings() {
      isCameraAllowed = window.confirm('System settings: allow Galpi to use the camera?');
    },
    QrScanner: ImageQrScanner,
  };
}
