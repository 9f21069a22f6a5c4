/** The widget on expo-widgets. Its extension cannot read the database, so it gets a timeline. */
import { createWidget, type WidgetTimelineEntry } from 'expo-widgets';
import { Tones } from '@/constants/Tones';
import { MINUTES_PER_DAY, toInstant } from '@/lib/domain/days';
import type { WidgetSnapshot } from '@/lib/domain/widgets/snapshot';
import type { WidgetHost } from '@/lib/ports/widgets';
import { IosWidget, type IosWidgetProps } from '@/widgets/ios/IosWidget';
import type { WidgetName } from '@/widgets/names';

/** WidgetKit renders every entry in advance, within the extension's small memory limit. */
const TIMELINE_DAY_COUNT = 14;

/** WidgetKit shows the last entry for ever, so the last one is the notice, which names no day. */
function buildTimeline(snapshot: WidgetSnapshot): WidgetTimelineEntry<IosWidgetProps>[] {
  const { paperTone, typeface, pages, notice } = snapshot;
  const theme = { colors: Tones[paperTone], isSerif: typeface !== 'sans' };
  const lastPage = pages.at(-1);
  const expiresAt = lastPage ? toInstant(lastPage.date, MINUTES_PER_DAY) : Date.now();
  return [
    ...pages.map((page) => ({ date: new Date(toInstant(page.date, 0)), props: { theme, page } })),
    { date: new Date(expiresAt), props: { theme, notice } },
  ];
}

export function createIosWidgetHost(): WidgetHost {
  const widget = createWidget('MonthWidget' satisfies WidgetName, IosWidget);
  return {
    pageCount: TIMELINE_DAY_COUNT,
    publish: async (snapshot) => widget.updateTimeline(buildTimeline(snapshot)),
  };
}
