import { LIMITS } from '@laurel/rules';
import { Refusal } from '../refusal.js';
import { integer, nullable, object, text } from '../schemas/common.js';
import { games } from '../schemas/game.js';

export default async function searchRoutes(app, { search }) {
  app.get(
    '/search',
    {
      schema: {
        summary: 'Find games by title, the likeliest first',
        tags: ['catalogue'],
        querystring: object(
          { q: { ...text, description: `Plain text, up to ${LIMITS.queryLength} characters` } },
          { offset: { ...integer, minimum: 0, default: 0 } },
        ),
        response: { 200: object({ games, nextOffset: nullable(integer) }) },
      },
    },
    async ({ query: { q, offset } }) => {
      if ([...q].length > LIMITS.queryLength) {
        const message = `Search with ${LIMITS.queryLength} characters or fewer.`;
        throw new Refusal(400, 'query_too_long', message);
      }
      return search.find(q, { offset });
    },
  );
}
