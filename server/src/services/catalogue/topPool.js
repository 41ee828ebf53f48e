import { findBestRated, replaceTopPool } from '../../db/topPool.js';
import { FULL_GAME_TYPES, GAME_TYPE } from './gameTypes.js';
import { starterOrder } from './starterOrder.js';

const POOL_SIZE = 1000;
const PRIOR = { rating: 70, votes: 100 };

const isReissue = (game) => [GAME_TYPE.remaster, GAME_TYPE.expanded].includes(game.game_type);

/** Without IGDB's link, the title tells: "Okami HD" reissues "Okami"; "Mega Man 2" is a sequel. */
function reissues(game, original) {
  if (game.parent_id) return game.parent_id === original.id;
  const suffix = game.name.slice(original.name.length);
  return game.name.startsWith(original.name) && /^($|:? (?!\d|[IVX]+\b))/.test(suffix);
}

/** Chooses the best full games, without asking anyone to duel a game against its own remaster. */
export async function rebuildTopPool(trx) {
  const limit = 2 * POOL_SIZE;
  const best = await findBestRated(trx, { gameTypes: FULL_GAME_TYPES, prior: PRIOR, limit });
  const originals = best.slice(0, POOL_SIZE).filter((game) => !isReissue(game));
  const pool = best
    .filter((game) => !(isReissue(game) && originals.some((other) => reissues(game, other))))
    .slice(0, POOL_SIZE);

  const starterIds = starterOrder(pool);
  const rows = pool.map(({ id }, index) => ({
    game_id: id,
    rank: index + 1,
    starter_rank: starterIds.indexOf(id) + 1,
  }));
  await replaceTopPool(trx, rows);
}
