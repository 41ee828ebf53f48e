import { LIMITS } from '@laurel/rules';
import PQueue from 'p-queue';
import { findGames } from '../../db/games.js';
import { splitIntoBatches } from '../batches.js';
import { chooseMatch } from './chooseMatch.js';

export const BATCH_ROWS = 100;

const MOST_CANDIDATES = 5;
// Shared by every import, so that most database connections stay free for duels.
const SEARCHES_AT_ONCE = 3;
// What stores add to a title: "Okami (PS2)", "Control - Ultimate Edition", "Fallout 3 GOTY".
const LAST_PART = /\s*(?:[:([]|\s[-–—]\s)[^:([]*$|\s(?:goty|\S+ edition)$/i;

/** Finds the catalogue's game for each row of an import. */
export function createMatcher({ db, search }) {
  const searches = new PQueue({ concurrency: SEARCHES_AT_ONCE });

  async function findSimilar(title) {
    const find = () => search.find(title.slice(0, LIMITS.queryLength), { limit: MOST_CANDIDATES });
    return (await searches.add(find)).games;
  }

  async function suggest({ title }) {
    const games = await findSimilar(title);
    const shorter = title.replace(LAST_PART, '');
    return games.length === 0 && shorter !== title ? findSimilar(shorter) : games;
  }

  /** A weak match stands only if no better-known game could be meant. */
  async function verifyWeakMatch({ row, match, candidates }, typoNeighbors) {
    const titleMatches = match ? [match, ...candidates] : candidates;
    const isTitleMatch = ({ id }) => titleMatches.some((game) => game.id === id);
    // A little-known game is called just "Zelda", but it is seldom the one meant.
    const similar = await findSimilar(row.title);
    if (similar.length > 0 && !isTitleMatch(similar[0]))
      return { match: null, candidates: similar };

    const typoCandidates = typoNeighbors.filter((game) => !isTitleMatch(game));
    if (typoCandidates.length === 0) return { match, candidates };
    return { match: null, candidates: titleMatches.toSpliced(1, 0, ...typoCandidates) };
  }

  async function matchBatch(rows) {
    const identified = await findGames(db, rows.map((row) => row.igdbId).filter(Boolean));
    const hits = await search.findByTitles(rows.map((row) => row.title));
    const choices = rows.map((row, index) => {
      const byId = identified.find((game) => game.id === row.igdbId);
      if (!byId) return { row, ...chooseMatch(row, hits[index]) };
      return { row: { ...row, title: row.title || byId.name }, match: byId, candidates: [] };
    });
    const weakChoices = choices.filter(({ isWeak }) => isWeak);
    const typoNeighbors = await search.findTypoNeighbors(weakChoices.map(({ row }) => row.title));

    async function resolveChoice(choice) {
      if (choice.isWeak) return verifyWeakMatch(choice, typoNeighbors[weakChoices.indexOf(choice)]);
      if (choice.match || choice.candidates.length > 0) return choice;
      return { match: null, candidates: await suggest(choice.row) };
    }

    return Promise.all(
      choices.map(async (choice) => {
        const { match, candidates } = await resolveChoice(choice);
        return { ...choice.row, match, candidates: candidates.slice(0, MOST_CANDIDATES) };
      }),
    );
  }

  /**
   * @param {import('./row.js').ImportRow[]} rows
   * @param {() => boolean} isAbandoned stops the work once nobody is waiting for it
   * @returns the same rows in the same order, each with its `match` and `candidates`
   */
  return async function matchRows(rows, isAbandoned) {
    const matched = [];
    for (const batch of splitIntoBatches(rows, BATCH_ROWS)) {
      if (isAbandoned()) break;
      matched.push(...(await matchBatch(batch)));
    }
    return matched;
  };
}
