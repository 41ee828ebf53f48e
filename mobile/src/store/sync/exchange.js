import { applyEvents, LIMITS } from '@laurel/rules';
import { accountFetched, eventsConfirmed } from '../account/actions.js';
import { confirmationSaved } from '../account/outbox.js';
import { reportFullList } from '../account/record.js';
import { selectConfirmed, selectUnconfirmed } from '../account/selectors.js';

const UNREADABLE_BATCH = ['bad_request', 'too_large'];

const allApplied = (results) => results.every(({ status }) => status === 'applied');

/**
 * One round with the server: send the outbox in order and only then, if the server has anything
 * that this phone lacks, fetch the account and apply on top whatever was tapped meanwhile. So a
 * lost reply is resent, and never counted twice. Rounds must not overlap.
 * @returns {() => Promise<void>}
 */
export function createExchange({ dispatch, getState }, { api, notify, save }) {
  // Null means "fetch". It is not saved, so each launch also mends whatever a crash left behind.
  let revision = null;
  let acknowledgedThrough = '';

  const unsent = () => selectUnconfirmed(getState()).filter(({ at }) => at > acknowledgedThrough);

  function acknowledge(events, receipt) {
    const isInStep = revision !== null && receipt?.revision === revision + events.length;
    const local = isInStep && applyEvents(selectConfirmed(getState()), events);
    acknowledgedThrough = events.at(-1).at;
    revision =
      local && allApplied([...receipt.results, ...local.results]) ? receipt.revision : null;
    if (revision !== null) {
      dispatch(eventsConfirmed({ confirmed: local.account, through: acknowledgedThrough }));
    }
  }

  async function send(events) {
    try {
      const { data: receipt } = await api.post('/events', { events });
      reportFullList(receipt.results, notify);
      acknowledge(events, receipt);
    } catch (failure) {
      if (!UNREADABLE_BATCH.includes(failure.code)) throw failure;
      await sendHalves(events);
    }
  }

  /** Narrows a refused batch down, so that one malformed event cannot block all the others. */
  async function sendHalves(events) {
    if (events.length === 1) {
      acknowledge(events, null);
      return notify('change_refused');
    }
    const half = Math.ceil(events.length / 2);
    await send(events.slice(0, half));
    await send(events.slice(half));
  }

  async function fetchAccount() {
    const { data } = await api.get('/collection');
    const { revision: fetchedRevision, games, entries, ...parts } = data;
    const byGame = Object.fromEntries(entries.map((entry) => [entry.gameId, entry]));
    const confirmed = { ...parts, entries: byGame };
    const { account } = applyEvents(confirmed, unsent());
    const through = acknowledgedThrough || getState().ratings.through;
    revision = fetchedRevision;
    dispatch(accountFetched({ confirmed, through, games, account }));
  }

  /** Slices are saved separately, so an event leaves the outbox only once the ratings hold it. */
  async function pruneOutbox() {
    const { outbox, ratings } = getState();
    const hasConfirmedEvents = outbox.events.some(({ at }) => at <= ratings.through);
    if (hasConfirmedEvents && (await save())) dispatch(confirmationSaved(ratings.through));
  }

  return async function exchange() {
    if (revision !== null && unsent().length === 0) {
      const { data: profile } = await api.get('/me');
      if (profile.revision !== revision) revision = null;
    }
    while (unsent().length > 0) await send(unsent().slice(0, LIMITS.eventsPerRequest));
    if (revision === null) await fetchAccount();
    await pruneOutbox();
  };
}
