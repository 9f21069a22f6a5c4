/** Small capabilities of the phone that every feature uses. */
import type { Language } from '@/lib/domain/language';

export type Unsubscribe = () => void;

export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
}

/** Cryptographically secure randomness. */
export interface RandomSource {
  generateBytes(byteCount: number): Uint8Array;
  generateId(): string;
}

export interface AppLifecycle {
  onForeground(listener: () => void): Unsubscribe;
  onBackground(listener: () => void): Unsubscribe;
}

export interface DeviceLocale {
  getLanguage(): Language;
  /** ISO 3166-1 code, or null when the phone reports none. */
  getRegion(): string | null;
  /** A `getWeekday` index. */
  getFirstWeekday(): number;
}

export interface Haptics {
  playLightImpact(): Promise<void>;
}

export interface Logger {
  /** Records a failure. `error` must hold no diary text, key or secret. */
  logError(operation: string, error: unknown): void;
}
