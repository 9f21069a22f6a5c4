/** The home screen, as far as the app's widgets are concerned. */
import type { WidgetSnapshot } from '@/lib/domain/widgets/snapshot';

export interface WidgetHost {
  /** How many pages a snapshot needs: more than one where a widget cannot read the database. */
  pageCount: number;
  /** Replaces everything that the widgets show or store. */
  publish(snapshot: WidgetSnapshot): Promise<void>;
}
