import { isUtf8 } from 'node:buffer';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { readList } from './readList.js';
import { findHeader, readTable } from './readTable.js';
import { Unreadable } from './unreadable.js';

// Far more than the row limit, since notes span lines. It bounds the work before rows are counted.
const MOST_LINES = 100_000;
const MARKDOWN_FENCE = /^```.*/gm;
const OTHER_DOCUMENT = /^\s*(\{\s*"|\[\s*[{"]|<[?!]|<html|\{\\rtf|%PDF)/i;

function decodeText(bytes) {
  // The Encoding Standard's "decode": UTF-8 unless a byte-order mark says UTF-16.
  const text = legacyHookDecode(bytes);
  if (text.includes('\0')) throw new Unreadable('not_text');
  if (text.includes('\uFFFD') && !isUtf8(bytes)) throw new Unreadable('not_utf8');
  return text;
}

/**
 * Reads a tracker's export, a spreadsheet or a list of titles.
 *
 * @param {Uint8Array} bytes
 * @returns {{rows: import('./row.js').ImportRow[], leftOut: {notGames: number, untitled: number}}}
 * @throws {Unreadable}
 */
export function readLibrary(bytes) {
  const lines = decodeText(bytes)
    .replace(MARKDOWN_FENCE, '')
    .trimEnd()
    .split(/\r\n?|\n/, MOST_LINES);
  if (lines.length === MOST_LINES) throw new Unreadable('too_many_rows');
  const text = lines.join('\n');
  if (OTHER_DOCUMENT.test(text)) throw new Unreadable('not_csv');

  const header = findHeader(text);
  const library =
    header?.width > 1 || header?.columns.igdbId
      ? readTable(text, header)
      : readList(lines.slice(header?.number), { hasHeader: Boolean(header) });
  if (library.rows.length === 0) throw new Unreadable('no_titles');
  return library;
}
