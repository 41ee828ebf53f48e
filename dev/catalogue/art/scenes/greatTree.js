import { times } from '../geometry.js';
import { mix } from '../palette.js';
import { castle } from '../shapes/buildings.js';
import { rider } from '../shapes/creatures.js';
import { hill, range } from '../shapes/land.js';
import { bareTree, grass } from '../shapes/plants.js';
import { sky } from '../shapes/sky.js';
import { mist, motes, shafts } from '../shapes/weather.js';

/** A tree of light towers over a rider and far ruins. */
export function greatTree(c) {
  sky(c, 760);
  const x = c.inTurn([30, -40, 0]);
  c.glow(x, 270, 520, c.horizon);
  shafts(c, x);
  const tips = [-13, 12, 0].flatMap((lean) =>
    bareTree(c, {
      x: x - lean * 0.5,
      y: 520,
      height: 410,
      color: mix(c.light, c.horizon, Math.abs(lean) / 30),
      lean,
    }),
  );
  c.path(
    `M${x - 70} 660Q${x - 28} 600 ${x - 14} 450h28Q${x + 28} 600 ${x + 70} 660Z`,
    c.fade(500, 660, c.light, c.horizon),
  );
  tips.forEach(([tipX, tipY], n) => {
    if (n % 5 === 0) c.glow(tipX, tipY, 66, c.accent, 0.45);
    times(4, () =>
      c.circle(
        tipX + c.between(-24, 24),
        tipY + c.between(-18, 22),
        c.between(1.5, 6),
        c.pick([c.light, c.horizon, c.accent]),
        0.8,
      ),
    );
  });
  range(c, 630, 0.4, 30);
  castle(c, { x: 200, y: 660, scale: 0.62 }, c.depth(0.64), c.inTurn(['battlement', 'cone']));
  hill(c, 675, 0.6, 14);
  mist(c, 700, 60, 0.5);
  const ground = hill(c, 752, 1, 10);
  grass(c, ground, 26, c.ink);
  rider(c, { x: -120, y: ground(-120), scale: 1.3, gear: ['cape'] });
  motes(c, c.accent, 44);
}
