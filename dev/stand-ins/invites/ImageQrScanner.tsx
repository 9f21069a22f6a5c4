/** The camera's stand-in: it reads the QR code in a chosen image. */
import jsQR from 'jsqr';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui';
import { Spacing } from '@/constants/Layout';
import { useTheme } from '@/contexts/ThemeContext';
import type { QrScannerProps } from '@/lib/ports/invites';

async function decodeQrCode(image: Blob): Promise<string | null> {
  const bitmap = await createImageBitmap(image);
  const { width, height } = bitmap;
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) throw new Error('The browser has no 2D canvas context');
  context.drawImage(bitmap, 0, 0);
  return jsQR(context.getImageData(0, 0, width, height).data, width, height)?.data ?? null;
}

export function ImageQrScanner({ onScan, onError }: QrScannerProps) {
  const { colors } = useTheme();
  const [message, setMessage] = useState('Camera stand-in: choose a picture of a QR code.');

  async function scanImage(image: Blob | undefined): Promise<void> {
    if (!image) return;
    const text = await decodeQrCode(image);
    if (text === null) setMessage('No QR code was found in that picture.');
    else onScan(text);
  }

  return (
    <View style={styles.viewfinder}>
      <AppText variant="note">{message}</AppText>
      <input
        type="file"
        accept="image/*"
        aria-label="Picture of a QR code"
        onChange={(event) => void scanImage(event.target.files?.[0]).catch(onError)}
        style={{ color: colors.ink, width: '100%' }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, justifyContent: 'center', gap: Spacing.md, padding: Spacing.section },
});
