import { builtInGames } from '@laurel/dev/catalogue/built-in/index.js';
import { generateGames } from '@laurel/dev/catalogue/generated.js';

export const SHAPES = {
  portrait: { width: 600, height: 800 },
  square: { width: 700, height: 700 },
  landscape: { width: 960, height: 540 },
  tall: { width: 400, height: 1000 },
};

const BODY = [235, 235, 235];
/** A mark's share of the art's width and height. */
const MARK = 0.25;
const CORNERS = [
  { x: 0, y: 0, color: [225, 40, 40] },
  { x: 1 - MARK, y: 0, color: [40, 200, 60] },
  { x: 0, y: 1 - MARK, color: [50, 80, 230] },
  { x: 1 - MARK, y: 1 - MARK, color: [235, 200, 30] },
];

/** Where colours meet, along either side. Compression and scaling blur these lines. */
export const SEAMS = [0, MARK, 1 - MARK, 1];

/** The art's colour at a point given as shares of its width and height. */
export function colorAt(across, down) {
  const covers = (start, at) => at >= start && at <= start + MARK;
  return CORNERS.find(({ x, y }) => covers(x, across) && covers(y, down))?.color ?? BODY;
}

/** Neighbouring ids have different shapes, so any four in a row show them all. */
export const shapeOf = (gameId) => Object.keys(SHAPES)[gameId % 4];

function drawCover({ cover: { width, height } }) {
  const marks = CORNERS.map(
    ({ x, y, color }) =>
      `<rect x="${x}" y="${y}" width="${MARK}" height="${MARK}" fill="rgb(${color})"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
    viewBox="0 0 1 1" preserveAspectRatio="none">
    <rect width="1" height="1" fill="rgb(${BODY})"/>${marks.join('')}</svg>`;
}

function withMarkedCover(game) {
  const shape = shapeOf(game.id);
  return { ...game, cover: { image_id: `${shape}${game.id}`, ...SHAPES[shape] } };
}

/** Stack options: the built-in games, then invented ones up to id 2,000, all with marked corners. */
export const MARKED_STACK = {
  make() {
    const invented = generateGames({ count: 2000 }).slice(builtInGames.length);
    return { catalogue: { games: [...builtInGames, ...invented].map(withMarkedCover), drawCover } };
  },
};
