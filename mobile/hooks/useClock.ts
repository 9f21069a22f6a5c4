/** The current time, for screens that stay open while it passes. */
import { useCallback, useSyncExternalStore } from 'react';
import { MINUTE_MS, toDayKey, type DayKey } from '@/lib/domain/days';
import type { Unsubscribe } from '@/lib/ports/device';
import type { Platform } from '@/lib/ports/platform';
import { usePlatform } from './usePlatform';

function subscribeToMinutes({ clock, lifecycle }: Platform, listener: () => void): Unsubscribe {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleTick(): void {
    timer = setTimeout(handleTick, MINUTE_MS - (clock.now() % MINUTE_MS));
  }
  function handleTick(): void {
    clearTimeout(timer);
    scheduleTick();
    listener();
  }

  scheduleTick();
  // Timers are suspended in the background.
  const unsubscribe = lifecycle.onForeground(handleTick);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

/** Evaluates `select` each minute and renders again only when its result changes. */
export function useClockValue<Value extends string | number | boolean | null>(
  select: (now: number) => Value,
): Value {
  const platform = usePlatform();
  const subscribe = useCallback(
    (listener: () => void) => subscribeToMinutes(platform, listener),
    [platform],
  );
  return useSyncExternalStore(subscribe, () => select(platform.clock.now()));
}

export function useToday(): DayKey {
  return useClockValue(toDayKey);
}

/** The instant at which the current minute began. */
export function useCurrentMinute(): number {
  return useClockValue((now) => now - (now % MINUTE_MS));
}
