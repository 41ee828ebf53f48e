import { namePlatforms } from '../../components/index.js';

const PLATFORMS_NAMED = 3;

const looseName = ({ name }) => name.toLowerCase().replace(/[\s:.,'’!-]/g, '');

function sharedKeys(games, keyOf) {
  const seen = new Set();
  return new Set(games.map(keyOf).filter((key) => seen.has(key) || !seen.add(key)));
}

/**
 * Rows of `{game, caption}`. The caption is the year; games that share a name also get their
 * commonest platforms and, if they still look alike, their genres.
 */
export function withCaptions(games, { platforms, genreName }) {
  const platformsOf = ({ platformIds }) =>
    namePlatforms(
      platforms.filter(({ id }) => platformIds.includes(id)),
      PLATFORMS_NAMED,
    );
  const release = (game) => [looseName(game), game.year, platformsOf(game)].join();
  const namesakes = sharedKeys(games, looseName);
  const twins = sharedKeys(games, release);

  return games.map((game) => {
    const details = [
      game.year,
      (namesakes.has(looseName(game)) || !game.year) && platformsOf(game),
      twins.has(release(game)) && game.genreIds.map(genreName).filter(Boolean).join(', '),
    ];
    return { game, caption: details.filter(Boolean).join(' · ') };
  });
}
