/** Draws the dev panel beside the phone, and ringing notifications on top of it. */
import { createPortal } from 'react-dom';
import { createRoot } from 'react-dom/client';
import { useWindowDimensions } from 'react-native';
import type { Services } from '@/lib/services';
import { AlarmsSection } from './AlarmsSection';
import { ClockSection } from './ClockSection';
import { NotificationBanner } from './NotificationBanner';
import { RoomsSection } from './RoomsSection';
import { SampleSection } from './SampleSection';
import { WidgetsSection } from './WidgetsSection';

/** Matches the media query in `public/page.css`. */
const MIN_WINDOW_WIDTH = 780;

function DevPanel({ services }: { services: Services }) {
  if (useWindowDimensions().width < MIN_WINDOW_WIDTH) return null;
  return (
    <aside className="dev-panel" aria-label="Dev panel" lang="en">
      <h1>Dev panel</h1>
      <ClockSection />
      <AlarmsSection />
      <SampleSection services={services} />
      <RoomsSection services={services} />
      <WidgetsSection />
    </aside>
  );
}

export function mountDevPanel(services: Services): void {
  const container = document.documentElement.appendChild(document.createElement('div'));
  createRoot(container).render(
    <>
      <DevPanel services={services} />
      {createPortal(<NotificationBanner />, document.body)}
    </>,
  );
}
