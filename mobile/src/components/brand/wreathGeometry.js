/** Laurel's mark as SVG paths on a square of this side. Plain data, so scripts can draw it too. */
export const WREATH_SIZE = 100;

const CENTRE = { x: 50, y: 49 };
const RADIUS = 36;
/** Where leaves sprout along a branch, in degrees from the foot of the wreath. */
const NODES = [24, 49, 74, 99, 123];
const TIP = 141;

const radians = (degrees) => (degrees * Math.PI) / 180;
const step = ({ x, y }, heading, length) => ({
  x: x + length * Math.cos(radians(heading)),
  y: y - length * Math.sin(radians(heading)),
});
const onBranch = (angle) => step(CENTRE, angle - 90, RADIUS);

/** One branch: `side` is 1 for the right, and -1 for its mirror image. */
function branch(side) {
  const at = ({ x, y }) => `${(CENTRE.x + side * (x - CENTRE.x)).toFixed(1)} ${y.toFixed(1)}`;

  function leaf(angle, lean, length) {
    const heading = angle + lean;
    const base = step(onBranch(angle), heading, 1);
    const edge = (turn, reach) => at(step(base, heading + turn, length * reach));
    const out = `C${edge(48, 0.38)} ${edge(19, 0.72)} ${edge(0, 1)}`;
    const back = `C${edge(-19, 0.72)} ${edge(-48, 0.38)} ${at(base)}`;
    return `M${at(base)}${out}${back}Z`;
  }

  const pairs = NODES.map(
    (angle, index) => leaf(angle, -30, 17 - index * 0.5) + leaf(angle, 48, 14 - index * 0.5),
  );
  return pairs.join('') + leaf(TIP, 6, 15);
}

/** Both branches, to be filled. */
export const WREATH_LEAVES = branch(1) + branch(-1);

/** The numeral inside them, to be filled. */
export const WREATH_NUMERAL = 'M41 33H56V65H48.6V39.6H41Z';
