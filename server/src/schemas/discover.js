import { REASON_KINDS } from '@laurel/rules';
import { choice, gameId, object, uuid } from './common.js';

const because = object(
  { kind: choice(REASON_KINDS), gameId: { ...gameId, description: "One of the player's games" } },
  { traitId: { type: 'integer', description: 'The IGDB genre or theme that the two share' } },
);

export const card = object({
  id: uuid,
  gameId,
  reason: { type: 'string', description: "`because` as a sentence, in the account's language" },
  because,
});
