import { createAction } from '@reduxjs/toolkit';

/** The player did something. `{events, account}`: the stamped events and the account after them. */
export const eventsRecorded = createAction('account/eventsRecorded');

/**
 * The server took our events and had no others. `{confirmed, through}`: its account now, and the
 * time of our last event in it.
 */
export const eventsConfirmed = createAction('account/eventsConfirmed');

/** The server's whole account arrived. As `eventsConfirmed`, plus `games` and the shown `account`. */
export const accountFetched = createAction('account/fetched');

/** The saved copy was read. `{account}`: what it adds up to. */
export const accountRestored = createAction('account/restored');
