import { times } from '../geometry.js';
import { mix } from '../palette.js';
import { cube } from '../shapes/buildings.js';
import { person } from '../shapes/people.js';
import { sky, sunburst } from '../shapes/sky.js';

/** An island of cubes afloat in the sky. */
export function voxels(c) {
  sky(c, 800);
  sunburst(c, 0, 380, 0.08);
  c.glow(-180, 120, 240, c.light);
  c.rect(-222, 78, 84, 84, c.light);
  times(9, (n) =>
    c.path(
      `M${c.between(-c.edge - 60, c.edge)} ${90 + n * 82}h40v-20h80v20h50v24h-170Z`,
      '#fff',
      0.55,
    ),
  );
  const size = 38;
  const turf = mix(c.depth(0.42), c.depth(0.55), 0.5);
  const soil = mix('#b9793f', c.sky, 0.15);
  const block = (column, row, level, top, side) =>
    cube(c, {
      x: (column - row) * size,
      y: 385 + ((column + row) * size) / 2 - level * size * 1.1,
      size,
      top,
      side,
    });
  const stream = c.inTurn([4, 3, 5]);
  times(7, (column) =>
    times(7, (row) => {
      const inland = Math.min(column, row, 6 - column, 6 - row);
      const height = Math.max(0, Math.round(2.4 - (column + row) * 0.36 + c.between(-0.4, 0.4)));
      const isStream = row === stream && column > 1;
      for (let level = -1 - inland * 2 - Math.round(c.between(0, 1.4)); level < height; level++)
        block(
          column,
          row,
          level,
          soil,
          level < -1 ? mix('#8b8f9c', c.sky, c.between(0.1, 0.35)) : soil,
        );
      if (isStream)
        times(column === 6 ? 5 : 1, (n) =>
          block(column, row, column === 6 ? n - 4 : 0, '#7fe0ff', '#45b8ff'),
        );
      else block(column, row, height, mix(turf, c.light, c.between(0, 0.25)), soil);
    }),
  );
  [
    [1, 5, 1],
    [4, 0, 2],
  ].forEach(([column, row, level]) => {
    times(2, (n) => block(column, row, level + n, soil, mix(soil, c.ink, 0.4)));
    const crown = {
      x: (column - row) * size,
      y: 385 + ((column + row) * size) / 2 - (level + 2) * size * 1.1,
    };
    cube(c, { ...crown, size: 74, height: 62, top: c.depth(0.56) });
    cube(c, { x: crown.x, y: crown.y - 62, size: 40, top: c.depth(0.46) });
  });
  person(c, { x: 0, y: 538, scale: 1.05, gear: ['sword', 'scarf'] });
}
