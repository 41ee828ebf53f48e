import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { PRIOR_VARIANCE } from '../src/pairing/belief.js';
import { Estimate } from '../src/pairing/estimate.js';
import { chanceBelow } from '../src/pairing/normal.js';
import { between, forAll } from './support/properties.js';
import { onboardedPlayer } from './support/scenes.js';

function estimateOf(...histories) {
  const estimate = new Estimate();
  histories.forEach((wins) => estimate.update(wins));
  return estimate;
}

function assertNear(actual, expected, tolerance) {
  assert.ok(Math.abs(actual - expected) <= tolerance, `${actual} is not near ${expected}`);
}

test('the normal distribution function matches its table', () => {
  assertNear(chanceBelow(0), 0.5, 2e-5);
  assertNear(chanceBelow(1.96), 0.975, 2e-5);
  assertNear(chanceBelow(-1), 0.158655, 2e-5);
});

test('one answer gives the mean that integrating the Bradley-Terry model gives', () => {
  let [mass, moment] = [0, 0];
  for (let gap = -60; gap <= 60; gap += 0.01) {
    const weight = Math.exp(-(gap ** 2) / (4 * PRIOR_VARIANCE)) / (1 + Math.exp(-gap));
    mass += weight;
    moment += (weight * gap) / 2;
  }
  const estimate = estimateOf({ 1: { 2: 1 } });
  assertNear(estimate.strengthOf(1).mean, moment / mass, 0.02);
  assertNear(estimate.strengthOf(2).mean, -moment / mass, 0.02);
});

test('an answer that is undone leaves nothing behind', () => {
  const estimate = estimateOf({ 1: { 2: 2, 3: 1 }, 3: { 2: 1 } }, { 1: { 2: 1 } });
  assertNear(estimate.strengthOf(3).mean, 0, 1e-9);
  assertNear(estimate.strengthOf(3).variance, PRIOR_VARIANCE, 1e-9);
});

test('a cold start agrees with an estimate that followed every answer', () => {
  const player = onboardedPlayer(40);
  const histories = Array.from({ length: 200 }, () => player.play(1) && player.account.wins);
  const [warm, cold] = [estimateOf(...histories), estimateOf(histories.at(-1))];
  for (const gameId of player.shownIds) {
    const { mean, variance } = warm.strengthOf(gameId);
    assertNear(cold.strengthOf(gameId).mean, mean, Math.sqrt(variance));
  }
});

test('strengths stay finite through any run of contradictory histories', () => {
  const anyWins = fc
    .array(fc.tuple(between(0, 5), between(1, 5), between(1, 200)))
    .map((records) => {
      const wins = {};
      for (const [winner, step, times] of records)
        (wins[winner] ??= {})[(winner + step) % 6] = times;
      return wins;
    });
  forAll([fc.array(anyWins)], (histories) => {
    const estimate = estimateOf(...histories);
    for (let gameId = 0; gameId < 6; gameId++) {
      const { mean, variance } = estimate.strengthOf(gameId);
      assert.ok(Number.isFinite(mean) && variance > 0 && variance < PRIOR_VARIANCE + 1e-6);
    }
  });
});
