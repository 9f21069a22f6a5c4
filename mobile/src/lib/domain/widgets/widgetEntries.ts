/** Fits a day's entries to the little space that a widget has. */
import type { Entry } from '@/lib/domain/entries';
import type { WidgetEntry } from './snapshot';

/** In code points. More than the widest widget shows on one line. */
const MAX_TITLE_LENGTH = 80;

/** Undone entries come first, so that done ones are the first to be left out. */
export function selectEntries(entries: readonly Entry[], limit: number): Entry[] {
  const undoneEntries = entries.filter((entry) => !entry.done);
  const doneEntries = entries.filter((entry) => entry.done);
  return [...undoneEntries, ...doneEntries].slice(0, limit);
}

export function toWidgetEntry({ text, done }: Entry): WidgetEntry {
  const singleLine = text.normalize('NFC').replace(/\s+/g, ' ');
  return { title: Array.from(singleLine).slice(0, MAX_TITLE_LENGTH).join(''), done };
}
