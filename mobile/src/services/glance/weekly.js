import { unplayedChoice, winChoice } from './answers.js';

/**
 * @typedef {object} Notice One week's notification.
 * @property {import('./answers.js').Duel} duel
 * @property {string} title
 * @property {string} body
 * @property {{choice: string, title: string}[]} actions Each choice carries its game's id.
 *
 * @typedef {object} WeeklyPlan
 * @property {number} weekday As `Date` counts them, from Sunday at 0.
 * @property {number} hour In local time.
 * @property {string} name What the system's settings call these notifications.
 * @property {Notice[]} notices One a week, soonest first.
 *
 * @typedef {{year: number, month: number, day: number, hour: number}} WallTime A time as a local
 *   clock and calendar show it, in no zone. January is 1.
 */

/** A repeating notification would repeat its pair, so this many single ones are lined up. */
export const WEEKS_AHEAD = 12;

function noticeOf({ duel, games }, t) {
  const newcomers = games.filter((game) => duel.newIds.includes(game.id));
  return {
    duel,
    title: t('glance.weekly.title'),
    body: t('glance.weekly.body', { a: games[0].name, b: games[1].name }),
    actions: [
      ...games.map(({ id, name }) => ({ choice: winChoice(id), title: name })),
      ...newcomers.map(({ id, name }) => ({
        choice: unplayedChoice(id),
        title: t('glance.unplayedNamed', { name }),
      })),
    ],
  };
}

/** @returns {WeeklyPlan} */
export function mondayHour19(offers, t) {
  const notices = offers.map((offer) => noticeOf(offer, t));
  return { weekday: 1, hour: 19, name: t('glance.weekly.name'), notices };
}

/** The instant at which the phone's clock, in its present zone, shows a wall time. */
export function instantOf({ year, month, day, hour }) {
  return new Date(year, month - 1, day, hour);
}

/**
 * Gives each notice its week. Counting calendar days, not hours, keeps the hour when clocks change.
 * @param {WeeklyPlan} plan
 * @param {Date} now
 * @returns {(Notice & {due: WallTime})[]}
 */
export function timetableOf({ weekday, hour, notices }, now) {
  const daysAhead = (weekday - now.getDay() + 7) % 7;
  const firstDay = now.getDate() + (daysAhead === 0 && now.getHours() >= hour ? 7 : daysAhead);
  return notices.map((notice, week) => {
    const date = new Date(now.getFullYear(), now.getMonth(), firstDay + 7 * week, hour);
    const due = { year: date.getFullYear(), month: date.getMonth() + 1, day: date.getDate(), hour };
    return { ...notice, due };
  });
}
