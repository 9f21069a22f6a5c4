/** Announces what changed, so that screens, alarms, rooms and widgets can re-read it. */
import { createNanoEvents } from 'nanoevents';
import type { Unsubscribe } from '@/lib/ports/device';

export const DATABASE_TOPICS = [
  'entries',
  'photos',
  'summaries',
  'memos',
  'retrospectives',
  'rooms',
  'roomMembers',
  'busyHours',
] as const;

export type ChangeTopic = (typeof DATABASE_TOPICS)[number] | 'settings' | 'alarms' | 'roomSync';

export interface ChangeBus {
  announce(topics: readonly ChangeTopic[]): void;
  /** Calls `listener` once for each announcement that includes any of `topics`. */
  subscribe(topics: readonly ChangeTopic[], listener: () => void): Unsubscribe;
  subscribeToAll(listener: (topics: readonly ChangeTopic[]) => void): Unsubscribe;
}

export function createChangeBus(): ChangeBus {
  const emitter = createNanoEvents<{ change: (topics: readonly ChangeTopic[]) => void }>();
  return {
    announce: (topics) => emitter.emit('change', topics),
    subscribe: (topics, listener) =>
      emitter.on('change', (changedTopics) => {
        if (changedTopics.some((topic) => topics.includes(topic))) listener();
      }),
    subscribeToAll: (listener) => emitter.on('change', listener),
  };
}
