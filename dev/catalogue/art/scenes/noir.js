import { bothSides, times } from '../geometry.js';
import { LAMPLIGHT, skyline } from '../shapes/buildings.js';
import { person } from '../shapes/people.js';
import { moon, sky } from '../shapes/sky.js';
import { mist, rain } from '../shapes/weather.js';

/** A figure under a street lamp, with searchlights in the rain. */
export function noir(c) {
  sky(c, 640);
  moon(c, c.inTurn([-70, 60]), 190, c.inTurn([105, 70, 130]));
  bothSides((side) =>
    c.path(
      `M${side * 60} 640L${side * 250 - 70} 0h140Z`,
      c.fade(0, 640, [c.light, 0.04], [c.light, 0.3]),
    ),
  );
  skyline(c, { y: 560, rise: 290, depth: 0.34, lit: 0.08, width: 44 });
  skyline(c, { y: 680, rise: 600, depth: 0.74, lit: 0.14, width: 74, valley: true });
  mist(c, 650, 110, 0.7);
  c.band(680, 800, c.fade(680, 800, c.depth(0.7), c.ink));
  times(22, (n) =>
    c.ellipse(c.between(-90, 130), 690 + n * 5, c.between(20, 90), 1.6, c.accent, 0.5 - n * 0.02),
  );
  c.path('M62 350L-130 730H230L86 350Z', c.fade(350, 740, [c.accent, 0.6], [c.accent, 0.04]));
  c.glow(74, 350, 150, c.accent);
  c.line('M160 735V350Q160 300 116 300T74 332', c.ink, 9);
  c.path('M48 352Q74 312 100 352ZM146 740V660h28v80Z', c.ink);
  c.ellipse(74, 354, 17, 7, LAMPLIGHT);
  c.path('M-30 735L-150 800H10L30 735Z', c.ink, 0.7);
  person(c, {
    x: 0,
    y: 732,
    scale: 2.6,
    gear: c.inTurn([
      ['cape', 'coat'],
      ['coat', 'scarf'],
      ['coat', 'hat'],
      ['coat', 'hat'],
    ]),
    trim: c.ink,
  });
  rain(c);
}
