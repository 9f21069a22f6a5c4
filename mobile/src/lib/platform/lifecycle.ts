/** Foreground and background events. */
import { reloadAppAsync } from 'expo';
import { clearInitialURL } from 'expo-linking';
import { getCalendars } from 'expo-localization';
import { AppState, type AppStateStatus } from 'react-native';
import type { AppLifecycle, Unsubscribe } from '@/lib/ports/device';

function subscribeToStates(states: AppStateStatus[], listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => {
    if (states.includes(state)) listener();
  });
  return () => subscription.remove();
}

export const appLifecycle: AppLifecycle = {
  onForeground: (listener) => subscribeToStates(['active'], listener),
  // iOS can end an app from the switcher while it is only `inactive`.
  onBackground: (listener) => subscribeToStates(['inactive', 'background'], listener),
};

/** Hermes may keep the zone it started in, so local times are right again only after a reload. */
export function reloadOnTimeZoneChange(): void {
  const launchTimeZone = getCalendars()[0].timeZone;
  // A reload would otherwise open the last widget link again.
  subscribeToStates(['background'], clearInitialURL);
  appLifecycle.onForeground(() => {
    if (getCalendars()[0].timeZone !== launchTimeZone) void reloadAppAsync('Time zone changed');
  });
}
