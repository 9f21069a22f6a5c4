/** The camera and the clipboard as sources of an invite, and why the camera is not available. */
import type { LucideIcon } from 'lucide-react-native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/feedback';
import { AppText, Button, Icon, Touchable } from '@/components/ui';
import { Radii, Sizes, Spacing } from '@/constants/Layout';
import { useTheme } from '@/contexts/ThemeContext';
import { useQrScanner } from '@/hooks/rooms/useQrScanner';
import { usePasteText } from '@/hooks/rooms/useTextTransfer';

interface SourceTileProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

function SourceTile({ icon, label, onPress }: SourceTileProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors.sheet, borderColor: colors.rule }]}
    >
      <Icon icon={icon} size="bar" color="accent" />
      <AppText variant="button" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function CodeSources({ onText }: { onText: (text: string) => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const pasteText = usePasteText(onText);
  const { QrScanner, status, ...scanner } = useQrScanner();

  function finishScan(text: string): void {
    scanner.stopScan();
    onText(text);
  }

  if (status === 'scanning') {
    return (
      <>
        <View style={[styles.viewfinder, { backgroundColor: colors.wash }]}>
          <QrScanner onScan={finishScan} onError={scanner.reportFailure} />
        </View>
        <Button
          variant="secondary"
          icon={CameraOff}
          label={t('rooms.join.stopScan')}
          onPress={scanner.stopScan}
        />
      </>
    );
  }
  return (
    <>
      <View style={styles.tiles}>
        <SourceTile icon={ScanLine} label={t('rooms.join.scan')} onPress={scanner.startScan} />
        <SourceTile icon={ClipboardPaste} label={t('rooms.join.paste')} onPress={pasteText} />
      </View>
      {status === 'denied' && (
        <Notice
          isAlert
          icon={CameraOff}
          message={t('rooms.join.cameraDenied')}
          action={{ label: t('common.openSettings'), onPress: scanner.openSystemSettings }}
        />
      )}
      {status === 'failed' && (
        <Notice isAlert icon={CameraOff} message={t('rooms.join.cameraFailed')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: Spacing.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: Spacing.md,
    paddingHorizontal: Spacing.xs,
    paddingVertical: Spacing.side,
    borderRadius: Radii.button,
    borderWidth: Sizes.hairline,
  },
  label: { textAlign: 'center' },
  viewfinder: { width: '100%', aspectRatio: 1, overflow: 'hidden', borderRadius: Radii.card },
});
