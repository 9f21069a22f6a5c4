/** An in-memory scheduler that records its calls and enforces the phone's limits. */
import { createNanoEvents } from 'nanoevents';
import type { Alarm } from '@/lib/domain/alarms/alarmPlan';
import type { DayKey } from '@/lib/domain/days';
import type { AlarmPermission, AlarmScheduler } from '@/lib/ports/alarms';
import type { Clock } from '@/lib/ports/device';

const IOS_PENDING_LIMIT = 64;

interface RecordingAlarmScheduler extends AlarmScheduler {
  permission: AlarmPermission;
  /** What the owner answers at the permission prompt. */
  promptAnswer: AlarmPermission;
  pending: Alarm[];
  /** Method names with their argument, such as `cancel entry-1`. */
  calls: string[];
  tapNotification(date: DayKey): void;
}

/** Returns `pending` with `alarm` added or replaced, or throws where a phone would misbehave. */
export function addPendingAlarm(pending: Alarm[], alarm: Alarm, now: number): Alarm[] {
  if (alarm.fireAt <= now) throw new Error(`fireAt ${alarm.fireAt} is not after now ${now}`);
  const others = pending.filter(({ id }) => id !== alarm.id);
  if (others.length >= IOS_PENDING_LIMIT) {
    throw new Error(`More than ${IOS_PENDING_LIMIT} pending notifications`);
  }
  return [...others, alarm].sort((left, right) => left.fireAt - right.fireAt);
}

export function createRecordingAlarmScheduler(clock: Clock): RecordingAlarmScheduler {
  const emitter = createNanoEvents<{ opened: (date: DayKey) => void }>();
  const scheduler: RecordingAlarmScheduler = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    pending: [],
    calls: [],
    configureChannel: async () => void scheduler.calls.push('configureChannel'),
    getPermission: async () => scheduler.permission,
    async requestPermission() {
      scheduler.calls.push('requestPermission');
      scheduler.permission = scheduler.promptAnswer;
      return scheduler.permission;
    },
    openSystemSettings: async () => void scheduler.calls.push('openSystemSettings'),
    listScheduledIds: async () => scheduler.pending.map(({ id }) => id),
    async schedule(alarm) {
      scheduler.calls.push(`schedule ${alarm.id}`);
      scheduler.pending = addPendingAlarm(scheduler.pending, alarm, clock.now());
    },
    async cancel(alarmId) {
      scheduler.calls.push(`cancel ${alarmId}`);
      scheduler.pending = scheduler.pending.filter(({ id }) => id !== alarmId);
    },
    async removeAll() {
      scheduler.calls.push('removeAll');
      scheduler.pending = [];
    },
    onOpened: (listener) => emitter.on('opened', listener),
    tapNotification: (date) => emitter.emit('opened', date),
  };
  return scheduler;
}
