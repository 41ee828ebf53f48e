/**
 * A tsquery, with a guess at how many names meet it. Terms hold letters and digits alone, so they
 * need no escaping.
 * @typedef {{tsquery: string, size: number}} Condition
 */

// How many names have some longer word that starts with a prefix, by the prefix's length.
const PREFIX_SIZES = [0, 50_000, 10_000, 1500, 400, 100];
const FEW_NAMES = 60;
const NEARLY = 6;

export const exactly = (term, size) => ({ tsquery: `'${term}'`, size });

export function startingWith(prefix, size = 0) {
  const longerWords = PREFIX_SIZES[prefix.length] ?? PREFIX_SIZES.at(-1);
  return { tsquery: `'${prefix}':*`, size: size + longerWords };
}

function combine(conditions, operator, sizeOf) {
  const sizes = new Map(conditions.map(({ tsquery, size }) => [tsquery, size]));
  return { tsquery: `(${[...sizes.keys()].join(operator)})`, size: sizeOf([...sizes.values()]) };
}

export const anyOf = (conditions) =>
  combine(conditions, '|', (sizes) => sizes.reduce((a, b) => a + b));
export const allOf = (conditions) => combine(conditions, '&', (sizes) => Math.min(...sizes));

/**
 * Reading a common word's index entries costs far more than checking a few rows. So the index is
 * asked for the rarest condition and any nearly as rare, and the rest filter what it finds.
 * @returns {{indexed: string[], filters: string[]}}
 */
export function rarestFirst(conditions) {
  const sorted = conditions.toSorted((a, b) => a.size - b.size);
  const tsqueries = sorted.map(({ tsquery }) => tsquery);
  const [{ size: rarest }] = sorted;
  const count =
    rarest <= FEW_NAMES ? 1 : sorted.filter(({ size }) => size <= rarest * NEARLY).length;
  return { indexed: tsqueries.slice(0, count), filters: tsqueries.slice(count) };
}
