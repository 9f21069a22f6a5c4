/** Subscribes to a value that a service holds in memory. */
import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import type { ChangeTopic } from '@/lib/db/changes';

/** `getValue` must return the same reference until `topic` is announced. */
export function useTopicValue<Value>(topic: ChangeTopic, getValue: () => Value): Value {
  const { changes } = useServices().context;
  const subscribe = useCallback(
    (listener: () => void) => changes.subscribe([topic], listener),
    [changes, topic],
  );
  return useSyncExternalStore(subscribe, getValue);
}
