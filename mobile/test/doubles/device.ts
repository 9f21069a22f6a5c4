/** A settable clock and a lifecycle whose events are emitted by hand. */
import { createNanoEvents } from 'nanoevents';

export function createManualClock(initialTime: number) {
  let time = initialTime;
  return {
    now: () => time,
    setTime: (instant: number) => void (time = instant),
    advanceBy: (durationMs: number) => void (time += durationMs),
  };
}

export function createManualLifecycle() {
  const emitter = createNanoEvents<{ foreground: () => void; background: () => void }>();
  return {
    onForeground: (listener: () => void) => emitter.on('foreground', listener),
    onBackground: (listener: () => void) => emitter.on('background', listener),
    enterForeground: () => emitter.emit('foreground'),
    enterBackground: () => emitter.emit('background'),
  };
}
