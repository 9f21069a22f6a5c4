/** Writing and listing entries. */
export { AlarmBanner } from './AlarmBanner';
export { EntryList } from './EntryList';
export { EntryTime } from './EntryTime';
export { QuickEntry, type QuickEntryHandle } from './QuickEntry';
