/** The Android permissions that the app adds, and those it removes from its libraries' manifests. */

/** Without one of these, expo-notifications falls back to alarms that the system may delay. */
export const ANDROID_PERMISSIONS = [
  'android.permission.USE_EXACT_ALARM',
  'android.permission.SCHEDULE_EXACT_ALARM',
];

export const BLOCKED_ANDROID_PERMISSIONS = [
  // Expo's project template.
  'android.permission.SYSTEM_ALERT_WINDOW',
  // expo-file-system, expo-image and expo-image-picker. The system pickers need neither.
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // expo-network, for `getIpAddressAsync` only.
  'android.permission.ACCESS_WIFI_STATE',
  // WorkManager. The widget task never runs as a foreground service.
  'android.permission.FOREGROUND_SERVICE',
  // expo-notifications: push messages, and expo-application's install referrer.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // expo-notifications: ShortcutBadger's icon badges.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];
