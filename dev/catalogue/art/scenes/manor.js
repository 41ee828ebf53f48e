import { across, bothSides } from '../geometry.js';
import { archway, LAMPLIGHT, tower } from '../shapes/buildings.js';
import { hill } from '../shapes/land.js';
import { person } from '../shapes/people.js';
import { bareTree, pineHill } from '../shapes/plants.js';
import { moon, sky } from '../shapes/sky.js';
import { mist, wisps } from '../shapes/weather.js';

/** A torch beam finds a house on a hill. */
export function manor(c) {
  sky(c, 600);
  moon(c, c.inTurn([50, -70, 110]), 230, c.inTurn([150, 105]));
  wisps(c, 110, 360, c.zenith);
  pineHill(c, 560, 0.36, 110);
  const wall = c.depth(0.88);
  c.place({ x: 40, y: 510, scale: c.inTurn([1.15, 0.95, 1.3]), turn: -2 }, () => {
    c.path(
      'M-140 40V-90H-152L-112-146H-96V-176H-82V-146H-50L-36-120H40L84-176 134-100H124V40Z',
      wall,
    );
    tower(c, {
      x: -4,
      y: 0,
      width: 62,
      height: 190,
      roof: c.inTurn(['cone', 'dome']),
      color: wall,
    });
    [-112, -72, 62, 100].forEach((x) =>
      [-58, -8].forEach((y) =>
        c.path(archway(x, y, 16, 32), c.chance(0.55) ? c.accent : c.depth(0.6)),
      ),
    );
    c.glow(-4, -10, 90, c.accent, 0.7);
    c.path(archway(-4, 14, 28, 56), LAMPLIGHT);
  });
  c.path(
    'M-600 720Q-220 640-130 540Q40 505 210 540Q300 640 600 700V800H-600Z',
    c.fade(520, 760, wall, c.depth(0.55)),
  );
  c.path('M24 528C-30 590 150 620-150 800H60C220 620 10 590 48 528Z', c.horizon, 0.3);
  mist(c, 700, 80, 0.5);
  const ground = hill(c, 765, 1, 6);
  bothSides((side) =>
    bareTree(c, { x: side * (c.edge - 10), y: 780, height: 440, color: c.ink, lean: side * 10 }),
  );
  across(
    22,
    (x) => Math.abs(x + 30) > 130 && c.path(`M${x - 2} 790V700h-4l6-18 6 18h-4V790Z`, c.ink),
  );
  c.path(`M-52 ${ground(-90) - 104}L0 470H130Z`, c.fade(470, 670, [c.light, 0], [c.light, 0.6]));
  person(c, { x: -90, y: ground(-90), scale: 1.85, pose: 'walk', gear: c.inTurn([[], ['coat']]) });
}
