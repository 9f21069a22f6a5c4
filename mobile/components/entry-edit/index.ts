/** Entry Edit. */
export { EntryEditor } from './EntryEditor';
export { StoredEntryEditor } from './StoredEntryEditor';
