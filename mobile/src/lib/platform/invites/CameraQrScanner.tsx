/** Reads QR codes with the back camera. */
import { CameraView, type BarcodeSettings } from 'expo-camera';
import { StyleSheet } from 'react-native';
import type { QrScannerProps } from '@/lib/ports/invites';

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };

export function CameraQrScanner({ onScan, onError }: QrScannerProps) {
  return (
    <CameraView
      facing="back"
      barcodeScannerSettings={QR_ONLY}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
