import { GAME_FIELDS, isId, text } from './gameRow.js';
import { PLATFORM_FIELDS } from './platformRow.js';

export const PAGE_SIZE = 500;

const isPage = (reply) =>
  Array.isArray(reply) &&
  reply.every((item) => isId(item?.id)) &&
  new Set(reply.map(({ id }) => id)).size === reply.length &&
  (reply.length === 0 || reply.some(({ name }) => text(name)));

const ascendsFrom = (afterId, page) =>
  page.every(({ id }, index) => id > (page[index - 1]?.id ?? afterId));

function whereAfter(afterId, changedSince) {
  const changed = changedSince ? ` & updated_at >= ${Math.floor(changedSince / 1000)}` : '';
  return `where id > ${afterId}${changed};`;
}

/** Everything the sync asks IGDB, each question with a check that the reply answers it. */
export function createQueries(igdb, signal) {
  const ask = (endpoint, query, accept) => igdb.ask(endpoint, query, { accept, signal });
  const askForGames = (clauses, accept) =>
    ask('games', `fields ${GAME_FIELDS}; ${clauses} limit ${PAGE_SIZE};`, accept);

  return {
    platforms: () =>
      ask(
        'platforms',
        `fields ${PLATFORM_FIELDS}; sort id asc; limit ${PAGE_SIZE};`,
        (reply) => isPage(reply) && reply.length > 0,
      ),

    bestKnownGames: (offset) =>
      askForGames(
        `where total_rating_count > 0; sort total_rating_count desc; offset ${offset};`,
        isPage,
      ),

    gamesAfter: (afterId, changedSince) =>
      askForGames(
        `${whereAfter(afterId, changedSince)} sort id asc;`,
        (reply) => isPage(reply) && ascendsFrom(afterId, reply),
      ),

    async countGamesAfter(afterId, changedSince) {
      const where = whereAfter(afterId, changedSince);
      return (await ask('games/count', where, (reply) => isId(reply?.count))).count;
    },
  };
}
