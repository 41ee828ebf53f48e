import { START_ELO } from '../elo.js';
import { LIMITS } from '../limits.js';
import { stateOf } from '../order.js';
import { timesBeaten } from '../wins.js';

/**
 * An account being changed. A part is copied on its first edit and rows are replaced whole, so
 * screens and the server can tell what changed by identity.
 */
export class Draft {
  /** @param {import('../account.js').Account} original */
  constructor(original) {
    this.original = original;
    this.account = { ...original };
    this.entryIndex = null;
  }

  edit(part) {
    if (this.account[part] === this.original[part]) this.account[part] = { ...this.original[part] };
    return this.account[part];
  }

  /** Enumerating an object with thousands of integer keys is slow, so a draft does it only once. */
  getEntryIndex() {
    this.entryIndex ??= new Map(
      Object.values(this.account.entries).map((entry) => [entry.gameId, entry]),
    );
    return this.entryIndex;
  }

  /** The current entries in no particular order. Later edits do not change the returned array. */
  listEntries() {
    return Array.from(this.getEntryIndex().values());
  }

  hasRoomFor(newGames) {
    return newGames === 0 || this.getEntryIndex().size + newGames <= LIMITS.games;
  }

  setEntry(entry) {
    this.edit('entries')[entry.gameId] = entry;
    this.entryIndex?.set(entry.gameId, entry);
  }

  deleteEntry(gameId) {
    delete this.edit('entries')[gameId];
    this.entryIndex?.delete(gameId);
  }

  addEntry({ gameId, source, addedAt, recId = null, elo = START_ELO }) {
    const serial = this.account.addedCount++;
    const state = stateOf({ duels: 0, source });
    const opening = state === 'pending' ? [] : null;
    this.setEntry({ gameId, elo, duels: 0, state, serial, addedAt, source, recId, opening });
  }

  updateEntry(gameId, changes) {
    const entry = { ...this.account.entries[gameId], ...changes };
    entry.state = stateOf(entry);
    this.setEntry(entry);
  }

  addWins(winnerId, loserId, step) {
    const wins = this.edit('wins');
    const beaten = { ...wins[winnerId], [loserId]: timesBeaten(wins, winnerId, loserId) + step };
    if (beaten[loserId] === 0) delete beaten[loserId];
    if (Object.keys(beaten).length > 0) wins[winnerId] = beaten;
    else delete wins[winnerId];
  }

  setCard(recId, state) {
    if (state === 'new') delete this.edit('cards')[recId];
    else this.edit('cards')[recId] = state;
  }
}
