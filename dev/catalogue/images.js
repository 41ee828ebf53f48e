import sharp from 'sharp';

export const IMAGE_PATH = '/igdb/image/upload';

// `cover` crops as IGDB does, so asking for the wrong size fails the whole-covers tests.
const SIZES = new Map([
  ['cover_small', [90, 128, 'inside']],
  ['cover_big', [264, 374, 'inside']],
  ['720p', [1280, 720, 'inside']],
  ['1080p', [1920, 1080, 'inside']],
  ['micro', [35, 35, 'cover']],
  ['thumb', [90, 90, 'cover']],
  ['screenshot_med', [569, 320, 'cover']],
  ['screenshot_big', [889, 500, 'cover']],
  ['screenshot_huge', [1280, 720, 'cover']],
]);

/** IGDB's image host. */
export async function imageHost(app, { library }) {
  app.get(`${IMAGE_PATH}/t_:size/:imageId.jpg`, async ({ params }, reply) => {
    const size = SIZES.get(params.size.replace(/_2x$/, ''));
    const art = size && (await library.artOf(params.imageId));
    if (!art) return reply.code(404).send();

    const [width, height, fit] = size;
    const scale = params.size.endsWith('_2x') ? 2 : 1;
    const image = sharp(art).resize(width * scale, height * scale, { fit });
    return reply.type('image/jpeg').send(await image.jpeg({ quality: 88 }).toBuffer());
  });
}
