/** The real adapters for invites. */
import { Camera } from 'expo-camera';
import { Linking, Share } from 'react-native';
import type { InvitePorts } from '@/lib/ports/invites';
import { CameraQrScanner } from './CameraQrScanner';
import { systemClipboard } from './clipboard';

export function createInvitePorts(): InvitePorts {
  return {
    clipboard: systemClipboard,
    async shareText(message) {
      await Share.share({ message });
    },
    requestCameraPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
    openSystemSettings: () => Linking.openSettings(),
    QrScanner: CameraQrScanner,
  };
}
