/** Excludes all app data from backup. Since Android 12, `allowBackup` leaves device transfer on. */
import { AndroidConfig, withAndroidManifest, XML, type ConfigPlugin } from 'expo/config-plugins';
import { withAndroidFile } from './projectFiles';

// Excluding `root` does not exclude the other domains, although they lie inside it.
const STORAGE_DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
];

const EXCLUDE_ALL = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };

const withDataExtractionRules: ConfigPlugin = (config) => {
  config = withAndroidFile(config, {
    path: 'res/xml/data_extraction_rules.xml',
    contents: XML.format({
      'data-extraction-rules': { 'cloud-backup': EXCLUDE_ALL, 'device-transfer': EXCLUDE_ALL },
    }),
  });
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    application.$['android:fullBackupContent'] = 'false';
    return mod;
  });
};

export default withDataExtractionRules;
