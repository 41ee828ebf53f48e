// Lines a query up with one name. Costs are on prominence's log scale: a reading that costs 1 more
// needs a game e times as well known to draw level.
import { unpackParts } from './indexing.js';
import { isMinorWord } from './normalise.js';
import { isDigits, numeralForms } from './numerals.js';
import { isOneTypoApart } from './spelling.js';
import { isYear } from './wordVariants.js';

const COST = {
  spacing: 0.3,
  variant: 0.3,
  plural: 0.8,
  unfinished: 1.5,
  abbreviated: 2.5,
  initials: 0.5,
  looseInitials: 2,
  fewInitials: 1,
  typo: 4,
  gap: 0.3,
  reordered: 0.8,
  optionalWord: 0.8,
  strayWord: 12,
};
const READINGS_KEPT = 3;
const FIGURES = /^([ivx]+|\d+)$/;

function readTitle(packedParts) {
  const title = [];
  unpackParts(packedParts).forEach((words, part) => {
    words.forEach((text, at) => {
      const opensPart = at === 0 || (at === 1 && isMinorWord(words[0]));
      title.push({ text, part, opensPart, numeral: numeralForms(text), minor: isMinorWord(text) });
    });
  });
  return title;
}

/** The span as the title's letters from word `start` on, whole or cut short. */
function matchLetters(span, title, start) {
  let end = start;
  let letters = '';
  while (end < title.length && letters.length < span.text.length) letters += title[end++].text;
  if (!letters.startsWith(span.text)) return undefined;

  const respaced = span.joined || end - start > 1;
  const cost = respaced ? COST.spacing : 0;
  if (letters === span.text) return { end, cost };
  if (span.text.length > 2 && letters === `${span.text}s`) return { end, cost: cost + COST.plural };
  if (span.last) return { end, cost: COST.unfinished * (respaced ? 2 : 1), partial: true };
  if (respaced || span.numeral || span.text.length < 3) return undefined;
  return { end, cost: COST.abbreviated };
}

function matchVariant(span, title, start) {
  if (!span.variants.includes(title[start].text)) return undefined;
  return { end: start + 1, cost: COST.variant };
}

/** The span as first letters, with numbers whole and in any form: "botw", "l4d2", "ffvii". */
function matchInitials({ text, numeral }, title, start) {
  if (numeral) return undefined;
  let end = start;
  for (let at = 0; at < text.length; end += 1) {
    const word = title[end];
    if (!word) return undefined;
    const number = word.numeral?.find((form) => text.startsWith(form, at));
    if (!number && (word.text[0] !== text[at] || FIGURES.test(word.text))) return undefined;
    at += number?.length ?? 1;
  }
  if (end - start < 2) return undefined;

  // People shorten a whole title or subtitle. Other initials are mostly coincidence.
  const next = title[end];
  const closesPart = !next || next.part !== title[end - 1].part || next.numeral;
  const doubts = (title[start].opensPart ? 0 : 1) + (closesPart ? 0 : 1);
  const lettersShort = Math.max(0, 4 - (end - start));
  return {
    end,
    cost: COST.initials + doubts * COST.looseInitials + lettersShort * COST.fewInitials,
  };
}

function matchTypo({ text, last, joined }, title, start) {
  if (text.length < (joined ? 5 : 2) || /\d/.test(text)) return undefined;
  // The shorter the word, the likelier it is that another word was meant.
  const cost = COST.typo + Math.max(0, 5 - text.length) / 2 + (joined ? COST.spacing : 0);
  let letters = '';
  for (let end = start; end < title.length && letters.length < text.length;) {
    if (isDigits(title[end].text)) break;
    letters += title[end++].text;
    if (isOneTypoApart(text, letters) && !(numeralForms(text) && numeralForms(letters))) {
      return { end, cost: cost + (end - start > 1 ? COST.spacing : 0) };
    }
  }
  if (!last || joined || text.length < 5) return undefined;
  const beginnings = [-1, 0, 1].map((extra) => title[start].text.slice(0, text.length + extra));
  if (!beginnings.some((beginning) => isOneTypoApart(text, beginning))) return undefined;
  return { end: start + 1, cost: cost + COST.unfinished, partial: true };
}

function matchSpan(span, title, start, allowMistake) {
  const sameStart = span.text[0] === title[start].text[0];
  return (
    matchVariant(span, title, start) ||
    (sameStart && (matchLetters(span, title, start) || matchInitials(span, title, start))) ||
    (allowMistake && matchTypo(span, title, start))
  );
}

function costOfSkipping(word, query, year, allowMistake) {
  if (word.optional && !isYear(word.text)) return COST.optionalWord;
  // The right year is as telling as the exact title that it spoils.
  if (word.optional && Number(word.text) === year) return -1;
  const leavesMostOfQuery = word.text.length * 2 < query.key.length;
  return allowMistake && leavesMostOfQuery ? COST.strayWord : undefined;
}

function extend(reading, start, match, title) {
  if (reading.used.some((at) => at >= start && at < match.end)) return undefined;
  const expected = (reading.used.at(-1) ?? start - 1) + 1;
  const skipsWords = title.slice(expected, start).some((word) => !word.minor);
  const jump = start < expected ? COST.reordered : skipsWords ? COST.gap : 0;
  const used = [...reading.used];
  for (let at = start; at < match.end; at += 1) used.push(at);
  return { used, cost: reading.cost + match.cost + jump, partial: Boolean(match.partial) };
}

const cheapest = (readings) => readings.sort((a, b) => a.cost - b.cost).slice(0, READINGS_KEPT);

/**
 * The cheapest way to read the query as words of this name, in any order, or undefined.
 * @returns {{cost: number, partial: boolean, matched: object[], leftOver: object[]} | undefined}
 *   `partial` says that the last word is unfinished; `leftOver` leaves out minor words.
 */
export function matchName(query, { parts, year }, { allowMistake }) {
  const title = readTitle(parts);
  // readings[n] accounts for the first n words of the query.
  const readings = [[{ used: [], cost: 0, partial: false }], ...query.words.map(() => [])];

  query.spans.forEach((spans, at) => {
    const soFar = cheapest(readings[at]).filter(({ cost }) => cost < COST.strayWord + COST.typo);
    if (soFar.length === 0) return;
    for (const span of spans) {
      for (let start = 0; start < title.length; start += 1) {
        const match = matchSpan(span, title, start, allowMistake);
        if (!match) continue;
        readings[span.end].push(...soFar.flatMap((r) => extend(r, start, match, title) ?? []));
      }
    }
    const skip = costOfSkipping(spans[0], query, year, allowMistake);
    if (skip !== undefined)
      readings[at + 1].push(...soFar.map((r) => ({ ...r, cost: r.cost + skip })));
  });

  const [best] = cheapest(readings.at(-1).filter(({ used }) => used.length > 0));
  if (!best || best.cost >= COST.strayWord + COST.typo) return undefined;
  return {
    cost: best.cost,
    partial: best.partial,
    matched: best.used.map((at) => title[at]),
    leftOver: title.filter((word, at) => !word.minor && !best.used.includes(at)),
  };
}
