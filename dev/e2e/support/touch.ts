/** Touch gestures, which Playwright has no call for. */
import type { Phone } from './Phone';

const DRAG_Y = 360;
const STEP_COUNT = 12;

/** Moves one finger for each `[fromX, toX]` pair across the middle of the screen. */
export async function dragFingers({ page }: Phone, ...paths: [number, number][]): Promise<void> {
  const touchscreen = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    await touchscreen.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map(([fromX, toX], id) => ({
        id,
        x: fromX + ((toX - fromX) * step) / STEP_COUNT,
        y: DRAG_Y,
      })),
    });
  }
  await touchscreen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
