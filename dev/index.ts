/** The browser's entry point: the same app as on the phone, on stand-ins, beside the dev panel. */
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createApp } from '@/createApp';
import { exposeTestApi } from './testApi';
import { mountDevPanel } from './panel/mountDevPanel';
import { createDevPlatform } from './stand-ins';

const platform = createDevPlatform();
document.documentElement.lang = platform.locale.getLanguage();

registerRootComponent(
  createApp(platform, (services) => {
    mountDevPanel(services);
    exposeTestApi(services);
  }),
);
