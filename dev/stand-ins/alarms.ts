/** The alarm stand-in: keeps its alarms over a reload and rings them in the page. */
import { createNanoEvents } from 'nanoevents';
import type { Alarm } from '@/lib/domain/alarms/alarmPlan';
import type { DayKey } from '@/lib/domain/days';
import type { AlarmPermission, AlarmScheduler } from '@/lib/ports/alarms';
import { addPendingAlarm } from '@/test/doubles/alarms';
import { devClock, devLifecycle } from './device';
import { devState } from './devState';

const POLL_INTERVAL_MS = 500;
const CHIME_FREQUENCY_HZ = 880;
const CHIME_SECONDS = 1.2;

const emitter = createNanoEvents<{ opened: (date: DayKey) => void }>();

function playChime(): void {
  const audio = new AudioContext();
  const oscillator = new OscillatorNode(audio, { frequency: CHIME_FREQUENCY_HZ });
  const volume = new GainNode(audio, { gain: 0.2 });
  volume.gain.exponentialRampToValueAtTime(0.001, CHIME_SECONDS);
  oscillator.connect(volume).connect(audio.destination);
  oscillator.onended = () => void audio.close();
  oscillator.start();
  oscillator.stop(CHIME_SECONDS);
}

function deliverDueAlarms(): void {
  const { pendingAlarms, deliveredAlarms, alarmPermission } = devState.get();
  const dueAlarms = pendingAlarms.filter((alarm) => alarm.fireAt <= devClock.now());
  if (dueAlarms.length === 0) return;
  devState.update({ pendingAlarms: pendingAlarms.filter((alarm) => !dueAlarms.includes(alarm)) });
  if (alarmPermission !== 'granted') return;
  devState.update({ deliveredAlarms: [...deliveredAlarms, ...dueAlarms] });
  playChime();
}

/** Acts as if the owner changed the permission in the system settings and came back. */
export function setAlarmPermission(alarmPermission: AlarmPermission): void {
  devState.update({ alarmPermission });
  devLifecycle.enterForeground();
}

export function dismissNotifications(): void {
  devState.update({ deliveredAlarms: [] });
}

export function tapNotification(alarm: Alarm): void {
  dismissNotifications();
  emitter.emit('opened', alarm.date);
}

export function createAlarmStandIn(): AlarmScheduler {
  setInterval(deliverDueAlarms, POLL_INTERVAL_MS);
  // Registered before the app's listeners, so a jump of the clock rings what it skipped over.
  devLifecycle.onForeground(deliverDueAlarms);
  const getPendingAlarms = () => devState.get().pendingAlarms;

  return {
    configureChannel: async () => {},
    getPermission: async () => devState.get().alarmPermission,
    async requestPermission() {
      devState.update({ alarmPermission: 'granted' });
      return 'granted';
    },
    async openSystemSettings() {
      setAlarmPermission(
        window.confirm('System settings: allow notifications from Galpi?') ? 'granted' : 'denied',
      );
    },
    listScheduledIds: async () => getPendingAlarms().map((alarm) => alarm.id),
    schedule: async (alarm) =>
      devState.update({
        pendingAlarms: addPendingAlarm(getPendingAlarms(), alarm, devClock.now()),
      }),
    cancel: async (alarmId) =>
      devState.update({ pendingAlarms: getPendingAlarms().filter(({ id }) => id !== alarmId) }),
    removeAll: async () => devState.update({ pendingAlarms: [], deliveredAlarms: [] }),
    onOpened: (listener) => emitter.on('opened', listener),
  };
}
