/** The names under which the native projects register the widgets. */
export const WIDGET_NAMES = ['TodayWidget', 'MonthWidget'] as const;

export type WidgetName = (typeof WIDGET_NAMES)[number];
