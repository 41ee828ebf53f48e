import axios from 'axios';
import PQueue from 'p-queue';
import sharp from 'sharp';

/** Laurel's sizes in IGDB's terms. Most of IGDB's other sizes crop the art. */
export const COVER_SIZES = { list: 'cover_big', full: 'cover_big_2x' };

const DOWNLOADS_AT_ONCE = 16;
const MAX_WAITING = 1000;

/** Fetches covers from IGDB's image host, a few at a time. */
export function createImageHost(settings) {
  const downloads = new PQueue({ concurrency: DOWNLOADS_AT_ONCE });
  const http = axios.create({
    baseURL: settings.IGDB_IMAGE_URL,
    responseType: 'arraybuffer',
    proxy: false,
    timeout: 10_000,
    maxContentLength: 2 * 2 ** 20,
    validateStatus: (status) => status === 200 || status === 404,
  });

  return {
    /** @returns {Promise<?Buffer>} null when the host no longer has the image */
    async download(size, imageId, signal) {
      if (downloads.size >= MAX_WAITING) throw new Error('Too many covers are waiting');
      const path = `/t_${COVER_SIZES[size]}/${imageId}.jpg`;
      const { status, data } = await downloads.add(() => http.get(path, { signal }));
      if (status === 404) return null;
      // Phones keep a cover for a year, so an error page or half an image must fail here.
      await sharp(data).resize(8).raw().toBuffer();
      return data;
    },
  };
}
