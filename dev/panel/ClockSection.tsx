/** Shows and sets the simulated phone's clock. */
import dayjs from 'dayjs';
import { useEffect, useState } from 'react';
import { devClock, setDevTime } from '../stand-ins/device';

const REFRESH_INTERVAL_MS = 500;

export function ClockSection() {
  const [now, setNow] = useState(() => devClock.now());
  const [typedTime, setTypedTime] = useState(() => dayjs(now).format('YYYY-MM-DDTHH:mm'));

  useEffect(() => {
    const timer = setInterval(
      () => setNow(dayjs(devClock.now()).startOf('minute').valueOf()),
      REFRESH_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);

  const advanceClock = (unit: 'hour' | 'day') =>
    setDevTime(dayjs(devClock.now()).add(1, unit).valueOf());

  return (
    <section>
      <h2>Clock: {dayjs(now).format('ddd D MMM YYYY, HH:mm')}</h2>
      <div className="controls">
        <input
          type="datetime-local"
          aria-label="New time"
          value={typedTime}
          onChange={(event) => setTypedTime(event.target.value)}
        />
        <button disabled={typedTime === ''} onClick={() => setDevTime(dayjs(typedTime).valueOf())}>
          Set clock
        </button>
        <button onClick={() => advanceClock('hour')}>+1 hour</button>
        <button onClick={() => advanceClock('day')}>+1 day</button>
        <button onClick={() => setDevTime(Date.now())}>Real time</button>
      </div>
    </section>
  );
}
