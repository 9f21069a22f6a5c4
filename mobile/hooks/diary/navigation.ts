/** Opens Day Detail from a list, a card or a toast. */
import { router } from 'expo-router';
import { Keyboard } from 'react-native';
import type { DayKey } from '@/lib/domain/days';

export function openDay(date: DayKey): void {
  Keyboard.dismiss();
  router.navigate(`/day/${date}`);
}
