/** Keeps one cover, or all of them, loading until the returned function is called. */
export async function holdCovers(page, imageId = '*') {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(`**/covers/*/${imageId}.jpg`, (route) => released.then(() => route.continue()));
  return release;
}

/** From the next page load, drops timeouts of 2 s or more, so a self-advancing screen stays put. */
export function disableLongTimeouts(page) {
  return page.addInitScript(() => {
    const originalSetTimeout = setTimeout;
    globalThis.setTimeout = (callback, delay, ...args) =>
      delay >= 2000 ? 0 : originalSetTimeout(callback, delay, ...args);
  });
}
