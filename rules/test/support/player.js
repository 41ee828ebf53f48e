import { applyEvents, emptyAccount, nextMatch, rankingOf } from '../../index.js';
import { randomLcg, randomNormal } from 'd3-random';

/** The difference in taste at which the better game wins 73% of the time. */
const WAVERING = 0.15;
const AT = '2027-01-01T00:00:00.000Z';
const RECENT_PAIRS = 10;

/** A simulated player with a hidden taste for each game, who acts through the shipped rules. */
export class Player {
  account = emptyAccount();
  tastes = new Map();
  recent = [];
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
    this.account = applyEvents(this.account, [{ id: this.nextId(), at: AT, ...event }]).account;
  }

  answer(pair) {
    const winnerId = this.prefers(pair.aId, pair.bId) ? pair.aId : pair.bId;
    this.act({ type: 'duel', ...pair, winnerId, origin: 'app' });
    this.recent = [...this.recent, pair].slice(-RECENT_PAIRS);
  }

  /** Answers the chooser's next pair. False when it has none. */
  duel(chooser) {
    const pair = chooser.next(this.account, { random: this.random, recent: this.recent });
    if (pair) this.answer(pair);
    return pair !== null;
  }

  /** Plays a whole placement and returns its answers. */
  place(gameId) {
    const series = { kind: 'placement', gameId, duels: [] };
    for (let match; (match = nextMatch(this.account, series));) {
      const { opponentId } = match;
      series.duels.push({ id: this.nextId(), opponentId, won: this.prefers(gameId, opponentId) });
    }
    this.act({ type: 'series', ...series, finished: true });
    return series.duels;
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
