import { createBackgroundJob } from '../backgroundJob.js';
import { chooseCards } from './choose.js';
import { createKnowledge } from './knowledge.js';

/**
 * @typedef {object} Recommender
 * @property {(player: {rankingIds: number[], ownedIds: number[], declinedIds: number[],
 *   platformIds: number[]}) => Promise<ReturnType<typeof chooseCards>>} recommend
 */

const UPDATE_EVERY_MS = 30_000;
// In a crowd this small every player matters, and catching up before each answer costs little.
const SMALL_CROWD = 500;

/** @returns {Recommender} */
export function createRecommender({ db, log }) {
  const knowledge = createKnowledge(db);
  let known = null;
  let updating = null;

  async function update() {
    updating ??= knowledge.update().finally(() => (updating = null));
    known = await updating;
  }

  const { start, stop } = createBackgroundJob({
    name: "Updating Discover's copy of the rankings",
    restMs: UPDATE_EVERY_MS,
    log,
    work: update,
  });

  async function recommend({ rankingIds, ownedIds, declinedIds, platformIds }) {
    if (!known || known.tops.size <= SMALL_CROWD) await update();
    const items = await knowledge.itemsOf([...ownedIds, ...declinedIds]);
    const itemsOf = (ids) => ids.map((id) => items.get(id));
    return chooseCards(known, {
      ranking: itemsOf(rankingIds),
      owned: itemsOf(ownedIds),
      declined: itemsOf(declinedIds),
      platformIds,
    });
  }

  return { recommend, update, start, stop };
}
