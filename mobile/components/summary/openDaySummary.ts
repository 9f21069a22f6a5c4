/** Opens Day Summary, which generates a draft when the day has no saved text. */
import { router } from 'expo-router';
import { Keyboard } from 'react-native';
import type { DayKey } from '@/lib/domain/days';

export function openDaySummary(date: DayKey): void {
  Keyboard.dismiss();
  router.navigate(`/summary/${date}`);
}
