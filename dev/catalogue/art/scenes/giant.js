import { bothSides, ring } from '../geometry.js';
import { mix } from '../palette.js';
import { birds, rider } from '../shapes/creatures.js';
import { hill } from '../shapes/land.js';
import { person } from '../shapes/people.js';
import { grass } from '../shapes/plants.js';
import { sky, sun } from '../shapes/sky.js';
import { cloudBank, wisps } from '../shapes/weather.js';

/** A rider halts before a colossus in the haze. */
export function giant(c) {
  sky(c, 640);
  sun(c, c.inTurn([-130, 60]), 190, c.inTurn([70, 150]));
  cloudBank(c, 560, c.horizon, 0.4);
  c.place({ x: 60, y: 690, scale: c.inTurn([1, 0.88]) }, () => {
    const stone = c.fade(-560, 0, c.depth(0.82), c.depth(0.62), c.depth(0.25));
    bothSides((side) =>
      c.place({ flip: side < 0 }, () => {
        c.path(
          'M-1-560H30L46-530 44-490 84-500 100-524 160-504 190-446 180-410 212-330 204-290 226-200 208-150 168-146 152-196 160-270 132-320 122-372 86-290 98-240 122-140 112-100 140 0H40L44-110 28-150-1-214Z',
          stone,
        );
        c.path(
          c.inTurn([
            'M34-548Q90-548 84-610Q112-530 42-514Z',
            'M28-556L60-630 46-524ZM104-520V-590h14V-514Z',
          ]),
          c.depth(0.82),
        );
        c.line(
          'M46-488L70-430 122-374M180-410L130-400M204-290L160-272M86-290L0-264M112-100L46-110M70-430L0-440',
          c.horizon,
          2.5,
          0.2,
        );
        c.glow(18, -520, 34, c.accent);
        c.circle(18, -520, 5.5, c.light);
      }),
    );
    c.glow(0, -370, 100, c.accent, 0.7);
    c.line(`${ring(0, -370, 26)}M0-416V-324`, mix(c.accent, '#fff', 0.5), 4);
  });
  wisps(c, 400, 600);
  birds(c, -150, 280, c.depth(0.8), 9);
  hill(c, 690, 0.4, 8);
  const ground = hill(c, 755, 1, 10);
  grass(c, ground, 22, c.ink);
  c.inTurn([
    () => rider(c, { x: -150, y: ground(-150), scale: 1.15, gear: ['cape'] }),
    () => person(c, { x: -140, y: ground(-140), scale: 1.4, gear: ['scarf', 'pack'] }),
  ])();
}
