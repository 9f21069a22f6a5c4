/** A home screen that keeps the last snapshot over a reload, for the dev panel to draw. */
import type { WidgetSnapshot } from '@/lib/domain/widgets/snapshot';
import type { WidgetHost } from '@/lib/ports/widgets';
import { createPersistentState } from '@dev/stand-ins/persistentState';

export const widgetState = createPersistentState<{ snapshot: WidgetSnapshot | null }>('widgets', {
  snapshot: null,
});

export function createWidgetStandIn(): WidgetHost {
  return { pageCount: 1, publish: async (snapshot) => widgetState.update({ snapshot }) };
}
