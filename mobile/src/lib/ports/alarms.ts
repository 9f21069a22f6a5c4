/** Local notifications. Policy lives in the alarm service; an adapter only carries it out. */
import type { Alarm } from '@/lib/domain/alarms/alarmPlan';
import type { DayKey } from '@/lib/domain/days';
import type { Unsubscribe } from './device';

export type AlarmPermission = 'undetermined' | 'granted' | 'denied';

export interface AlarmScheduler {
  /** Creates or renames the Android channel. Must precede `requestPermission`. */
  configureChannel(channelName: string): Promise<void>;
  getPermission(): Promise<AlarmPermission>;
  requestPermission(): Promise<AlarmPermission>;
  openSystemSettings(): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Replaces a scheduled alarm with the same `id`. `fireAt` must be in the future. */
  schedule(alarm: Alarm): Promise<void>;
  cancel(alarmId: string): Promise<void>;
  /** Removes every scheduled and every delivered notification. */
  removeAll(): Promise<void>;
  /** Reports each tapped notification once, including the one that launched the app. */
  onOpened(listener: (date: DayKey) => void): Unsubscribe;
}
