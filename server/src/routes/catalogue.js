import { findGames } from '../db/games.js';
import { findPlatforms } from '../db/platforms.js';
import { findTopPool } from '../db/topPool.js';
import { Refusal } from '../refusal.js';
import { gameId, list, object } from '../schemas/common.js';
import { game, games, platform } from '../schemas/game.js';

const tags = ['catalogue'];

/** Phones keep these lists, so a server that has yet to load them must not answer with none. */
function refuseWhileLoading(items) {
  if (items.length > 0) return;
  const message = 'The catalogue is still loading. Try again shortly.';
  throw new Refusal(503, 'catalogue_loading', message, { retryAfter: 5 });
}

export default async function catalogueRoutes(app, { db, covers }) {
  app.get(
    '/games/:id',
    {
      schema: {
        summary: 'One game',
        tags,
        params: object({ id: gameId }),
        response: { 200: game },
      },
    },
    async ({ params }) => {
      const [found] = await findGames(db, [params.id]);
      if (!found) throw new Refusal(404, 'unknown_game', 'That game is not in the catalogue.');
      return covers.withColor(found);
    },
  );

  app.get(
    '/top-pool',
    {
      schema: {
        summary: 'The best-rated games by rank, and their order in the onboarding grid',
        tags,
        response: { 200: object({ games, starterIds: list(gameId) }) },
      },
    },
    async () => {
      const pool = await findTopPool(db);
      refuseWhileLoading(pool.games);
      return pool;
    },
  );

  app.get(
    '/platforms',
    {
      schema: {
        summary: 'The platforms that have games, commonest first',
        tags,
        response: { 200: object({ platforms: list(platform) }) },
      },
    },
    async () => {
      const platforms = await findPlatforms(db);
      refuseWhileLoading(platforms);
      return { platforms };
    },
  );
}
