import { applyEvents, createPairChooser, emptyAccount, nextMatch, rankingOf } from '../../index.js';
import { randomLcg, randomNormal } from 'd3-random';

/** The difference in taste at which the better game wins 73% of the time. */
const WAVERING = 0.15;
const FIRST_TAP = Date.UTC(2027, 0, 1);
const RECENT_PAIRS = 10;

/** A simulated player with a hidden taste for each game, who acts through the shipped rules. */
export class Player {
  account = emptyAccount();
  tastes = new Map();
  chooser = createPairChooser();
  pool = [];
  recent = [];
  skipped = [];
  eventCount = 0;
  /** A consistent player always picks the game that they like more. */
  isConsistent = false;

  constructor(seed) {
    this.random = randomLcg(seed);
    this.drawTaste = randomNormal.source(this.random)();
  }

  /** Makes up games that the player has played, with ids as scattered as a real catalogue's. */
  imagine(count) {
    return Array.from({ length: count }, () => {
      const gameId = (((this.tastes.size + 1) * 104729) % 399989) + 1;
      this.tastes.set(gameId, this.drawTaste());
      return gameId;
    });
  }

  byTaste(gameIds) {
    return gameIds.toSorted((a, b) => this.tastes.get(b) - this.tastes.get(a));
  }

  prefers(aId, bId) {
    const lead = this.tastes.get(aId) - this.tastes.get(bId);
    return this.isConsistent ? lead > 0 : this.random() < 1 / (1 + Math.exp(-lead / WAVERING));
  }

  nextId() {
    return String(this.eventCount++);
  }

  act(event) {
    const at = new Date(FIRST_TAP + this.eventCount * 1000).toISOString();
    this.account = applyEvents(this.account, [{ id: this.nextId(), at, ...event }]).account;
  }

  add(gameIds, source = 'onboarding') {
    this.act({ type: 'add', gameIds, source });
    return gameIds;
  }

  offer(options) {
    const { random, pool, recent, skipped } = this;
    return this.chooser.next(this.account, { random, pool, recent, skipped, ...options });
  }

  answer(pair, winnerId = this.prefers(pair.aId, pair.bId) ? pair.aId : pair.bId) {
    this.act({ type: 'duel', ...pair, winnerId, origin: 'app' });
    this.remember(pair);
  }

  skip(pair) {
    this.skipped.push(pair);
    this.remember(pair);
  }

  remember(pair) {
    this.recent = [...this.recent, pair].slice(-RECENT_PAIRS);
  }

  /** Answers up to this many of the chooser's pairs, and returns them. */
  play(count, options) {
    const pairs = [];
    while (pairs.length < count) {
      const pair = this.offer(options);
      if (!pair) break;
      this.answer(pair);
      pairs.push(pair);
    }
    return pairs;
  }

  /** Plays a whole series, by taste unless `wins(opponentId, index)` is given. Returns its matches. */
  place(gameId, { kind = 'placement', wins = (id) => this.prefers(gameId, id), ...event } = {}) {
    const duels = [];
    for (let match; (match = nextMatch(this.account, { kind, gameId, duels }));) {
      duels.push({ ...match, id: this.nextId(), won: wins(match.opponentId, duels.length) });
    }
    this.act({ type: 'series', kind, gameId, duels, finished: true, ...event });
    return duels;
  }

  /** Overwrites entries' fields, for a starting point that no events lead to. */
  rig(changesFor) {
    const entries = Object.values(this.account.entries).map((entry) => [
      entry.gameId,
      { ...entry, ...changesFor(entry) },
    ]);
    this.account = { ...this.account, entries: Object.fromEntries(entries) };
  }

  get shownIds() {
    return rankingOf(this.account.entries).map(({ gameId }) => gameId);
  }

  /** Kendall's tau of the shown order against taste. A game not shown yet agrees with nothing. */
  get tau() {
    const shown = this.shownIds.map((gameId) => this.tastes.get(gameId));
    const owned = Object.keys(this.account.entries).length;
    let agreement = 0;
    for (let upper = 0; upper < shown.length; upper++) {
      for (let lower = upper + 1; lower < shown.length; lower++) {
        agreement += shown[upper] > shown[lower] ? 1 : -1;
      }
    }
    return agreement / ((owned * (owned - 1)) / 2);
  }
}
