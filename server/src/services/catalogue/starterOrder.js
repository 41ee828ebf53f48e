const ERA_STARTS = [1995, 2001, 2007, 2013, 2018, 2022];
// Each game of a series that is already in the grid divides the next one's appeal by this.
const SERIES_DAMPING = 6;

const eraOf = (game) => ERA_STARTS.findLastIndex((start) => game.year >= start);

/** IGDB leaves many games out of their series, so the title's first words count as one too. */
function familiesOf({ name, series, franchises }) {
  const [title] = name.toLowerCase().split(/:| - | \d| [ivx]+\b/);
  return [
    title.replace(/^the /, '').split(' ').slice(0, 3).join(' '),
    ...series.map(({ id }) => `series ${id}`),
    ...franchises.map(({ id }) => `franchise ${id}`),
  ];
}

/**
 * The ids of these rows in the order for the onboarding grid: best known first, but holding back
 * series and eras that are already there, so that every player soon finds something of their own.
 * Games without a cover go last.
 */
export function starterOrder(games) {
  const shown = new Map();
  const timesShown = (key) => shown.get(key) ?? 0;
  const appeal = ({ votes, era, families }) =>
    votes / SERIES_DAMPING ** Math.max(...families.map(timesShown)) / (3 + timesShown(era));

  function orderByAppeal(group) {
    const waiting = group.map((game) => ({
      id: game.id,
      votes: game.rating_count,
      era: eraOf(game),
      families: familiesOf(game),
    }));
    return group.map(() => {
      const appeals = waiting.map(appeal);
      const [next] = waiting.splice(appeals.indexOf(Math.max(...appeals)), 1);
      for (const key of [next.era, ...next.families]) shown.set(key, timesShown(key) + 1);
      return next.id;
    });
  }

  return [
    ...orderByAppeal(games.filter((game) => game.cover_image_id)),
    ...orderByAppeal(games.filter((game) => !game.cover_image_id)),
  ];
}
