/** The test doubles for widgets. */
import type { WidgetHost } from '@/lib/ports/widgets';

export function createWidgetDouble(): WidgetHost {
  return {};
}
