import { times } from '../geometry.js';
import { mix } from '../palette.js';
import { skyline } from '../shapes/buildings.js';
import { person } from '../shapes/people.js';
import { moon, sky, stripedSun, sun } from '../shapes/sky.js';
import { mist, rain } from '../shapes/weather.js';

/** Someone on a roof, above a street of glowing signs. */
export function neonCity(c) {
  sky(c, 620);
  c.inTurn([stripedSun, moon, sun])(
    c,
    c.inTurn([0, 50, -40]),
    c.inTurn([330, 230]),
    c.inTurn([150, 110]),
  );
  skyline(c, { y: 600, rise: 260, depth: 0.25, width: 36 });
  skyline(c, { y: 660, rise: 520, depth: 0.52, lit: 0.25, valley: true });
  mist(c, 660, 130, 0.6);
  skyline(c, { y: 830, rise: 700, depth: 0.82, lit: 0.22, width: 78, valley: true });
  times(8, (n) => {
    const [x, y, height] = [
      (n % 2 ? 1 : -1) * c.between(175, c.edge - 20),
      270 + n * 48,
      c.between(60, 120),
    ];
    const color = n % 3 ? c.accent : mix(c.horizon, '#fff', 0.2);
    c.glow(x, y + height / 2, 110, color, 0.6);
    c.rect(x - 15, y, 30, height, c.ink, 1, 5);
    c.line(`M${x - 15} ${y}h30v${height}h-30Z`, color, 3.5);
    times(Math.floor(height / 26), (bulb) =>
      c.line(
        `M${x - 7} ${y + 12 + bulb * 25}${c.pick(['l7 9 7-9', 'h14m-14 9h14', 'l14 10v-10Z'])}`,
        color,
        3,
      ),
    );
  });
  times(4, (n) =>
    c.line(`M${c.between(-160, 60)} ${440 + n * 44}l${c.between(50, 110)} -10`, c.accent, 2.5, 0.8),
  );
  c.path('M-600 730H-130V712H110V745H600V800H-600Z', c.ink);
  c.line('M-130 712H110', c.accent, 3);
  person(c, {
    x: -10,
    ...c.inTurn([
      { y: 708, gear: ['coat'] },
      { y: 708, gear: ['scarf', 'sword'] },
      { y: 620, pose: 'leap', gear: ['scarf'] },
    ]),
    scale: 2.2,
  });
  rain(c);
}
