/** The widget host of iOS. Android bundles `index.android.ts`, so neither ships the other's library. */
export { createIosWidgetHost as createWidgetHost } from './iosHost';
