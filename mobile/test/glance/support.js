import { randomUUID } from 'node:crypto';
import { i18n } from '../../src/locales/index.js';
import { ACCENTS, colorsFor } from '../../src/theme/colors.js';

export const UID = randomUUID();
export const look = {
  t: i18n.getFixedT('en'),
  colors: colorsFor(ACCENTS.a2),
  apiUrl: 'https://api.test',
};

export const gameOf = (id) => ({
  id,
  name: `Game ${id}`,
  coverImageId: `cover${id}`,
  platformIds: [],
  genreIds: [],
});

/** Games 1 against 2, 3 against 4 and so on. Game 4 is from the pool. */
export function offersOf(count, origin = 'widget') {
  return Array.from({ length: count }, (_, index) => {
    const [aId, bId] = [2 * index + 1, 2 * index + 2];
    const duel = { id: randomUUID(), uid: UID, origin, aId, bId, newIds: bId === 4 ? [4] : [] };
    return { duel, games: [aId, bId].map(gameOf) };
  });
}

export function memoryStorage() {
  const values = new Map();
  return {
    keys: () => [...values.keys()].sort(),
    get: (key) => JSON.parse(values.get(key) ?? null),
    set: (key, value) => values.set(key, JSON.stringify(value)),
    remove: (key) => values.delete(key),
  };
}

/** Every node of a widget's tree, in either library's shape. */
export function nodesOf(node) {
  const children = [node.children ?? node.props.children].flat().filter((child) => child?.props);
  return [node, ...children.flatMap(nodesOf)];
}
