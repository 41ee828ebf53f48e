import { instantOf } from '@laurel/mobile/src/services/glance/weekly.js';
import { useEffect } from 'react';
import { notificationCentre } from '../notifications.js';
import { dayOf } from './Clock.jsx';

export function WeeklyControls({ permission, next }) {
  const dueAt = next && instantOf(next.due).getTime();

  // A real Monday evening delivers too.
  useEffect(() => {
    const timer = setInterval(() => dueAt <= Date.now() && notificationCentre.deliverNext(), 1000);
    return () => clearInterval(timer);
  }, [dueAt]);

  return (
    <section>
      <h2>Weekly duel</h2>
      <p>
        {next
          ? `The next one is due on ${dayOf(new Date(dueAt))}.`
          : 'Nothing is scheduled. Turn on “Weekly duel” in the app, under You.'}
        {next && permission !== 'granted' && ' It won’t show until the app has permission.'}
      </p>
      <div className="row">
        <button className="pill main" disabled={!next} onClick={notificationCentre.deliverNext}>
          Jump to Monday 19:00
        </button>
        <label className="pill">
          <input
            type="checkbox"
            checked={permission === 'denied'}
            onChange={({ target }) =>
              notificationCentre.setPermission(target.checked ? 'denied' : 'granted')
            }
          />
          Permission denied
        </label>
      </div>
    </section>
  );
}
