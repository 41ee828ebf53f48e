import { LONGEST_TITLE } from '../services/import/row.js';
import { choice, gameId, list, nullable, object, problem } from './common.js';
import { game, games } from './game.js';

const integer = { type: 'integer' };
const unknownUnlessGiven = (schema) => ({ ...nullable(schema), default: null });

const title = { type: 'string', maxLength: LONGEST_TITLE };
const details = {
  year: unknownUnlessGiven({ ...integer, minimum: 0, maximum: 9999 }),
  igdbId: unknownUnlessGiven(gameId),
  trackerId: unknownUnlessGiven(gameId),
  rating: unknownUnlessGiven({ type: 'number' }),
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
