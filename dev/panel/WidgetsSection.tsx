/** Shows the Android widget at several sizes. A tap on it opens the app, as on a phone. */
import { router } from 'expo-router';
import { useState, useSyncExternalStore } from 'react';
import { AndroidWidget } from '@/widgets/android/AndroidWidget';
import { widgetState } from '@dev/stand-ins/widgets';
import { WidgetElement } from '@dev/stand-ins/widgets/WidgetElement';

/** Typical sizes in dp, by launcher cells. */
const WIDGET_SIZES = {
  '2 × 2': { width: 152, height: 180 },
  '4 × 2': { width: 318, height: 180 },
  '4 × 4': { width: 318, height: 390 },
  '4 × 5': { width: 318, height: 510 },
};

type SizeName = keyof typeof WIDGET_SIZES;

function openUrl(url: string): void {
  router.navigate(url.replace('galpi://', ''));
}

export function WidgetsSection() {
  const { snapshot } = useSyncExternalStore(widgetState.subscribe, widgetState.get);
  const [sizeName, setSizeName] = useState<SizeName>('4 × 4');
  const frame = { ...WIDGET_SIZES[sizeName], fontScale: 1 };
  return (
    <section>
      <h2>Home-screen widget</h2>
      <select
        aria-label="Widget size"
        value={sizeName}
        onChange={(event) => setSizeName(event.target.value as SizeName)}
      >
        {Object.keys(WIDGET_SIZES).map((name) => (
          <option key={name}>{name}</option>
        ))}
      </select>
      {snapshot && (
        <figure aria-label="Widget" style={{ ...WIDGET_SIZES[sizeName], margin: '12px 0 0' }}>
          <WidgetElement
            element={<AndroidWidget snapshot={snapshot} frame={frame} />}
            onOpenUrl={openUrl}
          />
        </figure>
      )}
    </section>
  );
}
