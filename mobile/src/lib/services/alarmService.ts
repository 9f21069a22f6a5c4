/** Makes the scheduled notifications match the database. Nothing else schedules an alarm. */
import type { Session } from '@/lib/db/database';
import { listAlarmDates, listEntries } from '@/lib/db/entryStore';
import { MAX_SCHEDULED_ALARMS, planAlarms, type Alarm } from '@/lib/domain/alarms/alarmPlan';
import { addDays, MINUTE_MS, toDayKey } from '@/lib/domain/days';
import type { Entry } from '@/lib/domain/entries';
import type { AlarmPermission } from '@/lib/ports/alarms';
import { createAlarmTexts } from './alarmTexts';
import type { ServiceContext } from './context';
import { createReconciler } from './reconciler';

/** The system may deliver a due alarm late; cancelling it in that interval would silence it. */
const DELIVERY_GRACE_MS = 10 * MINUTE_MS;

/** Reads only as many days as the nearest alarms can come from. */
async function listCandidateEntries(session: Session, now: number): Promise<Entry[]> {
  const today = toDayKey(now);
  // An offset can move tomorrow's alarm into the past; from the day after, every alarm is pending.
  const firstPendingDay = addDays(today, 2);
  const dates = await listAlarmDates(session, firstPendingDay, MAX_SCHEDULED_ALARMS + 1);
  // One more day, because an offset can move its alarms before midnight.
  return listEntries(session, { from: today, to: addDays(dates.at(-1) ?? firstPendingDay, 1) });
}

function isSameAlarm(left: Alarm | undefined, right: Alarm): boolean {
  return JSON.stringify(left) === JSON.stringify(right);
}

export function createAlarmService(context: ServiceContext) {
  const { database, changes, i18n, platform } = context;
  const { alarms: scheduler, clock } = platform;
  // Empty at launch, so a cold start schedules everything again: a force-stop on Android clears
  // the alarms while the library still lists them.
  const scheduledAlarms = new Map<string, Alarm>();
  let isBlocked = false;

  async function cancelObsoleteAlarms(plannedAlarms: Alarm[]): Promise<void> {
    const plannedIds = new Set(plannedAlarms.map((alarm) => alarm.id));
    const listedIds = new Set(await scheduler.listScheduledIds());
    for (const id of scheduledAlarms.keys()) {
      if (!listedIds.has(id)) scheduledAlarms.delete(id);
    }
    for (const id of listedIds) {
      if (plannedIds.has(id) || isAwaitingDelivery(id)) continue;
      await scheduler.cancel(id);
      scheduledAlarms.delete(id);
    }
  }

  function isAwaitingDelivery(alarmId: string): boolean {
    const alarm = scheduledAlarms.get(alarmId);
    if (!alarm) return false;
    const overdueMs = clock.now() - alarm.fireAt;
    return overdueMs >= 0 && overdueMs < DELIVERY_GRACE_MS;
  }

  async function scheduleChangedAlarms(plannedAlarms: Alarm[]): Promise<void> {
    for (const alarm of plannedAlarms) {
      // The permission prompt may have been open while `fireAt` passed.
      if (isSameAlarm(scheduledAlarms.get(alarm.id), alarm) || alarm.fireAt <= clock.now())
        continue;
      try {
        await scheduler.schedule(alarm);
        scheduledAlarms.set(alarm.id, alarm);
      } catch (error) {
        // One refused alarm must not silence the later ones. The next run tries it again.
        platform.logger.logError('schedule an alarm', error);
      }
    }
  }

  async function obtainPermission(): Promise<AlarmPermission> {
    await scheduler.configureChannel(i18n.t('alarms.channelName'));
    const permission = await scheduler.getPermission();
    return permission === 'undetermined' ? scheduler.requestPermission() : permission;
  }

  function setBlocked(blocked: boolean): void {
    if (blocked === isBlocked) return;
    isBlocked = blocked;
    changes.announce(['alarms']);
  }

  async function reconcile(): Promise<void> {
    const now = clock.now();
    const entries = await database.read((session) => listCandidateEntries(session, now));
    const plannedAlarms = planAlarms(entries, now, createAlarmTexts(i18n.t));
    await cancelObsoleteAlarms(plannedAlarms);
    // The owner is asked only once there is an alarm to ring.
    setBlocked(plannedAlarms.length > 0 && (await obtainPermission()) !== 'granted');
    if (isBlocked) scheduledAlarms.clear();
    else await scheduleChangedAlarms(plannedAlarms);
  }

  return {
    ...createReconciler(context, { operation: 'reconcile alarms', topics: ['entries'], reconcile }),
    /** True when an alarm is due to ring but notifications are not permitted. */
    areAlarmsBlocked: () => isBlocked,
    openSystemSettings: () => scheduler.openSystemSettings(),
  };
}
