import { LONGEST_TITLE } from '../services/import/row.js';
import {
  choice,
  gameId,
  integer,
  list,
  nullable,
  number,
  object,
  problem,
  text,
} from './common.js';
import { game, games } from './game.js';

const unknownUnlessGiven = (schema) => ({ ...nullable(schema), default: null });

const title = { ...text, maxLength: LONGEST_TITLE };
const details = {
  year: unknownUnlessGiven({ ...integer, minimum: 0, maximum: 9999 }),
  igdbId: unknownUnlessGiven(gameId),
  trackerId: unknownUnlessGiven(gameId),
  rating: unknownUnlessGiven(number),
  shelf: { ...choice(['played', 'waiting']), default: 'played' },
};

export const importRow = object({ title }, details);

export const matchedRows = list(
  object({ title, match: nullable(game), candidates: games }, details),
);

export const preview = object({
  rows: matchedRows,
  remaining: list(importRow, { description: 'Rows past `limit`, for POST /import/matches.' }),
  leftOut: object({ notGames: integer, untitled: integer }),
});

export const unreadable = object(problem.properties, { row: integer });
