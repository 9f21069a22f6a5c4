/** The real adapters for widgets. */
import type { WidgetHost } from '@/lib/ports/widgets';

export function createWidgetHost(): WidgetHost {
  return {};
}
