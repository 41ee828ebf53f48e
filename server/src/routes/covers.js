import { Refusal } from '../refusal.js';
import { choice, object } from '../schemas/common.js';
import { IMAGE_ID } from '../services/catalogue/gameRow.js';
import { COVER_SIZES } from '../services/covers/imageHost.js';

const HEADERS = {
  // New art gets a new image id, so an address never changes its meaning.
  'Cache-Control': 'public, max-age=31536000, immutable',
  'Content-Type': 'image/jpeg',
  'Access-Control-Allow-Origin': '*',
  'Cross-Origin-Resource-Policy': 'cross-origin',
};

export default async function coverRoutes(app, { covers }) {
  app.get('/covers/:size/:imageId.jpg', {
    config: { public: true },
    schema: {
      summary: "A game's cover, whole",
      tags: ['catalogue'],
      params: object({
        size: choice(Object.keys(COVER_SIZES)),
        imageId: { type: 'string', pattern: IMAGE_ID.source },
      }),
      response: {
        200: { content: { 'image/jpeg': { schema: { type: 'string', format: 'binary' } } } },
      },
    },
    async handler({ params: { size, imageId }, log }, reply) {
      const image = await covers.image(size, imageId).catch((error) => {
        log.warn({ imageId }, `A cover could not be fetched: ${error.message}`);
        throw new Refusal(503, 'cover_unavailable', 'That cover is unavailable just now.', {
          retryAfter: 10,
        });
      });
      if (!image) throw new Refusal(404, 'unknown_cover', 'There is no such cover.');
      return reply.headers(HEADERS).send(image);
    },
  });
}
