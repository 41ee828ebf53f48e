const ids = { type: 'array', items: { type: 'integer' } };

const properties = {
  id: { type: 'integer' },
  name: { type: 'string' },
  coverImageId: { type: ['string', 'null'] },
  coverColor: { type: ['string', 'null'], description: "The cover's leading hue, as #rrggbb" },
  year: { type: ['integer', 'null'] },
  platformIds: ids,
  genreIds: ids,
  rating: { type: ['number', 'null'], description: "IGDB's rating, from 0 to 100" },
};

export const game = { type: 'object', required: Object.keys(properties), properties };

export const games = { type: 'array', items: game };
