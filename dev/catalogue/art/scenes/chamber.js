import { across, ring, times } from '../geometry.js';
import { mix } from '../palette.js';
import { cube } from '../shapes/buildings.js';
import { person } from '../shapes/people.js';

/** A test subject leaps between two rings of light in a tiled room. */
export function chamber(c) {
  c.band(0, 800, c.fade(0, 640, c.depth(0.4), c.horizon, c.depth(0.15)));
  across(100, (x) =>
    times(7, (row) =>
      c.rect(
        x + 3,
        row * 100 - 57,
        94,
        94,
        c.chance(0.16) ? c.depth(0.7) : '#fff',
        c.between(0.12, 0.5),
        3,
      ),
    ),
  );
  c.band(640, 800, c.fade(640, 800, c.depth(0.65), c.ink));
  c.line(
    across(100, (x) => `M${x} 640L${x * 2.2} 800`).join('') + 'M-600 675H600M-600 728H600',
    c.horizon,
    2,
    0.22,
  );
  [
    [-165, 470, '#2aa8ff'],
    [170, 240, c.accent],
  ].forEach(([x, y, color]) => {
    c.glow(x, y, 300, color, 0.85);
    c.ellipse(x, y, 72, 138, c.fade(y - 138, y + 138, c.ink, mix(color, c.ink, 0.35)));
    times(3, (n) => c.line(ring(x, y, 56 - n * 16, 112 - n * 32), color, 2, 0.5));
    c.line(ring(x, y, 72, 138), color, 17);
    c.line(ring(x, y, 70, 136), '#fff', 4, 0.85);
  });
  times(3, (n) => c.line(`M-150 ${450 + n * 26}q40-60 100-${86 - n * 8}`, '#fff', 4, 0.7));
  person(c, { x: -8, y: 470, scale: 2.2, turn: 16, pose: 'leap' });
  c.ellipse(150, 738, 92, 26, c.ink, 0.5);
  cube(c, { x: 150, y: 715, size: 62, top: c.horizon });
}
