import { hideGames, hideGamesMissingFrom, upsertGames } from '../../db/catalogue.js';
import { readSyncState, refreshStatistics, writeSyncState } from '../../db/catalogueSync.js';
import { recountPlatforms, upsertPlatforms } from '../../db/platforms.js';
import { toGameRow } from './gameRow.js';
import { toPlatformRow } from './platformRow.js';
import { PAGE_SIZE } from './queries.js';
import { rebuildTopPool } from './topPool.js';

const HOUR_MS = 3_600_000;
const BEST_KNOWN_GAMES = 3000;
// IGDB doesn't report deletions as changes. Only a pass over everything finds them.
const FULL_PASS_EVERY_MS = 30 * 24 * HOUR_MS;
// Increments overlap by this much, in case our clock runs ahead of IGDB's.
const CLOCK_SLACK_MS = HOUR_MS / 4;

/**
 * The stage to resume or begin, or null when the catalogue is up to date.
 *
 * @param {import('../../db/catalogueSync.js').SyncState} state
 */
export function dueStage(state, settings) {
  if (state.stage) return state.stage;
  if (!state.synced_to) return 'best-known';
  if (Date.now() - state.synced_to < settings.CATALOGUE_SYNC_HOURS * HOUR_MS) return null;
  return Date.now() - state.fully_synced_to < FULL_PASS_EVERY_MS ? 'changes' : 'everything';
}

/**
 * Brings the catalogue up to date. Each page is committed together with the cursor, so a sync that
 * is cut off anywhere resumes with the next page, on this server or another.
 */
export async function syncCatalogue({ transact, queries, settings, log, onGamesSaved }) {
  async function saveGames(trx, games) {
    const rows = games.map(toGameRow);
    const visible = rows.filter((row) => !row.hidden);
    const unwantedIds = rows.filter((row) => row.hidden).map((row) => row.id);
    await upsertGames(trx, visible);
    await announce(trx, [...visible, ...(await hideGames(trx, unwantedIds))]);
  }

  async function announce(trx, rows) {
    if (rows.length > 0) await onGamesSaved(trx, rows);
  }

  async function summarise(trx) {
    await rebuildTopPool(trx);
    await recountPlatforms(trx);
  }

  async function copyBestKnown(from) {
    for (let offset = from, isLast = false; !isLast; offset += PAGE_SIZE) {
      const games = await queries.bestKnownGames(offset);
      const cursor = offset + PAGE_SIZE;
      isLast = games.length < PAGE_SIZE || cursor >= BEST_KNOWN_GAMES;
      await transact(async (trx) => {
        await saveGames(trx, games);
        if (offset === 0 || isLast) await summarise(trx);
        await writeSyncState(trx, isLast ? { stage: 'everything', cursor: 0 } : { cursor });
      });
    }
  }

  async function savePage(games, afterId, changedSince) {
    const ids = games.map(({ id }) => id);
    await transact(async (trx) => {
      await saveGames(trx, games);
      if (!changedSince) await announce(trx, await hideGamesMissingFrom(trx, ids, afterId));
      await writeSyncState(trx, { cursor: ids.at(-1) });
    });
  }

  async function copyInIdOrder(from, changedSince) {
    let cursor = from;
    for (;;) {
      const games = await queries.gamesAfter(cursor, changedSince);
      if (games.length === 0) break;
      await savePage(games, cursor, changedSince);
      cursor = games.at(-1).id;
    }
    // An empty page that is really a fault would otherwise leave the rest uncopied for a month.
    const left = await queries.countGamesAfter(cursor, changedSince);
    if (left > 0) throw new Error(`IGDB's pages ended with ${left} games still to come`);
  }

  const state = await transact(readSyncState);
  const stage = dueStage(state, settings);
  if (!stage) return;

  const startedAt = state.started_at ?? new Date();
  log.info({ stage, cursor: state.cursor }, 'Syncing the catalogue');
  const platforms = await queries.platforms();
  await transact(async (trx) => {
    await upsertPlatforms(trx, platforms.map(toPlatformRow));
    await writeSyncState(trx, { stage, started_at: startedAt });
  });

  if (stage === 'best-known') {
    await copyBestKnown(state.cursor);
    await copyInIdOrder(0);
  } else {
    const changedSince = stage === 'changes' ? state.synced_to - CLOCK_SLACK_MS : null;
    await copyInIdOrder(state.cursor, changedSince);
  }

  if (!state.synced_to) await transact(refreshStatistics);
  await transact(async (trx) => {
    await summarise(trx);
    await writeSyncState(trx, {
      stage: null,
      cursor: 0,
      started_at: null,
      synced_to: startedAt,
      fully_synced_to: stage === 'changes' ? state.fully_synced_to : startedAt,
    });
  });
  log.info('The catalogue is up to date');
}
