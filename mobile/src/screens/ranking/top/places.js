import { TOP_PLACES } from '@laurel/rules';

export const PODIUM_STEPS = 3;
const SHOWN_OUTSIDE = 5;

/** Parts standings, which a filter may have thinned, by where the Top 100 shows them. */
export function splitTop(rows) {
  const near = rows
    .slice(0, TOP_PLACES + SHOWN_OUTSIDE)
    .filter(({ position }) => position <= TOP_PLACES + SHOWN_OUTSIDE);
  const inside = near.filter(({ position }) => position <= TOP_PLACES);
  return {
    podium: inside.slice(0, PODIUM_STEPS),
    wall: inside.slice(PODIUM_STEPS),
    outside: near.slice(inside.length),
  };
}

/** Whether a game was on the other side of No. 100 when the player last looked. */
export function hasCrossedCutoff({ position, movement }) {
  if (movement === 'new') return false;
  const [isInside, wasInside] = [position, position + movement].map((at) => at <= TOP_PLACES);
  return isInside !== wasInside;
}

/** Cuts a list into lines of the given lengths. The last length repeats. */
export function inLines(items, lengths) {
  const rest = [...items];
  const lines = [];
  while (rest.length > 0) lines.push(rest.splice(0, lengths[lines.length] ?? lengths.at(-1)));
  return lines;
}
