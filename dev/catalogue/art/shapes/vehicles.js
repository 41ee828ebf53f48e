import { bothSides, times } from '../geometry.js';
import { mix } from '../palette.js';
import { LAMPLIGHT } from './buildings.js';

const TAIL_LIGHT = '#ff3b4e';

/** A sports car seen from behind, 200 wide at scale 1. */
export function car(c, place, paint) {
  c.place(place, () => {
    c.ellipse(0, 0, 124, 12, c.ink, 0.6);
    bothSides((side) => c.rect(side * 78 - 19, -34, 38, 36, c.ink, 1, 8));
    c.path(
      'M-100-18V-50Q-98-64-76-68L-56-100Q0-108 56-100L76-68Q98-64 100-50V-18Q0-8-100-18Z',
      c.fade(-104, -10, mix(paint, '#fff', 0.35), paint, mix(paint, c.ink, 0.65)),
    );
    c.path('M-64-70L-50-94Q0-100 50-94L64-70ZM-92-54H92V-36H-92ZM-60-24H60L54-12H-54Z', c.ink);
    c.path('M-20-97H4L-16-70H-44Z', c.horizon, 0.25);
    bothSides((side) => {
      c.glow(side * 64, -45, 58, TAIL_LIGHT, 0.8);
      c.rect(side * 64 - 23, -49, 46, 8, mix(TAIL_LIGHT, '#fff', 0.45), 1, 4);
    });
  });
}

/** The same car from the side. */
export function coupe(c, place) {
  c.place(place, () => {
    c.path('M116-32L420-70V10Z', c.light, 0.16);
    c.path('M-122-14L-124-44-84-47Q-52-70-14-70Q16-70 44-47Q100-44 122-28V-12Z', c.ink);
    c.path('M-62-48Q-44-63-20-64V-48ZM-14-64Q10-64 30-48H-14Z', c.horizon, 0.85);
    c.line('M-116-36H104', c.accent, 2, 0.8);
    c.glow(-123, -36, 30, TAIL_LIGHT);
    bothSides((side) => {
      c.circle(side * 74, -17, 20, c.ink);
      c.circle(side * 74, -17, 9, c.depth(0.5));
    });
  });
}

export function galleon(c, place, sailColor) {
  c.place(place, () => {
    c.line('M-62-30V-196M6-30V-250M70-30V-186M100-42L172-80', c.ink, 4);
    c.line('M172-80L70-184 6-246-62-194-118-70', c.ink, 1.2);
    [
      [-62, 0.78],
      [70, 0.74],
      [6, 1],
    ].forEach(([x, scale]) =>
      c.place({ x, y: -44, scale }, () => {
        c.path(
          'M-42-82H42Q60-44 44-8Q4-22-40-8Q-26-44-42-82ZM-32-142H32Q48-114 38-88Q2-98-34-88Q-22-114-32-142ZM-20-184H20Q32-164 26-148Q2-154-22-148Q-14-164-20-184Z',
          sailColor,
        );
        c.path('M0-206Q18-210 42-200Q18-198 0-192Z', c.accent);
      }),
    );
    c.path('M164-80L90-158Q112-112 104-66Z', sailColor);
    c.path('M-124-74H-82L-76-52H-48L-42-36H66L74-48H116Q104 0 70 18H-92Q-116-20-124-74Z', c.ink);
    times(7, (n) => c.rect(-76 + n * 23, -22, 7, 7, LAMPLIGHT));
  });
}

export function longboat(c, place) {
  const sail = 'M-48-128H48Q66-84 50-40Q0-52-46-40Q-32-84-48-128Z';
  c.place(place, () => {
    c.ellipse(0, 14, 110, 9, c.ink, 0.4);
    c.line('M0-10V-146M-52-128H52', c.ink, 4);
    c.path(sail, mix(c.horizon, '#fff', 0.7));
    c.clip(sail, () => times(3, (n) => c.line(`M${n * 38 - 38} -132q18 46 2 96`, c.accent, 19)));
    c.path(
      'M-104-62Q-92-62-92-44Q-86-20-50-20H50Q86-20 88-52Q86-78 104-78L120-68 102-64Q110 8 50 12H-50Q-106 6-104-62Z',
      c.ink,
    );
    times(6, (n) => c.circle(n * 21 - 52, -17, 8, n % 2 ? c.accent : c.depth(0.3)));
  });
}

export function starship(c, place) {
  c.place(place, () => {
    bothSides((side) => {
      c.path(
        `M${side * 17 - 6} 40h12l-3 520h-6Z`,
        c.fade(40, 560, c.light, [c.accent, 0.6], [c.accent, 0]),
      );
      c.glow(side * 17, 48, 42, c.accent);
    });
    c.path(
      'M0-92L12-44 16-10 62 22 66-6 72 44 26 34 24 46H-24L-26 34-72 44-66-6-62 22-16-10-12-44Z',
      mix(c.horizon, '#fff', 0.75),
    );
    c.path('M0-92L12-44 16-10 62 22 66-6 72 44 26 34 24 46H0Z', c.depth(0.55), 0.7);
    c.path('M0-50L6-30 5-12H-5L-6-30Z', c.ink);
    c.line('M-30 14L-56 30M30 14L56 30', c.accent, 5);
  });
}

export function airship(c, place, color) {
  c.place(place, () => {
    c.path('M-70-10L-106-34-98 0-106 34-70 10Z', color);
    c.ellipse(
      0,
      0,
      88,
      34,
      c.fade(-34, 34, mix(c.accent, '#fff', 0.5), c.accent, mix(c.accent, color, 0.6)),
    );
    c.line('M-88 0Q0-34 88 0Q0 34-88 0H88M-40 30L-26 52M40 30L28 52M0 34V52', color, 1.5, 0.7);
    c.path('M-40 50H48Q34 70 16 70H-30Z', color);
  });
}

export function helicopter(c, place, color) {
  c.place(place, () => {
    c.path(
      'M44 4Q40-14 14-16L8-24H-12L-20-12-78-8-90-26H-96L-90 0-26 8Q-16 18 10 18Q40 18 44 4Z',
      color,
    );
    c.line('M-78-30H76M-2-30V-22M-18 27H36M-6 16V27M22 16V27', color, 2.6);
  });
}
