/** The latest notification that has rung, as the phone would show it. */
import { useSyncExternalStore } from 'react';
import { dismissNotifications, tapNotification } from '../stand-ins/alarms';
import { devState } from '../stand-ins/devState';

export function NotificationBanner() {
  const alarm = useSyncExternalStore(devState.subscribe, () =>
    devState.get().deliveredAlarms.at(-1),
  );
  if (!alarm) return null;
  return (
    <div className="notification" role="alert" aria-label="Notification">
      <button onClick={() => tapNotification(alarm)}>
        <strong>{alarm.title}</strong>
        {alarm.body}
      </button>
      <button aria-label="Dismiss" onClick={dismissNotifications}>
        ×
      </button>
    </div>
  );
}
