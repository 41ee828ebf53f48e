import { execFileSync } from 'node:child_process';
import { pathToFileURL } from 'node:url';
import { mondayHour19, timetableOf } from '../../src/services/glance/weekly.js';
import { look, offersOf } from './support.js';

test.each([
  ['Monday just before 19:00', new Date(2027, 0, 4, 18, 59), { year: 2027, month: 1, day: 4 }],
  ['Monday at 19:00', new Date(2027, 0, 4, 19), { year: 2027, month: 1, day: 11 }],
  ['Sunday night', new Date(2027, 0, 31, 23, 59), { year: 2027, month: 2, day: 1 }],
  ['the year’s last Tuesday', new Date(2027, 11, 28), { year: 2028, month: 1, day: 3 }],
])('the first duel after %s', (_, now, date) => {
  expect(timetableOf(mondayHour19(offersOf(1), look.t), now)[0].due).toEqual({ ...date, hour: 19 });
});

test.each(['Europe/Madrid', 'America/Santiago', 'Australia/Lord_Howe', 'Pacific/Kiritimati'])(
  'a year of duels in %s all fall on Monday at 19:00',
  (timeZone) => {
    // A process's zone can't be changed from inside Jest.
    const script = `
      import { instantOf, timetableOf } from '${pathToFileURL(require.resolve('../../src/services/glance/weekly.js'))}';
      const weeks = timetableOf(${JSON.stringify(mondayHour19(offersOf(52), look.t))}, new Date(2027, 0, 1));
      console.log(JSON.stringify(weeks.map(({ due }) => instantOf(due).getTime())));`;
    const instants = JSON.parse(
      execFileSync(process.execPath, ['--input-type=module'], {
        input: script,
        env: { TZ: timeZone },
      }),
    );

    const { format } = new Intl.DateTimeFormat('en-GB', {
      timeZone,
      weekday: 'long',
      hour: 'numeric',
      minute: 'numeric',
    });
    expect(new Set(instants).size).toBe(52);
    expect([...new Set(instants.map(format))]).toEqual([expect.stringMatching(/^Monday,? 19:00$/)]);
  },
);
