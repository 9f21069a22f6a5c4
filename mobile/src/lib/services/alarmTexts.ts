/** The wording of notifications. */
import type { TFunction } from 'i18next';
import type { AlarmTexts } from '@/lib/domain/alarms/alarmPlan';
import { formatEntryTime } from '@/locales/formats';

export function createAlarmTexts(t: TFunction): AlarmTexts {
  return {
    describeEntry(entry) {
      const time = formatEntryTime(entry, t);
      return entry.alarmOffsetMin
        ? t('alarms.startsSoon', { time, minutes: entry.alarmOffsetMin })
        : t('alarms.startsNow', { time });
    },
    refillNotice: { title: t('alarms.refillTitle'), body: t('alarms.refillBody') },
  };
}
