import { colorAt, SHAPES } from './markedArt.js';
import { flawIn, readPicture } from './pixels.js';

/**
 * Runs in the page: the covers on the front screen or dialog that are scrolled clear of its bars.
 * One that has barely begun to fade in is left for later. One that a parent clips is listed.
 */
function findCovers() {
  const isShown = (element) =>
    element.checkVisibility({ visibilityProperty: true }) &&
    !element.closest('[role=main]')?.closest('[aria-hidden=true]');
  const shown = (root, selector) => [...root.querySelectorAll(selector)].filter(isShown);
  const dialog = shown(document, '[aria-modal=true]').at(-1);
  const bars = dialog ? [] : shown(document, '[data-testid=floating-bar], [data-testid=toast]');
  const boxOf = (element) => element.getBoundingClientRect();

  const opacityOf = (element) =>
    element ? getComputedStyle(element).opacity * opacityOf(element.parentElement) : 1;

  function isClear(slot) {
    const { top, bottom } = boxOf(slot);
    for (let parent = slot.parentElement; parent; parent = parent.parentElement) {
      const scrolls = /auto|scroll/.test(getComputedStyle(parent).overflowY);
      if (scrolls && (top < boxOf(parent).top - 1 || bottom > boxOf(parent).bottom + 1))
        return false;
    }
    return bars.every((bar) => bottom <= boxOf(bar).top || top >= boxOf(bar).bottom);
  }

  return shown(dialog ?? document, 'img[src*="/covers/"]')
    .map((image) => ({ image, slot: image.closest('[data-testid=cover]') ?? image }))
    .filter(({ slot }) => isClear(slot) && opacityOf(slot) > 0.4)
    .map(({ image, slot }) => {
      const { x, y, width, height } = boxOf(slot);
      return {
        id: image.src.match(/(\w+)\.jpg/)[1],
        opacity: opacityOf(slot),
        slot: [x, y, width, height].map((length) => length * devicePixelRatio),
      };
    });
}

/** Where whole art may sit in a slot: as large as fits, in the middle, at the foot or at the top. */
function placesIn([x, y, slotWidth, slotHeight], art) {
  const scale = Math.min(slotWidth / art.width, slotHeight / art.height);
  const [width, height] = [art.width * scale, art.height * scale];
  return [0.5, 1, 0].map((drop) => ({
    x: x + (slotWidth - width) / 2,
    y: y + (slotHeight - height) * drop,
    width,
    height,
  }));
}

function flawInArt(picture, { slot, shape, opacity }) {
  // A losing or arriving cover fades, as a whole, into the ground beside it.
  const ground = picture.at(Math.round(slot[0]) - 3, Math.round(slot[1] + slot[3] / 2));
  const fadedAt = (across, down) =>
    colorAt(across, down).map((value, channel) =>
      Math.round(value * opacity + ground[channel] * (1 - opacity)),
    );
  const flaws = placesIn(slot, SHAPES[shape]).map((box) =>
    flawIn(picture, box, opacity < 1 ? fadedAt : colorAt),
  );
  return flaws.every(Boolean) ? flaws.join('; or ') : undefined;
}

/** While art loads, its slot holds one flat colour. */
export function flawInHolding(picture, { slot: [x, y, width, height] }) {
  const color = picture.at(Math.round(x + width / 2), Math.round(y + height / 2));
  return flawIn(picture, { x, y, width, height }, () => color);
}

/**
 * Judges the covers in view by the pixels of a screenshot, against the art that the catalogue was
 * given, so that a crop by the server counts too.
 * @returns {Promise<{id: string, shape: string, slot: number[], flaw?: string}[]>}
 */
export async function inspectCovers(page, judge = flawInArt) {
  const covers = await page.evaluate(findCovers);
  const picture = await readPicture(await page.screenshot());
  return covers
    .map((cover) => ({ ...cover, shape: cover.id.replace(/\d+$/, '') }))
    .map((cover) => ({ ...cover, flaw: judge(picture, cover) }));
}

/** Scrolls each list `halves` half-heights from its top or bottom, and waits for it to draw. */
export function scrollLists(page, halves, from) {
  return page.evaluate(
    async ([halves, from]) => {
      for (const element of document.querySelectorAll('div')) {
        if (!/auto|scroll/.test(getComputedStyle(element).overflowY)) continue;
        const distance = (halves * element.clientHeight) / 2;
        const end = element.scrollHeight - element.clientHeight;
        element.scrollTop = from === 'top' ? distance : end - distance;
      }
      await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    },
    [halves, from],
  );
}
