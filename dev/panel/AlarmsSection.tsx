/** Lists the scheduled alarms and switches the notification permission. */
import dayjs from 'dayjs';
import { useSyncExternalStore } from 'react';
import { setAlarmPermission } from '../stand-ins/alarms';
import { setDevTime } from '../stand-ins/device';
import { devState } from '../stand-ins/devState';

export function AlarmsSection() {
  const { pendingAlarms, alarmPermission } = useSyncExternalStore(devState.subscribe, devState.get);
  const [nextAlarm] = pendingAlarms;
  return (
    <section>
      <h2>Scheduled alarms: {pendingAlarms.length}</h2>
      <div className="controls">
        <button disabled={!nextAlarm} onClick={() => nextAlarm && setDevTime(nextAlarm.fireAt)}>
          Skip to the next
        </button>
        <label className="controls">
          <input
            type="checkbox"
            checked={alarmPermission === 'denied'}
            onChange={(event) => setAlarmPermission(event.target.checked ? 'denied' : 'granted')}
          />
          Deny permission
        </label>
      </div>
      <ul>
        {pendingAlarms.map((alarm) => (
          <li key={alarm.id}>
            <time>{dayjs(alarm.fireAt).format('ddd YYYY-MM-DD HH:mm')}</time>
            {alarm.title}
          </li>
        ))}
      </ul>
    </section>
  );
}
