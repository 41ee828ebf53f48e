import fc from 'fast-check';
import { Player } from './player.js';

/** Checks a property on the same cases in every run. */
export function forAll(arbitraries, check, numRuns = 100) {
  const property = fc.property(...arbitraries, (...values) => void check(...values));
  fc.assert(property, { seed: 2027, numRuns });
}

export const anySeed = fc.integer({ min: 1, max: 999_999 }).map((whole) => whole / 1e6);

export const between = (min, max) => fc.integer({ min, max });

export const anyAnswers = fc.array(fc.boolean(), { minLength: 5, maxLength: 5 });

/** A small collection at any stage: empty, just picked, half measured or out of unseen pairs. */
export const anyCollection = fc.record({
  seed: anySeed,
  picks: between(0, 9),
  imports: between(0, 4),
  pool: fc.constantFrom(0, 2, 60),
  duels: between(0, 30),
});

export function playerOf({ seed, picks, imports, pool, duels }) {
  const player = new Player(seed);
  player.add(player.imagine(picks));
  player.add(player.imagine(imports), 'import');
  player.pool = player.imagine(pool);
  player.play(duels);
  return player;
}
