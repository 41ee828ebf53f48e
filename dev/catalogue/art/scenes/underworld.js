import { bothSides, ring, times } from '../geometry.js';
import { archway, column } from '../shapes/buildings.js';
import { person } from '../shapes/people.js';
import { sunburst } from '../shapes/sky.js';
import { fire, motes } from '../shapes/weather.js';

/** A swordsman on the steps before a burning gate. */
export function underworld(c) {
  c.band(0, 800, c.fade(0, 700, c.ink, c.zenith, c.sky));
  sunburst(c, 0, 400, 0.07);
  c.glow(0, 420, 470, c.horizon);
  const gate = c.inTurn([
    (n) => archway(0, 620, 330 - n * 50, 520 - n * 48),
    (n) => ring(0, 390, 235 - n * 30),
  ]);
  [0.85, 0.55, 0.28].forEach((depth, n) => c.path(gate(n), c.depth(depth)));
  c.path(gate(3), c.fade(220, 620, c.horizon, c.light));
  bothSides((side) => {
    times(3, (n) =>
      column(c, {
        x: side * (215 + n * 85 + n * n * 30),
        top: 230 - n * 110,
        width: 44 + n * 18,
        color: c.depth(0.78 + n * 0.11),
      }),
    );
  });
  times(7, (n) => {
    c.rect(-170 - n * 62, 610 + n * 28, 340 + n * 124, 30, c.depth(0.7 + n * 0.05));
    c.rect(-90 - n * 20, 610 + n * 28, 180 + n * 40, 4, c.horizon, 0.7 - n * 0.09);
  });
  bothSides((side) => {
    fire(c, side * 190, 640, 0.95);
    c.path(`M${side * 190 - 44} 632h88q-8 30-34 34v50l18 14h-56l18-14v-50q-26-4-34-34Z`, c.ink);
  });
  person(c, {
    x: 0,
    y: 630,
    scale: 2.35,
    gear: c.inTurn([
      ['cape', 'sword'],
      ['robe', 'staff'],
      ['shield', 'sword', 'scarf'],
    ]),
    trim: c.depth(0.62),
  });
  motes(c, c.accent, 50);
}
