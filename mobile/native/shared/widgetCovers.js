import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

/**
 * Makes a widget's `show`. A widget cannot fetch, so the covers are first copied where it can read
 * them, and those that it no longer shows are deleted.
 * @param {Directory | string} root
 * @param {(face: import('../../src/services/glance/widgetFace.js').Face) => Promise<void>} draw
 */
export function withLocalCovers(root, draw) {
  const folder = new Directory(root, 'covers');
  folder.create({ idempotent: true });
  let latest = null;
  let drawnFace = null;

  /** Goes through the app's own image cache, so a cover seen once is there offline. */
  async function copyCover(url) {
    const file = new File(folder, Paths.basename(url));
    if (!file.exists) {
      await Image.prefetch(url, 'disk');
      const cached = await Image.getCachePathAsync(url);
      if (!cached) return undefined;
      // Another pair with this game may have copied it meanwhile, and be decoding it now.
      if (!file.exists) new File(`file://${cached}`).copySync(file);
    }
    const { width, height } = await Image.loadAsync(file.uri);
    return { uri: file.uri, ratio: width / height };
  }

  async function withLocalCover({ cover, ...side }) {
    // A side whose cover can't be had still has its title.
    const local = cover && (await copyCover(cover.uri).catch(() => undefined));
    return local ? { ...side, cover: local } : side;
  }

  function deleteUnused() {
    const sides = latest.pairs.flatMap((pair) => pair.sides);
    const used = new Set(sides.map(({ cover }) => cover && Paths.basename(cover.uri)));
    for (const file of folder.list()) if (!used.has(file.name)) file.delete();
  }

  return async function show(face) {
    latest = face;
    const pairs = await Promise.all(
      face.pairs.map(async (pair) => ({
        ...pair,
        sides: await Promise.all(pair.sides.map(withLocalCover)),
      })),
    );
    // A slow download must not bring back the games of an account that has signed out since.
    if (latest === face) {
      await draw({ ...face, pairs });
      drawnFace = face;
    }
    // Until the latest face is drawn, the widget still reads the covers of an earlier one.
    if (drawnFace === latest) deleteUnused();
  };
}
