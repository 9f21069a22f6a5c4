/** The URLs through which a widget opens the app. */
import type { DayKey } from '@/lib/domain/days';

export const TODAY_URL = 'galpi:///';
export const COMPOSE_URL = 'galpi:///?compose=1';

export function buildDayUrl(date: DayKey): string {
  return `galpi:///day/${date}`;
}
