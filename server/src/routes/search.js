import { LIMITS } from '@laurel/rules';
import { Refusal } from '../refusal.js';
import { game } from '../schemas/game.js';

export default async function (app, { search }) {
  app.get(
    '/search',
    {
      schema: {
        summary: 'Find games by title, the likeliest first',
        tags: ['Catalogue'],
        querystring: {
          type: 'object',
          required: ['q'],
          properties: {
            q: {
              type: 'string',
              description: `Plain text, up to ${LIMITS.queryLength} characters`,
            },
            offset: { type: 'integer', minimum: 0, default: 0 },
          },
        },
        response: {
          200: {
            type: 'object',
            required: ['games', 'nextOffset'],
            properties: {
              games: { type: 'array', items: game },
              nextOffset: { type: ['integer', 'null'] },
            },
          },
        },
      },
    },
    async ({ query: { q, offset } }) => {
      if ([...q].length > LIMITS.queryLength) {
        throw new Refusal(
          400,
          'query_too_long',
          `Search with ${LIMITS.queryLength} characters or fewer.`,
        );
      }
      return search.find(q, { offset });
    },
  );
}
