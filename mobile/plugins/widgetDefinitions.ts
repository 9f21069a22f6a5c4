/** The widgets that each system's picker offers. */
import type { Widget } from 'react-native-android-widget';
import type { WidgetName } from '@/widgets/names';
import { NATIVE_LOCALES } from './nativeLocales';

const ANDROID_DEFAULTS = {
  resizeMode: 'horizontal|vertical',
  targetCellWidth: 4,
  // Android's shortest period. It covers a missed midnight alarm.
  updatePeriodMillis: 30 * 60_000,
} as const;

// The library marks its own description strings as untranslatable, so they only refer to ours.
export const ANDROID_WIDGETS: (Widget & { name: WidgetName })[] = [
  {
    ...ANDROID_DEFAULTS,
    name: 'TodayWidget',
    label: '@string/widget_today_label',
    description: '@string/widget_today_summary',
    previewImage: './assets/widget-previews/en/TodayWidget.png',
    minWidth: '110dp',
    minHeight: '110dp',
    targetCellHeight: 2,
  },
  {
    ...ANDROID_DEFAULTS,
    name: 'MonthWidget',
    label: '@string/widget_month_label',
    description: '@string/widget_month_summary',
    previewImage: './assets/widget-previews/en/MonthWidget.png',
    minWidth: '250dp',
    minHeight: '250dp',
    targetCellHeight: 4,
  },
];

/** One widget in three sizes, which share one timeline. */
export const IOS_WIDGETS = [
  {
    name: 'MonthWidget' satisfies WidgetName,
    displayName: NATIVE_LOCALES.en.android.widget_month_label,
    description: NATIVE_LOCALES.en.android.widget_month_summary,
    ios: {
      supportedFamilies: ['systemSmall', 'systemMedium', 'systemLarge'],
      contentMarginsDisabled: true,
    },
  },
];
