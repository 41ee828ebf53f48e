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
// Only a known game scores this much with a typo. An obscure exact title must not hide it.
const KNOWN_GUESS_SCORE = 1.5;
// A query that matches something is doubted only between these lengths. A typo could turn a shorter
// one into anything, and seldom turns a longer one into another title.
const DOUBTED_LENGTHS = { from: 4, to: 16 };
const DIGIT_INSIDE_WORD = /(?<=\p{L})\d(?=\p{L})/u;

const getBestScore = (scored) => Math.max(...scored.map(({ score }) => score));

/**
 * Scores the names that `text` may mean. Each pass assumes more went wrong than the one before, and
 * most queries need only the first.
 */
async function findScoredNames(db, text) {
  const query = parseQuery(text);
  if (!query.key) return [];

  const scored = [];
  const getMinGuessScore = () => Math.min(getBestScore(scored) - NEAR_SCORE, KNOWN_GUESS_SCORE);
  async function guess(shortlist) {
    const minScore = getMinGuessScore();
    const found = new Set(
      scored.filter(({ score }) => score >= minScore).map(({ gameId }) => gameId),
    );
    const unseen = (await findNames(db, shortlist)).filter(({ gameId }) => !found.has(gameId));
    const guesses = scoreNames(query, unseen, { allowMistake: true });
    scored.push(...guesses.filter(({ score }) => score >= minScore));
  }

  const knownWords = await findKnownWords(db, wordsToLookUp(query));
  const names = await findNames(db, shortlistAsTyped(query, knownWords));
  scored.push(...scoreNames(query, names, { allowMistake: false }));

  const { length } = query.key;
  const isDoubted = length >= DOUBTED_LENGTHS.from && length <= DOUBTED_LENGTHS.to;
  const mayBeMistaken = query.words.length > 0 && (scored.length === 0 || isDoubted);
  if (mayBeMistaken && getBestScore(scored) < CONVINCING_SCORE) {
    const similarWords = await findSimilarWords(db, correctableWords(query, knownWords));
    await guess(shortlistCorrected(query, knownWords, similarWords, getMinGuessScore()));
  }
  if (mayBeMistaken && getBestScore(scored) < PLAUSIBLE_SCORE) {
    await guess(shortlistLoosely(query, knownWords));
  }
  return scored;
}

/** The ids of the games that `text` may mean, the likeliest first. */
export async function findGameIds(db, text) {
  const scored = await findScoredNames(db, text);
  // A mistyped digit splits its word in three. Without the digit, it is an ordinary typo.
  if (getBestScore(scored) < PLAUSIBLE_SCORE && DIGIT_INSIDE_WORD.test(text)) {
    scored.push(...(await findScoredNames(db, text.replace(DIGIT_INSIDE_WORD, ''))));
  }
  return rankGames(scored);
}
