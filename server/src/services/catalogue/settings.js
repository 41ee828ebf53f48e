const secret = { type: 'string', minLength: 1 };
const createUrlSchema = (url) => ({
  type: 'string',
  pattern: '^https?://.*[^/]$',
  description: 'an HTTP(S) URL without a trailing slash',
  default: url,
});
const positive = (value) => ({ type: 'number', exclusiveMinimum: 0, default: value });

export const catalogueSettings = {
  required: ['IGDB_CLIENT_ID', 'IGDB_CLIENT_SECRET'],
  properties: {
    IGDB_CLIENT_ID: secret,
    IGDB_CLIENT_SECRET: secret,
    IGDB_API_URL: createUrlSchema('https://api.igdb.com/v4'),
    IGDB_TOKEN_URL: createUrlSchema('https://id.twitch.tv/oauth2/token'),
    IGDB_IMAGE_URL: createUrlSchema('https://images.igdb.com/igdb/image/upload'),
    IGDB_REQUESTS_PER_SECOND: positive(4),
    CATALOGUE_SYNC_HOURS: positive(24),
    COVER_CACHE_MB: positive(48),
    COVER_WARM_PER_SECOND: { type: 'number', minimum: 0, default: 4 },
  },
};
