/** The ways in which an invite code leaves and reaches the phone. */
import type { ComponentType } from 'react';

export interface QrScannerProps {
  /** May be called repeatedly while a code stays in view. */
  onScan: (text: string) => void;
  /** The camera could not be started. */
  onError: () => void;
}

export interface TextClipboard {
  /** Empty when the clipboard holds no text or the owner refuses access to it. */
  readText: () => Promise<string>;
  writeText: (text: string) => Promise<void>;
}

export interface InvitePorts {
  clipboard: TextClipboard;
  /** Opens the system's share sheet. It resolves the same whether or not the text was sent. */
  shareText: (text: string) => Promise<void>;
  /** Prompts only while the system still allows it. Resolves with true when access is granted. */
  requestCameraPermission: () => Promise<boolean>;
  openSystemSettings: () => Promise<void>;
  /** A viewfinder that fills its parent. The camera runs for as long as it is mounted. */
  QrScanner: ComponentType<QrScannerProps>;
}
