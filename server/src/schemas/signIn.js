import { LOCALES } from '@laurel/rules';
import { PROVIDER_SETTINGS } from '../services/sign-in/settings.js';
import { choice, integer, nullable, object, text, uuid } from './common.js';

export const provider = choice(Object.keys(PROVIDER_SETTINGS));
export const locale = choice(LOCALES);
export const opaque = { type: 'string', pattern: '^[ -~]{1,512}$' };

export const proof = { provider, token: { ...opaque, description: '`<ticket>.<codeVerifier>`' } };

export const session = object({
  uid: uuid,
  provider: choice([...provider.enum, 'anonymous']),
  name: nullable(text),
  sessionToken: text,
});

export const linkOutcome = object({
  provider,
  name: nullable(text),
  existing: {
    ...nullable(object({ games: integer, duels: integer })),
    description: 'Null once linked. Otherwise the account that this identity has already.',
  },
});
