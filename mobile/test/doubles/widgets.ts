/** A home screen that keeps the last snapshot, as a phone's does. */
import type { WidgetSnapshot } from '@/lib/domain/widgets/snapshot';
import type { WidgetHost } from '@/lib/ports/widgets';

interface WidgetDouble extends WidgetHost {
  snapshot?: WidgetSnapshot;
}

export function createWidgetDouble(): WidgetDouble {
  const host: WidgetDouble = {
    pageCount: 1,
    async publish(snapshot) {
      host.snapshot = snapshot;
    },
  };
  return host;
}
