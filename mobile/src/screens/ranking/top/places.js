import { TOP_PLACES } from '@laurel/rules';

export const PODIUM_STEPS = 3;
export const SETTLING_LINE = 'settling';
const SHOWN_OUTSIDE = 5;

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

const isSettling = ({ entry }) => entry.state === 'settling';

/**
 * Lays out standings, which a filter may have thinned, as the Top 100 shows them. The wall is lines
 * of `columns` places, with `SETTLING_LINE` above the settling games. An open place has no `game`.
 */
export function arrangeTop(rows, total, columns) {
  const near = rows.filter(({ position }) => position <= TOP_PLACES + SHOWN_OUTSIDE);
  const inside = near.filter(({ position }) => position <= TOP_PLACES);
  const onWall = inside.slice(PODIUM_STEPS);

  function withOpenPlaces(line, length) {
    const endsRanking = rows.length === total && line.at(-1).position === total;
    if (!endsRanking) return line;
    const open = Math.min(length - line.length, TOP_PLACES - total);
    return [...line, ...Array.from({ length: open }, (_, n) => ({ position: total + n + 1 }))];
  }
  const linesOf = (games) => inLines(games, [columns]).map((line) => withOpenPlaces(line, columns));

  return {
    podium: withOpenPlaces(inside.slice(0, PODIUM_STEPS), PODIUM_STEPS),
    wall: [
      ...linesOf(onWall.filter((row) => !isSettling(row))),
      ...(inside.some(isSettling) ? [SETTLING_LINE] : []),
      ...linesOf(onWall.filter(isSettling)),
    ],
    outside: near.slice(inside.length),
    isAllSettling: rows[0].position === 1 && isSettling(rows[0]),
  };
}
