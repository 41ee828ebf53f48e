/** Yields consecutive slices of `items`, each with at most `batchSize` elements. */
export function* splitIntoBatches(items, batchSize) {
  for (let start = 0; start < items.length; start += batchSize) {
    yield items.slice(start, start + batchSize);
  }
}
