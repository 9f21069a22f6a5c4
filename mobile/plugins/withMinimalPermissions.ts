/** Removes the capabilities that libraries declare by default and that the app does not use. */
import {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

const TELEMETRY_SERVICE =
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

/** From API level 33, `USE_EXACT_ALARM` takes the place of `SCHEDULE_EXACT_ALARM`. */
const withExactAlarmLimit: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    for (const { $: attributes } of mod.modResults.manifest['uses-permission'] ?? []) {
      if (attributes['android:name'] === 'android.permission.SCHEDULE_EXACT_ALARM') {
        Object.assign(attributes, { 'android:maxSdkVersion': '32' });
      }
    }
    return mod;
  });

/** The camera permission implies these features, which would hide the app from devices without them. */
const withOptionalCamera: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const features = ['android.hardware.camera', 'android.hardware.camera.autofocus'];
    mod.modResults.manifest['uses-feature'] = features.map((name) => ({
      $: { 'android:name': name, 'android:required': 'false' },
    }));
    return mod;
  });

/** The QR scanner's ML Kit uploads usage events through this service. Without it, they are dropped. */
const withoutTelemetryBackend: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const attributes = { 'android:name': TELEMETRY_SERVICE, 'tools:node': 'remove' };
    application.service = [
      ...(application.service ?? []).filter(({ $ }) => $['android:name'] !== TELEMETRY_SERVICE),
      { $: attributes },
    ];
    return mod;
  });

/** expo-notifications and expo-widgets both add it; local notifications do not need it. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

const withoutLiveActivities: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    delete mod.modResults.NSSupportsLiveActivities;
    delete mod.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return mod;
  });

const withMinimalPermissions: ConfigPlugin = (config) =>
  withPlugins(config, [
    withExactAlarmLimit,
    withOptionalCamera,
    withoutTelemetryBackend,
    withoutPushEntitlement,
    withoutLiveActivities,
  ]);

export default withMinimalPermissions;
