/** What screens need to know about alarms. */
import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { usePlatform } from './usePlatform';
import { useTopicValue } from './useTopicValue';

export function useAlarmPermission() {
  const { alarms } = useServices();
  return {
    areAlarmsBlocked: useTopicValue('alarms', alarms.areAlarmsBlocked),
    openSystemSettings: () => void alarms.openSystemSettings(),
  };
}

/** Opens the day of each tapped notification. */
export function useNotificationNavigation(): void {
  const { alarms } = usePlatform();
  const router = useRouter();
  useEffect(() => alarms.onOpened((date) => router.navigate(`/day/${date}`)), [alarms, router]);
}
