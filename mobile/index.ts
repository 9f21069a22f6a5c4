/** The phone's entry point: builds the real platform and hands it to the app. */
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createApp } from '@/createApp';
import { createPhonePlatform } from '@/lib/platform';

void preventAutoHideAsync();
registerRootComponent(createApp(createPhonePlatform()));
