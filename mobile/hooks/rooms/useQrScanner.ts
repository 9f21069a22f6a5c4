/** The camera's state on the join screen. Permission is requested only when a scan is started. */
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { usePlatform } from '@/hooks/usePlatform';

type ScannerStatus = 'idle' | 'scanning' | 'denied' | 'failed';

export function useQrScanner() {
  const { invites, logger } = usePlatform();
  const [status, setStatus] = useState<ScannerStatus>('idle');

  function handleError(error: unknown): void {
    logger.logError('start camera', error);
    setStatus('failed');
  }

  function startScan(): void {
    Keyboard.dismiss();
    invites
      .requestCameraPermission()
      .then((isGranted) => setStatus(isGranted ? 'scanning' : 'denied'), handleError);
  }

  function openSystemSettings(): void {
    setStatus('idle');
    invites.openSystemSettings().catch(handleError);
  }

  return {
    QrScanner: invites.QrScanner,
    status,
    startScan,
    stopScan: () => setStatus('idle'),
    reportFailure: () => setStatus('failed'),
    openSystemSettings,
  };
}
