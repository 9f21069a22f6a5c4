/** The widgets on react-native-android-widget. */
import { PixelRatio } from 'react-native';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
} from 'react-native-android-widget';
import type { WidgetSnapshot } from '@/lib/domain/widgets/snapshot';
import type { WidgetHost } from '@/lib/ports/widgets';
import { readSnapshotHeadless, type SnapshotPlatform } from '@/lib/services/widgets/snapshotReader';
import { AndroidWidget } from '@/widgets/android/AndroidWidget';
import { WIDGET_NAMES } from '@/widgets/names';

function renderSnapshot(snapshot: WidgetSnapshot, { width, height }: WidgetInfo) {
  const frame = { width, height, fontScale: PixelRatio.getFontScale() };
  return <AndroidWidget snapshot={snapshot} frame={frame} />;
}

/** Call it while the bundle loads: Android runs the headless task without mounting the app. */
export function createAndroidWidgetHost(platform: SnapshotPlatform): WidgetHost {
  registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
    if (widgetAction === 'WIDGET_DELETED') return;
    renderWidget(renderSnapshot(await readSnapshotHeadless(platform), widgetInfo));
  });

  return {
    pageCount: 1,
    async publish(snapshot) {
      for (const widgetName of WIDGET_NAMES) {
        await requestWidgetUpdate({
          widgetName,
          renderWidget: (widgetInfo) => renderSnapshot(snapshot, widgetInfo),
        });
      }
    },
  };
}
