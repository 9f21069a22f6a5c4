/** The simulated phone's system state. Browser tests seed it before the first launch. */
import type { Alarm } from '@/lib/domain/alarms/alarmPlan';
import type { AlarmPermission } from '@/lib/ports/alarms';
import { createPersistentState } from './persistentState';

export interface DevState {
  /** Added to the real time. */
  clockOffsetMs: number;
  alarmPermission: AlarmPermission;
  pendingAlarms: Alarm[];
  /** Alarms that have rung and are not yet tapped or dismissed. */
  deliveredAlarms: Alarm[];
  /** Takes precedence over `EXPO_PUBLIC_RELAY_URL`. */
  relayUrl: string | null;
}

export const devState = createPersistentState<DevState>('system', {
  clockOffsetMs: 0,
  alarmPermission: 'undetermined',
  pendingAlarms: [],
  deliveredAlarms: [],
  relayUrl: null,
});

export const getDevState = devState.get;
