/** The button that starts the camera, the viewfinder, and why the camera is not available. */
import CameraOff from 'lucide-react-native/icons/camera-off';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/feedback';
import { Button } from '@/components/ui';
import { Radii } from '@/constants/Layout';
import { useTheme } from '@/contexts/ThemeContext';
import { useQrScanner } from '@/hooks/rooms/useQrScanner';

export function ScannerPanel({ onScan }: { onScan: (text: string) => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { QrScanner, status, startScan, stopScan, reportFailure, openSystemSettings } =
    useQrScanner();

  function finishScan(text: string): void {
    stopScan();
    onScan(text);
  }

  if (status === 'scanning') {
    return (
      <>
        <View style={[styles.viewfinder, { backgroundColor: colors.wash }]}>
          <QrScanner onScan={finishScan} onError={reportFailure} />
        </View>
        <Button
          variant="secondary"
          icon={CameraOff}
          label={t('rooms.join.stopScan')}
          onPress={stopScan}
        />
      </>
    );
  }
  return (
    <>
      {status === 'denied' && (
        <Notice
          isAlert
          icon={CameraOff}
          message={t('rooms.join.cameraDenied')}
          action={{ label: t('common.openSettings'), onPress: openSystemSettings }}
        />
      )}
      {status === 'failed' && (
        <Notice isAlert icon={CameraOff} message={t('rooms.join.cameraFailed')} />
      )}
      <Button
        variant="secondary"
        icon={ScanLine}
        label={t('rooms.join.scan')}
        onPress={startScan}
      />
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: { width: '100%', aspectRatio: 5 / 4, overflow: 'hidden', borderRadius: Radii.card },
});
