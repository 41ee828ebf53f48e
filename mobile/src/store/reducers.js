import { outbox } from './account/outbox.js';
import { account, pairs, ratings } from './account/reducers.js';
import { games } from './catalogue/games.js';
import { pool } from './catalogue/pool.js';
import { discover } from './discover/slice.js';
import { duel } from './duel/slice.js';
import { glance } from './glance/slice.js';
import { preferences } from './preferences.js';
import { status } from './status.js';

export const reducers = {
  account,
  outbox,
  ratings,
  pairs,
  games,
  pool,
  preferences,
  status,
  duel,
  discover,
  glance,
};
