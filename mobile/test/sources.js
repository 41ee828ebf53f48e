import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

function sourcesIn(folder) {
  const root = join(__dirname, '..', folder);
  return readdirSync(root, { recursive: true })
    .filter((file) => /\.jsx?$/.test(file))
    .map((file) => ({ file, code: readFileSync(join(root, file), 'utf8') }));
}

/** The app's code as text, for checks on what it does and does not use. */
export const sources = [...sourcesIn('src'), ...sourcesIn('native')];
