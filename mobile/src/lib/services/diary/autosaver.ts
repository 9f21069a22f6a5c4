/** Saves text while it is typed: the first change at once, later ones at a bounded rate. */

export const AUTOSAVE_INTERVAL_MS = 500;

export interface Autosaver {
  scheduleSave: (text: string) => void;
  /** Saves any text that is waiting or that failed, and resolves to whether all text is stored. */
  flush: () => Promise<boolean>;
}

interface AutosaverOptions {
  /** Calls must take effect in the order in which they are made. */
  saveText: (text: string) => Promise<void>;
  onSaved: () => void;
  onFailed: (error: unknown) => void;
}

export function createAutosaver({ saveText, onSaved, onFailed }: AutosaverOptions): Autosaver {
  let latestText = '';
  let isDirty = false;
  let lastSave = Promise.resolve(true);
  let throttleTimer: ReturnType<typeof setTimeout> | undefined;

  async function saveLatestText(): Promise<boolean> {
    isDirty = false;
    try {
      await saveText(latestText);
      onSaved();
      return true;
    } catch (error) {
      isDirty = true;
      onFailed(error);
      return false;
    }
  }

  function flush(): Promise<boolean> {
    clearTimeout(throttleTimer);
    throttleTimer = undefined;
    if (isDirty) lastSave = saveLatestText();
    return lastSave;
  }

  function scheduleSave(text: string): void {
    latestText = text;
    isDirty = true;
    if (throttleTimer !== undefined) return;
    void flush();
    throttleTimer = setTimeout(() => void flush(), AUTOSAVE_INTERVAL_MS);
  }

  return { scheduleSave, flush };
}
