/** The parts of expo-file-system and expo-image that the widgets use, on a disk in memory. */
import { basename, dirname } from 'node:path/posix';
import { APP_GROUP } from '../../native/identifiers.js';

export const disk = new Map();

/** `fetch` gives a picture's size, or null when it can't be reached. */
export const network = { fetch: jest.fn() };

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
    this.name = basename(this.uri);
  }
}

export class File extends Entry {
  get exists() {
    return disk.has(this.uri);
  }
  textSync() {
    if (!this.exists) throw new Error(`No file at ${this.uri}`);
    return disk.get(this.uri);
  }
  async arrayBuffer() {
    return Uint8Array.from(Buffer.from(this.textSync())).buffer;
  }
  create() {}
  write(text) {
    disk.set(this.uri, text);
  }
  copySync(file) {
    if (file.exists) throw new Error(`A file already exists at ${file.uri}`);
    file.write(this.textSync());
  }
  delete() {
    if (!disk.delete(this.uri)) throw new Error(`No file at ${this.uri}`);
  }
}

export class Directory extends Entry {
  create() {}
  list() {
    return [...disk.keys()].filter((uri) => dirname(uri) === this.uri).map((uri) => new File(uri));
  }
}

export const Paths = {
  basename,
  cache: 'file:///cache',
  document: 'file:///documents',
  appleSharedContainers: { [APP_GROUP]: 'file:///group' },
};

const cached = (url) => new File('file:///cache', basename(url));

export const Image = {
  async prefetch(url) {
    const size = await network.fetch(url);
    if (size) cached(url).write(JSON.stringify(size));
    return cached(url).exists;
  },
  getCachePathAsync: async (url) => (cached(url).exists ? `/cache/${basename(url)}` : null),
  loadAsync: async (uri) => JSON.parse(disk.get(uri)),
};

export const widgetCovers = () => [...disk.keys()].filter((uri) => uri.includes('/covers/'));

beforeEach(() => {
  disk.clear();
  network.fetch.mockResolvedValue({ width: 264, height: 352 });
});
