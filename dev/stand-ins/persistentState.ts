/** State that a stand-in keeps in localStorage, so that it survives a reload. */
import { createNanoEvents } from 'nanoevents';
import type { Unsubscribe } from '@/lib/ports/device';

export interface PersistentState<State> {
  get: () => State;
  update: (patch: Partial<State>) => void;
  subscribe: (listener: () => void) => Unsubscribe;
}

/** Stored under `galpi-dev.<name>`. `get` and `subscribe` fit `useSyncExternalStore`. */
export function createPersistentState<State extends object>(
  name: string,
  defaults: State,
): PersistentState<State> {
  const storageKey = `galpi-dev.${name}`;
  const emitter = createNanoEvents<{ change: () => void }>();
  let state = {
    ...defaults,
    ...(JSON.parse(localStorage.getItem(storageKey) ?? '{}') as Partial<State>),
  };
  return {
    get: () => state,
    subscribe: (listener) => emitter.on('change', listener),
    update(patch) {
      state = { ...state, ...patch };
      localStorage.setItem(storageKey, JSON.stringify(state));
      emitter.emit('change');
    },
  };
}
