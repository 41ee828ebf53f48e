import { across } from '../geometry.js';
import { stag } from '../shapes/creatures.js';
import { hill } from '../shapes/land.js';
import { person } from '../shapes/people.js';
import { foliage, grass } from '../shapes/plants.js';
import { sky } from '../shapes/sky.js';
import { motes, shafts } from '../shapes/weather.js';

/** A traveller and a stag among tall trunks and falling light. */
export function forest(c) {
  sky(c, 560);
  c.glow(0, 470, 460, c.light, 0.9);
  [0.18, 0.36, 0.6, 1].forEach((depth, layer) => {
    const color = c.depth(depth);
    across(62 + layer * 46, (slot) => {
      const [x, girth] = [slot + c.between(-22, 22), 5 + layer * 7 + c.between(0, 5)];
      if (Math.abs(x) < 30 + layer * 62) return;
      c.path(
        `M${x - girth * 2.4} ${640 + layer * 45}Q${x - girth} ${600 + layer * 40} ${x - girth} 420L${x - girth * 0.6} 0h${girth * 1.4}L${x + girth} 420Q${x + girth} ${600 + layer * 40} ${x + girth * 2.4} ${640 + layer * 45}Z`,
        color,
      );
      c.line(
        `M${x} ${c.between(180, 380)}q${-Math.sign(x) * 60} -30 ${-Math.sign(x) * 95} -170`,
        color,
        girth * 0.45,
      );
    });
    across(95, (x) => foliage(c, x, 130 - layer * 52 + Math.abs(x) * 0.2, 92, color, 0));
    const ground = hill(c, 590 + layer * 44, depth, 10);
    grass(c, ground, 12 + layer * 9, color);
    if (layer === 1)
      stag(
        c,
        { x: 62, y: ground(62), scale: c.inTurn([1.5, 1.1, 1.9]), flip: true },
        c.depth(0.55),
      );
    if (layer === 2) shafts(c, -120, 180);
    if (layer === 3)
      person(c, {
        x: -78,
        y: ground(-78),
        scale: c.inTurn([2.2, 1.5]),
        gear: c.inTurn([
          ['cape', 'sword'],
          ['scarf', 'shield', 'sword'],
          ['robe', 'staff'],
        ]),
        trim: c.depth(0.85),
      });
  });
  motes(c, c.light, 36, 250);
}
