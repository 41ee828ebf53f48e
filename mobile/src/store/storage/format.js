import { createMigrate, createTransform } from 'redux-persist';

/** Saved with every slice. To change a slice's shape, raise it and add a step to `migrations`. */
const FORMAT_VERSION = 1;

const GAME_FIELDS = [
  'id',
  'name',
  'coverImageId',
  'coverColor',
  'year',
  'platformIds',
  'genreIds',
  'rating',
];

const pack = (game) => GAME_FIELDS.map((field) => game[field]);
const unpack = (row) => Object.fromEntries(GAME_FIELDS.map((field, at) => [field, row[at]]));

// Without field names, a full collection and waiting list stay under Android's 2 MB for one value.
const packedGames = createTransform(
  (games) => Object.values(games).map(pack),
  (rows) => Object.fromEntries(rows.map((row) => [row[0], unpack(row)])),
  { whitelist: ['kept'] },
);

const saved = ({ migrations = {}, ...config } = {}) => ({
  ...config,
  version: FORMAT_VERSION,
  migrate: createMigrate(migrations),
});

/** The slices that are saved, each under a key of its own, with their redux-persist settings. */
export const SAVED_SLICES = {
  outbox: saved(),
  ratings: saved(),
  pairs: saved(),
  games: saved({ whitelist: ['kept'], transforms: [packedGames] }),
  pool: saved({ blacklist: ['status'] }),
  preferences: saved(),
  discover: saved({ blacklist: ['request'] }),
  glance: saved(),
};

export const keyPrefixOf = (uid) => `laurel:${uid}:`;
