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

// More than any obscure game can score, even for its exact title.
const CONVINCING_SCORE = 6.5;
// About what an obscure game scores for its whole title with a typo.
const PLAUSIBLE_SCORE = -1;
// A guess further than this below the best result is only clutter.
const NEAR_SCORE = 2;
// A query that matches something is doubted only between these lengths. A typo could turn a shorter
// one into anything, and seldom turns a longer one into another title.
const DOUBTED_LENGTHS = { from: 4, to: 16 };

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

  const { length } = query.key;
  const isDoubted = length >= DOUBTED_LENGTHS.from && length <= DOUBTED_LENGTHS.to;
  const mayBeMistaken = query.words.length > 0 && (scored.length === 0 || isDoubted);
  if (mayBeMistaken && bestScore() < CONVINCING_SCORE) {
    const similarWords = await findSimilarWords(db, correctableWords(query, knownWords));
    await guess(shortlistCorrected(query, knownWords, similarWords, bestScore() - NEAR_SCORE));
  }
  if (mayBeMistaken && bestScore() < PLAUSIBLE_SCORE) {
    await guess(shortlistLoosely(query, knownWords));
  }
  return rankGames(scored);
}
