/** The settings each provider needs. A provider with none of them is not offered. */
export const PROVIDER_SETTINGS = {
  github: ['GITHUB_CLIENT_ID', 'GITHUB_CLIENT_SECRET'],
  google: ['GOOGLE_CLIENT_ID', 'GOOGLE_CLIENT_SECRET'],
  apple: ['APPLE_CLIENT_ID', 'APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY'],
};

const credentials = Object.values(PROVIDER_SETTINGS).flat();

export const signInSettings = {
  required: [],
  properties: {
    ...Object.fromEntries(credentials.map((name) => [name, { type: 'string' }])),
    SIGN_IN_RETURN_URIS: { type: 'string', default: 'laurel://signed-in' },
  },
};
