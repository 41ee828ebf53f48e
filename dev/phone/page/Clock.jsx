import { instantOf } from '@laurel/mobile/src/services/glance/weekly.js';
import { useEffect, useState } from 'react';

export const dayOf = (date) =>
  date.toLocaleDateString('en-GB', { weekday: 'long', day: 'numeric', month: 'long' });

/** The time now, or that of the notification on show. */
export function Clock({ due }) {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), 10_000);
    return () => clearInterval(timer);
  }, []);

  const date = due ? instantOf(due) : now;
  return (
    <div className="clock">
      <span>{dayOf(date)}</span>
      <b>{date.toLocaleTimeString('en-GB', { timeStyle: 'short' })}</b>
    </div>
  );
}
