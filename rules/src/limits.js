/** The sizes that the phone and the server both refuse to go past. */
export const LIMITS = {
  games: 5000,
  waiting: 5000,
  eventsPerRequest: 500,
  queryLength: 100,
  importBytes: 5 * 1024 * 1024,
  importRows: 5000,
};

export const SERIES_MATCHES = 5;
export const UNDO_DEPTH = 20;
export const WIDGET_PAIRS = 5;
export const DISCOVER_UNLOCK = 5;
export const TOP_PLACES = 100;
