/**
 * After process death, Android restores the activity with its old intent and delivers a widget's
 * link through `onNewIntent` before the router listens. Storing it makes it the initial URL.
 */
import { CodeGenerator, withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

const ON_NEW_INTENT = `  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }`;

const withLatestIntent: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: ON_NEW_INTENT,
      anchor: /class MainActivity/,
      offset: 1,
      tag: 'latest-intent',
      comment: '  //',
    }).contents;
    return mod;
  });

export default withLatestIntent;
