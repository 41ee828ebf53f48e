import { findTopPool } from '../db/catalogue.js';
import { findGames } from '../db/games.js';
import { findPlatforms } from '../db/platforms.js';
import { Refusal } from '../refusal.js';
import { choice, gameId, list, object } from '../schemas/common.js';
import { game, games } from '../schemas/game.js';

const platform = object({
  id: { type: 'integer' },
  name: { type: 'string' },
  shortName: { type: 'string' },
  maker: choice(['nintendo', 'playstation', 'xbox', 'sega', 'computer', 'mobile', 'other']),
  games: { type: 'integer', description: 'How many games it has in the catalogue' },
});

/** Phones keep these lists, so a server that has yet to load them must not answer with none. */
function refuseWhileLoading(list, reply) {
  if (list.length > 0) return;
  reply.header('Retry-After', 5);
  throw new Refusal(503, 'catalogue_loading', 'The catalogue is still loading. Try again shortly.');
}

export default async function catalogueRoutes(app, { db, covers }) {
  const tags = ['catalogue'];

  app.get('/games/:id', {
    schema: { summary: 'One game', tags, params: object({ id: gameId }), response: { 200: game } },
    async handler(request) {
      const [found] = await findGames(db, [request.params.id]);
      if (!found) throw new Refusal(404, 'unknown_game', 'That game is not in the catalogue.');
      return covers.withColor(found);
    },
  });

  app.get('/top-pool', {
    schema: {
      summary: 'The best-rated games by rank, and their order in the onboarding grid',
      tags,
      response: { 200: object({ games, starterIds: list(gameId) }) },
    },
    async handler(_request, reply) {
      const pool = await findTopPool(db);
      refuseWhileLoading(pool.games, reply);
      return pool;
    },
  });

  app.get('/platforms', {
    schema: {
      summary: 'The platforms that have games, commonest first',
      tags,
      response: { 200: object({ platforms: list(platform) }) },
    },
    async handler(_request, reply) {
      const platforms = await findPlatforms(db);
      refuseWhileLoading(platforms, reply);
      return { platforms };
    },
  });
}
