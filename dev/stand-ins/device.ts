/** A clock that can be set, a lifecycle that follows the tab, and the browser's locale. */
import { BackHandler } from 'react-native';
import { DAYS_PER_WEEK } from '@/lib/domain/days';
import { deviceLocale } from '@/lib/platform/device';
import type { Clock, DeviceLocale } from '@/lib/ports/device';
import { createManualLifecycle } from '@/test/doubles/device';
import { devState } from './devState';

type LocaleWithWeekInfo = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

export const devClock: Clock = { now: () => Date.now() + devState.get().clockOffsetMs };

export const devLifecycle = createManualLifecycle();

document.addEventListener('visibilitychange', () => {
  if (document.hidden) devLifecycle.enterBackground();
  else devLifecycle.enterForeground();
});

// A browser has no hardware back button, and react-native-web logs an error for each listener.
BackHandler.addEventListener = () => ({ remove: () => {} });

export const browserLocale: DeviceLocale = {
  ...deviceLocale,
  // expo-localization reads `Intl.Locale.weekInfo`, which Chromium has replaced with a method.
  getFirstWeekday() {
    const locale = new Intl.Locale(navigator.language) as LocaleWithWeekInfo;
    return (locale.getWeekInfo?.().firstDay ?? 0) % DAYS_PER_WEEK;
  },
};

/** Acts as if the owner changed the time in the system settings and came back. */
export function setDevTime(instant: number): void {
  devState.update({ clockOffsetMs: instant - Date.now() });
  devLifecycle.enterForeground();
}
