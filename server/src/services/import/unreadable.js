import { LIMITS } from '@laurel/rules';
import { Refusal } from '../../refusal.js';

const MESSAGES = {
  no_titles: () => 'There are no game titles in this file.',
  not_text: () =>
    'This is a workbook, another binary file or UTF-16 without a byte-order mark. Save it as CSV UTF-8.',
  not_utf8: () =>
    "This file's encoding is not UTF-8, so accents would be lost. Save it as CSV UTF-8.",
  not_csv: () => 'This is JSON, XML or another document. Import a CSV or a list of titles.',
  form_upload: () => "Send the file's bytes as the request body, not as multipart/form-data.",
  no_title_column: () => 'No column is headed Title, Name or Game. Add that header.',
  broken_quotes: (row) => `A quotation mark in row ${row} is misplaced or never closed.`,
  extra_cells: (row) => `Row ${row} has more cells than the header. Quote titles that have commas.`,
  too_large: () => `An import takes ${LIMITS.importBytes / 2 ** 20} MB at most. Split the file.`,
  too_many_rows: () => `An import takes ${LIMITS.importRows} rows at most. Split the file.`,
};

/** Why a file can't be imported, and the row at fault where there is one. */
export class Unreadable extends Refusal {
  /** @param {keyof MESSAGES} code */
  constructor(code, row) {
    super(code.startsWith('too_') ? 413 : 422, code, MESSAGES[code](row));
    this.row = row;
  }
}

export function requireWithinLimit(rows) {
  if (rows.length > LIMITS.importRows) throw new Unreadable('too_many_rows');
}
