import { choice, integer, list, nullable, number, object, text } from './common.js';

export const game = object({
  id: integer,
  name: text,
  coverImageId: nullable(text),
  coverColor: { ...nullable(text), description: "The cover's leading hue, as #rrggbb" },
  year: nullable(integer),
  platformIds: list(integer),
  genreIds: list(integer),
  rating: { ...nullable(number), description: "IGDB's rating, from 0 to 100" },
});

export const games = list(game);

export const platform = object({
  id: integer,
  name: text,
  shortName: text,
  maker: choice(['nintendo', 'playstation', 'xbox', 'sega', 'computer', 'mobile', 'other']),
  games: { ...integer, description: 'How many games it has in the catalogue' },
});
