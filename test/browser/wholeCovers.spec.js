import { expect, test } from '../support/browser.js';
import { holdCovers } from '../support/covers/hold.js';
import { flawInHolding, inspectCovers, scrollLists } from '../support/covers/inspect.js';
import { MARKED_STACK, shapeOf, SHAPES } from '../support/covers/markedArt.js';
import { SCREENS } from '../support/covers/screens.js';
import { contenders, pairOnScreen } from '../support/duels.js';
import { onboarding } from '../support/events.js';
import { firstIds, idOf } from '../support/games.js';

test.use({ stackOptions: MARKED_STACK, deviceScaleFactor: 2 });

const WINDOWS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
  { width: 768, height: 1024 },
];
const EVERY_SHAPE = new Set(Object.keys(SHAPES));
const SCROLL_STEPS = 8;
const SCROLL_ROUNDS = 3;

const flawed = (covers) => covers.filter(({ flaw }) => flaw);

/** Waits for the screen to come to rest with every cover in view whole, and returns them. */
async function expectWholeCovers(page, { judge, atLeast = 1 } = {}) {
  let covers;
  await expect(async () => {
    covers = await inspectCovers(page, judge);
    expect(covers.length).toBeGreaterThanOrEqual(atLeast);
    expect(flawed(covers)).toEqual([]);
  }).toPass({ timeout: 30_000 });
  return covers;
}

/** Scrolls until `wanted` shapes have been seen whole, and returns those that were. */
async function shapesSeenWhole(page, wanted, from) {
  const seen = new Set();
  for (let step = 0; step < SCROLL_STEPS * SCROLL_ROUNDS && seen.size < wanted; step += 1) {
    await scrollLists(page, step % SCROLL_STEPS, from);
    for (const { shape } of await expectWholeCovers(page, { atLeast: 0 })) seen.add(shape);
  }
  return seen;
}

for (const [name, screen] of Object.entries(SCREENS)) {
  const { events, path, reach, from = 'top', shapes = EVERY_SHAPE.size } = screen;
  test(`covers are whole: ${name}`, async ({ page, openApp }) => {
    await (events ? openApp(events, path) : page.goto('/'));
    await reach?.(page);
    await page.locator('img[src*="/covers/"]:visible').first().waitFor();
    for (const size of WINDOWS) {
      await page.setViewportSize(size);
      const seen = await test.step(`${size.width} px`, () => shapesSeenWhole(page, shapes, from));
      expect(seen.size, `shapes seen at ${size.width} px`).toBeGreaterThanOrEqual(shapes);
    }
  });
}

for (const viewport of WINDOWS) {
  test.describe(`at ${viewport.width} px`, () => {
    test.use({ viewport });

    test('each shape is whole while it wins, and so is the loser', async ({ page, openApp }) => {
      await page.clock.install();
      await openApp([onboarding(firstIds(4))], '/duel');
      const waiting = new Set(firstIds(4));

      while (waiting.size > 0) {
        const pair = (await pairOnScreen(page)).map(idOf);
        const winnerId = [...waiting].find((gameId) => pair.includes(gameId));
        expect(waiting.delete(winnerId)).toBe(true);
        await expectWholeCovers(page, { atLeast: 2 });

        await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
        await contenders(page).nth(pair.indexOf(winnerId)).click();
        for (const milliseconds of [100, 200]) {
          await expect(contenders(page).first()).toHaveAttribute('aria-busy', 'true');
          await page.clock.runFor(milliseconds);
          const covers = await expectWholeCovers(page, { atLeast: 2 });
          expect(covers.map(({ shape }) => shape)).toContain(shapeOf(winnerId));
        }
        await page.clock.resume();
      }
    });

    test('a flat colour holds each place, and nothing moves when art arrives', async ({
      page,
      openApp,
    }) => {
      const release = await holdCovers(page);
      await openApp([onboarding(firstIds(4))]);
      const loading = await expectWholeCovers(page, { judge: flawInHolding, atLeast: 2 });
      release();
      const loaded = await expectWholeCovers(page);
      expect(loaded).toEqual(expect.arrayContaining(loading));
    });
  });
}

const ON_TOP = 'content: ""; position: absolute; z-index: 9; pointer-events: none;';
const SPOILERS = {
  'a crop': 'img { object-fit: cover !important }',
  'a stretch': 'img { object-fit: fill !important }',
  'a slight zoom': 'img { scale: 1.15 }',
  'rounded corners': '[data-testid=cover] { border-radius: 12px; overflow: hidden }',
  'a badge': `[data-testid=cover]::after { ${ON_TOP} inset: 47%; background: black }`,
  'a veil': `[data-testid=cover]::after { ${ON_TOP} inset: 0; background: #0000001a }`,
};

test('the check itself fails on a crop, a changed ratio or anything on top', async ({
  page,
  openApp,
}) => {
  await openApp([onboarding(firstIds(4))]);
  for (const [name, content] of Object.entries(SPOILERS)) {
    await expectWholeCovers(page, { atLeast: 4 });
    const style = await page.addStyleTag({ content });
    expect(flawed(await inspectCovers(page)), name).not.toEqual([]);
    await style.evaluate((element) => element.remove());
  }
});
