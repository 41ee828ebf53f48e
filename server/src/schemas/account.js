import { ACCENT_CHOICES, CARD_STATES, LOCALES, SOURCES, WIDGET_PAIRS } from '@laurel/rules';
import {
  boolean,
  choice,
  gameId,
  integer,
  list,
  nullable,
  number,
  object,
  text,
  timestamp,
  uuid,
} from './common.js';
import { games } from './game.js';

const anyObject = { type: 'object', additionalProperties: true };
const mapOf = (values) => ({ type: 'object', additionalProperties: values });
const platformId = gameId;

const settings = {
  locale: choice(LOCALES),
  accent: choice(ACCENT_CHOICES),
  platformIds: list(platformId, { maxItems: 500 }),
  weeklyDuel: boolean,
};

export const settingsChanges = object({}, settings);

export const widgetPairs = list(list(gameId, { minItems: 2, maxItems: 2 }), {
  maxItems: WIDGET_PAIRS,
});

export const profile = object({
  uid: uuid,
  provider: text,
  ...settings,
  lastRankingViewAt: nullable(timestamp),
  revision: { ...integer, description: 'How many events the account has received.' },
});

export const waitingItem = object({ gameId, addedAt: timestamp });

const entry = object({
  gameId,
  elo: number,
  duels: integer,
  state: choice(['pending', 'settling', 'ranked']),
  serial: integer,
  addedAt: timestamp,
  source: choice(SOURCES),
  recId: nullable(uuid),
  opening: nullable(list(anyObject)),
});

export const collection = object({
  revision: integer,
  entries: list(entry),
  games,
  wins: { ...anyObject, description: 'Winner id, then loser id, to the times it won.' },
  waiting: mapOf(timestamp),
  unplayed: mapOf(boolean),
  cards: mapOf(choice(CARD_STATES)),
  settings: object(settings),
  snapshot: nullable(object({ takenAt: timestamp, gameIds: list(gameId) })),
  widgetPairs,
  undoable: list(anyObject),
  duelCount: integer,
  addedCount: integer,
});
