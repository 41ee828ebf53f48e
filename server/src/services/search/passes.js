import { findKnownWords, findNames, findSimilarWords } from '../../db/search.js';
import { parseQuery } from './query.js';
import { rankGames, scoreNames } from './ranking.js';
import {
  correctableWords,
  shortlistAsTyped,
  shortlistCorrected,
  shortlistLoosely,
  wordsToLookUp,
} from './shortlist.js';

// About the most that a famous game can score in each later pass. Above it, the pass is skipped.
const BEST_CORRECTED_SCORE = 8;
const BEST_LOOSE_SCORE = 2;
// A guess further than this below the best result is only clutter.
const NEAR_SCORE = 3;
// Three letters that match something are taken as meant: a typo could make them anything.
const SHORTEST_DOUBTED = 4;

/**
 * The games that `text` may mean, the likeliest first. Each pass assumes more went wrong than the
 * one before, and most queries need only the first.
 */
export async function findGameIds(db, text) {
  const query = parseQuery(text);
  if (!query.key) return [];

  const scored = [];
  const bestScore = () => Math.max(...scored.map(({ score }) => score));
  async function guess(shortlist) {
    const least = bestScore() - NEAR_SCORE;
    const found = new Set(scored.filter(({ score }) => score >= least).map(({ gameId }) => gameId));
    const unseen = (await findNames(db, shortlist)).filter(({ gameId }) => !found.has(gameId));
    const guesses = scoreNames(query, unseen, { allowMistake: true });
    scored.push(...guesses.filter(({ score }) => score >= least));
  }

  const knownWords = await findKnownWords(db, wordsToLookUp(query));
  const names = await findNames(db, shortlistAsTyped(query, knownWords));
  scored.push(...scoreNames(query, names, { allowMistake: false }));

  const mayBeMistaken =
    query.words.length > 0 && (scored.length === 0 || query.key.length >= SHORTEST_DOUBTED);
  if (mayBeMistaken && bestScore() < BEST_CORRECTED_SCORE) {
    const similarWords = await findSimilarWords(db, correctableWords(query, knownWords));
    await guess(shortlistCorrected(query, knownWords, similarWords, bestScore() - NEAR_SCORE));
  }
  if (mayBeMistaken && bestScore() < BEST_LOOSE_SCORE) {
    await guess(shortlistLoosely(query, knownWords));
  }
  return rankGames(scored);
}
