/** Installs `WidgetRefreshReceiver.java`, because Android's periodic update ignores midnight. */
import {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withMainApplication,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { withAndroidCopy } from './projectFiles';

const RECEIVER_CLASS = 'app.galpi.widgets.WidgetRefreshReceiver';

// All three are exempt from Android's limits on implicit broadcasts.
const SYSTEM_ACTIONS = [
  'android.intent.action.TIME_SET',
  'android.intent.action.TIMEZONE_CHANGED',
  'android.intent.action.LOCALE_CHANGED',
];

const withReceiverSource: ConfigPlugin = (config) =>
  withAndroidCopy(config, {
    path: `java/${RECEIVER_CLASS.replaceAll('.', '/')}.java`,
    source: 'plugins/WidgetRefreshReceiver.java',
  });

const withReceiverDeclaration: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.receiver = [
      ...(application.receiver ?? []).filter(({ $ }) => $['android:name'] !== RECEIVER_CLASS),
      {
        $: { 'android:name': RECEIVER_CLASS, 'android:exported': 'false' },
        'intent-filter': [
          { action: SYSTEM_ACTIONS.map((name) => ({ $: { 'android:name': name } })) },
        ],
      },
    ];
    return mod;
  });

/** A reboot or a force-stop clears the alarm, so each process start schedules it again. */
const withInitialAlarm: ConfigPlugin = (config) =>
  withMainApplication(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: `    ${RECEIVER_CLASS}.scheduleMidnightAlarm(this)`,
      anchor: /super\.onCreate\(\)/,
      offset: 1,
      tag: 'widget-refresh',
      comment: '    //',
    }).contents;
    return mod;
  });

const withWidgetRefresh: ConfigPlugin = (config) =>
  withPlugins(config, [withReceiverSource, withReceiverDeclaration, withInitialAlarm]);

export default withWidgetRefresh;
