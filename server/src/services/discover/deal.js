import { DISCOVER_UNLOCK, measuredCount, rankingOf, wordReason } from '@laurel/rules';
import { readPlayer, saveCards } from '../../db/discover.js';
import { findGames } from '../../db/games.js';
import { Refusal } from '../../refusal.js';
import { requireHead } from '../account/load.js';

const idsOf = (list) => list.map(({ gameId }) => gameId);

/**
 * An account's cards and their games, once it has unlocked Discover.
 * @param {{db: object, recommender: import('./index.js').Recommender}} services
 */
export async function dealCards({ db, recommender }, uid) {
  const { entries, locale, ...limits } = requireHead(await readPlayer(db, uid));
  const ranked = measuredCount(entries);
  if (ranked < DISCOVER_UNLOCK) {
    const progress = `${ranked} of ${DISCOVER_UNLOCK} ranked`;
    throw new Refusal(403, 'discover_locked', `Discover is locked: ${progress}.`);
  }

  const rankingIds = idsOf(rankingOf(entries));
  const picks = await recommender.recommend({ ...limits, rankingIds, ownedIds: idsOf(entries) });
  const ids = await saveCards(db, uid, picks);
  const games = await findGames(db, idsOf([...picks, ...picks.map(({ because }) => because)]));

  const cards = picks.map(({ gameId, because }) => {
    const title = games.find(({ id }) => id === because.gameId).name;
    const position = rankingIds.indexOf(because.gameId) + 1;
    const reason = wordReason(because, { locale, title, position });
    return { id: ids.get(gameId), gameId, reason, because };
  });
  return { cards: cards.filter(({ id }) => id), games: games.slice(0, picks.length) };
}
