import Papa from 'papaparse';
import { listWaitingItems } from '../account/lists.js';

const BYTE_ORDER_MARK = '\uFEFF';

// The importer knows every word here. Spreadsheets set up for Spain split on semicolons.
const DIALECTS = {
  en: {
    delimiter: ',',
    fields: ['Position', 'Title', 'Year', 'Status', 'Elo', 'Duels', 'Added', 'IGDB ID'],
    played: 'Played',
    waiting: 'Waiting',
  },
  'es-ES': {
    delimiter: ';',
    fields: ['Puesto', 'Título', 'Año', 'Estado', 'Elo', 'Duelos', 'Añadido', 'ID de IGDB'],
    played: 'Jugado',
    waiting: 'Pendiente',
  },
};

/** The ranking, then the games still to place, then the waiting list, for a spreadsheet. */
export function rankingCsv({ entries, waiting, games }, locale) {
  const { delimiter, fields, ...statuses } = DIALECTS[locale];
  const gamesById = new Map(games.map((game) => [game.id, game]));

  function line(status, { gameId, addedAt, position, elo, duels }) {
    const { name, year } = gamesById.get(gameId);
    return [position, name, year, status, elo, duels, addedAt.slice(0, 10), gameId];
  }

  const owned = entries.map(({ elo, ...entry }, at) =>
    entry.state === 'pending' ? entry : { ...entry, position: at + 1, elo: Math.round(elo) },
  );
  const data = [
    ...owned.map((entry) => line(statuses.played, entry)),
    ...listWaitingItems(waiting).map((item) => line(statuses.waiting, item)),
  ];
  // Without the mark, Excel reads UTF-8 as the system's legacy encoding.
  return BYTE_ORDER_MARK + Papa.unparse([fields, ...data], { delimiter, escapeFormulae: true });
}
