/** The browser stand-ins for widgets. */
import type { WidgetHost } from '@/lib/ports/widgets';

export function createWidgetStandIn(): WidgetHost {
  return {};
}
