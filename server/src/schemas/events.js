import { CARD_STATES, LIMITS, ORIGINS, SERIES_MATCHES, SOURCES } from '@laurel/rules';
import { settingsChanges, widgetPairs } from './account.js';
import { boolean, choice, gameId, integer, list, object, text, timestamp, uuid } from './common.js';

const gameIds = list(gameId, { maxItems: LIMITS.games });
const source = choice(SOURCES);
const stamp = { id: uuid, at: timestamp };

const duelFields = { aId: gameId, bId: gameId, winnerId: gameId, origin: choice(ORIGINS) };
const duelOptions = {
  newIds: list(gameId, { maxItems: 2, description: 'Pool games, which join with this duel.' }),
};

const eventOf = (type, fields, optional) =>
  object({ type: choice([type]), ...stamp, ...fields }, optional);

export const duel = object({ ...stamp, ...duelFields }, duelOptions);

export const event = {
  type: 'object',
  required: ['type'],
  discriminator: { propertyName: 'type' },
  oneOf: [
    eventOf('add', { gameIds, source }),
    eventOf('remove', { gameId }),
    eventOf('duel', duelFields, duelOptions),
    eventOf(
      'series',
      {
        kind: choice(['placement', 'rerank']),
        gameId,
        duels: list(object({ id: uuid, opponentId: gameId, won: boolean }), {
          maxItems: SERIES_MATCHES,
        }),
        finished: boolean,
      },
      { source, recId: uuid },
    ),
    eventOf('undo', { duelId: uuid }),
    eventOf('wait', { gameIds }, { since: timestamp }),
    eventOf('unwait', { gameId }),
    eventOf('unplayed', { gameId }),
    eventOf('card', { recId: uuid, state: choice(CARD_STATES) }),
    eventOf('settings', { changes: settingsChanges }),
    eventOf('snapshot', { gameIds }),
    eventOf('widgetQueue', { pairs: widgetPairs }),
  ],
};

export const batchOf = (items) => list(items, { maxItems: LIMITS.eventsPerRequest });

export const receipt = object({
  revision: integer,
  results: list(
    object({ id: uuid, status: choice(['applied', 'duplicate', 'ignored']) }, { reason: text }),
  ),
});
