/** The ports for widgets. */
export type WidgetHost = object;
