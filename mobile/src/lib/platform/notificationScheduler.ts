/** Alarms as local notifications, on expo-notifications. */
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { isDayKey, type DayKey } from '@/lib/domain/days';
import type { AlarmScheduler } from '@/lib/ports/alarms';
import type { Unsubscribe } from '@/lib/ports/device';
import type { KeyValueStore } from '@/lib/ports/storage';

const CHANNEL_ID = 'alarms';
const PROMPT_SHOWN_KEY = 'galpi.notificationPromptShown';

// Without this, a notification that fires while the app is open is neither shown nor heard.
const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

function subscribeToTaps(listener: (date: DayKey) => void): Unsubscribe {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    // The library would report the same tap again to the next subscriber.
    Notifications.clearLastNotificationResponse();
    const date = response.notification.request.content.data?.date;
    if (typeof date === 'string' && isDayKey(date)) listener(date);
  }

  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

/** `store` remembers whether the permission prompt has been shown. */
export function createNotificationScheduler(store: KeyValueStore): AlarmScheduler {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  return {
    async configureChannel(channelName) {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: channelName,
        importance: Notifications.AndroidImportance.HIGH,
        enableVibrate: true,
      });
    },

    async getPermission() {
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) return 'granted';
      // Android 13 reports the same status before the first prompt as after one refusal.
      const wasPromptShown = (await store.getItem(PROMPT_SHOWN_KEY)) !== null;
      return canAskAgain && !wasPromptShown ? 'undetermined' : 'denied';
    },

    async requestPermission() {
      const { granted } = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      await store.setItem(PROMPT_SHOWN_KEY, 'true');
      return granted ? 'granted' : 'denied';
    },

    async listScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },

    async schedule({ id, title, body, date, fireAt }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { date }, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: CHANNEL_ID,
        },
      });
    },

    cancel: (alarmId) => Notifications.cancelScheduledNotificationAsync(alarmId),

    async removeAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },

    openSystemSettings: () => Linking.openSettings(),
    onOpened: subscribeToTaps,
  };
}
