/** Keeps one cover, or all of them, loading until the returned function is called. */
export async function holdCovers(page, imageId = '*') {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(`**/covers/*/${imageId}.jpg`, (route) => released.then(() => route.continue()));
  return release;
}
