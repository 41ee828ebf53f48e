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
  }

  edit(part) {
    if (this.account[part] === this.original[part]) this.account[part] = { ...this.original[part] };
    return this.account[part];
  }

  hasRoomFor(newGames) {
    return newGames === 0 || Object.keys(this.account.entries).length + newGames <= LIMITS.games;
  }

  addEntry({ gameId, source, addedAt, recId = null, elo = START_ELO }) {
    const serial = this.account.addedCount++;
    const state = stateOf({ duels: 0, source });
    const opening = state === 'pending' ? [] : null;
    const entry = { gameId, elo, duels: 0, state, serial, addedAt, source, recId, opening };
    this.edit('entries')[gameId] = entry;
  }

  updateEntry(gameId, changes) {
    const entry = { ...this.account.entries[gameId], ...changes };
    entry.state = stateOf(entry);
    this.edit('entries')[gameId] = entry;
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
