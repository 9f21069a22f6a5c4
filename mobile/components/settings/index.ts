/** The Settings tab and its About pages. */
export { AboutScreen } from './AboutScreen';
export { LibrariesScreen } from './LibrariesScreen';
export { SettingsScreen } from './SettingsScreen';
