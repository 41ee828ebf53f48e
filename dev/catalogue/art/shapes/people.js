/** Joints of a figure 100 high that faces right: limbs run from the neck or hip, to joint, to end. */
const POSES = {
  stand: {
    neck: [0, -80],
    hip: [0, -50],
    arms: [
      [-13, -63, -15, -47],
      [13, -63, 17, -48],
    ],
    legs: [
      [-8, -26, -12, 0],
      [8, -27, 11, 0],
    ],
  },
  walk: {
    neck: [3, -80],
    hip: [0, -50],
    arms: [
      [-9, -63, -13, -49],
      [11, -63, 21, -56],
    ],
    legs: [
      [-6, -26, -19, -2],
      [12, -28, 15, 0],
    ],
  },
  aim: {
    neck: [4, -78],
    hip: [-1, -48],
    arms: [
      [-2, -61, 13, -64],
      [16, -63, 28, -68],
    ],
    legs: [
      [-8, -25, -20, 0],
      [14, -28, 15, 0],
    ],
  },
  leap: {
    neck: [7, -80],
    hip: [0, -52],
    arms: [
      [-13, -72, -24, -60],
      [22, -86, 30, -103],
    ],
    legs: [
      [-12, -32, -33, -24],
      [23, -54, 21, -30],
    ],
  },
  kick: {
    neck: [-17, -76],
    hip: [0, -52],
    arms: [
      [-34, -66, -44, -76],
      [0, -76, 9, -86],
    ],
    legs: [
      [-4, -26, -9, 0],
      [25, -63, 52, -76],
    ],
  },
  guard: {
    neck: [2, -72],
    hip: [-3, -43],
    arms: [
      [8, -55, 20, -64],
      [20, -66, 25, -83],
    ],
    legs: [
      [-19, -24, -32, 0],
      [19, -29, 22, 0],
    ],
  },
  strum: {
    neck: [-5, -76],
    hip: [0, -46],
    arms: [
      [-24, -86, -28, -106],
      [13, -62, 29, -73],
    ],
    legs: [
      [-15, -24, -28, 0],
      [18, -27, 24, 0],
    ],
  },
  ride: {
    neck: [-1, -52],
    hip: [-1, -20],
    arms: [
      [-10, -33, 0, -24],
      [13, -34, 28, -36],
    ],
    legs: [
      [12, 2, 8, 28],
      [14, 2, 10, 30],
    ],
  },
  sit: {
    neck: [5, -48],
    hip: [-3, -18],
    arms: [
      [10, -31, 23, -29],
      [17, -35, 29, -33],
    ],
    legs: [
      [17, -24, 18, 0],
      [23, -25, 29, 0],
    ],
  },
};

const HEAD = 'M-3.5 2V-3L-8-4-6.5-7Q-8.5-17.5 0-18Q7-18 7-12L6.5-11 7.5-8 6.5-7.5Q6.5-3 3-3L3.5 2Z';

/** Each is drawn from the neck. `worn` goes behind and `held` in front, both in the trim colour. */
const GEAR = {
  cape: { worn: 'M7-1L-7-3C-16 12-28 24-50 34L-40 39-44 48-29 47-26 56Q-4 52 9 42Z' },
  scarf: { worn: 'M5-4C-14-12-22 2-38-8S-58-10-72-20C-62-2-50-8-38 0S-14-2 5 3Z' },
  coat: { solid: 'M-11 1H11L13 30 17 56-4 53-25 58Q-13 34-11 1Z' },
  robe: { solid: 'M0-24L8-10 8 0 19 62Q0 68-24 60L-8 0-8-10Z' },
  hat: { solid: 'M-17-14Q-10-12-7-15L-6-23Q0-20 6-23L8-15Q11-12 18-14Q12-8 0-9T-17-14Z' },
  cap: { solid: 'M-7-11Q-7-20 1-20T8-14L16-11Z' },
  helmet: {
    solid:
      'M-8 0L-10.5-10Q-10-20 0-20T10-12L11-10 9-9 8-2 4 0Q16-1 16 10L9 11H-9L-16 10Q-16 1-8 0Z',
  },
  pack: { solid: 'M-5 0H-17Q-22 1-22 8V24Q-22 28-16 28H-5Z' },
  sword: {
    solid: 'M13 27L15 25 20 32 25 29 26 31 23 34 48 70 49 76 43 73 19 37 15 39 14 37 17 34Z',
  },
  shield: { solid: 'M-29 14L-17 10-5 14Q-4 36-17 44Q-30 36-29 14Z' },
  staff: { solid: 'M19-26L21-38 23-26 19 80H17Z' },
  rifle: { solid: 'M0 8L16 7V4H27V7H52V10H38V13H26L27 21H22L20 14 2 17Z' },
  guitar: {
    held: 'M8 19L42-4 44-8 52-10 51-4 44-1 10 22 14 26Q8 28 4 30Q2 42-8 41T-17 27Q-14 20-4 20L2 12Q3 19 8 19Z',
  },
};

const slant = ([x, y], [endX, endY]) => (Math.atan2(x - endX, endY - y) * 180) / Math.PI;

/** One bone with its muscle: it swells near the top and tapers to the next joint. */
function bone(c, [x, y], [endX, endY], [top, bottom], color) {
  const length = Math.hypot(endX - x, endY - y);
  const turn = slant([x, y], [endX, endY]);
  const [swell, swellY] = [top * 1.4, length * 0.35];
  c.place({ x, y, turn }, () =>
    c.path(
      `M${-top} 0a${top} ${top} 0 0 1 ${2 * top} 0Q${swell} ${swellY} ${bottom} ${length}a${bottom} ${bottom} 0 0 1 ${-2 * bottom} 0Q${-swell} ${swellY} ${-top} 0Z`,
      color,
    ),
  );
}

function limb(c, from, [jointX, jointY, ...end], girth, color) {
  bone(c, from, [jointX, jointY], [girth, girth * 0.74], color);
  bone(c, [jointX, jointY], end, [girth * 0.74, girth * 0.5], color);
  c.circle(...end, 3.3, color);
}

/** A silhouette with its feet at (x, y), 100 high at scale 1. */
export function person(c, { pose = 'stand', gear = [], color = c.ink, trim = c.accent, ...place }) {
  const {
    neck: [neckX, neckY],
    hip: [hipX, hipY],
    arms,
    legs,
  } = POSES[pose];
  const drawGear = (layer, fill) =>
    c.place({ x: neckX, y: neckY }, () =>
      gear.forEach((name) => GEAR[name][layer] && c.path(GEAR[name][layer], fill)),
    );
  c.place(place, () => {
    drawGear('worn', trim);
    const torso = `M${neckX - 9} ${neckY + 4}L${neckX} ${neckY}l9 4L${hipX + 5} ${hipY - 7}l2 9h-14l2-9Z`;
    c.path(torso, color);
    c.line(torso, color, 4);
    c.place({ x: neckX, y: neckY }, () => c.path(HEAD, color));
    arms.forEach((arm, n) => limb(c, [neckX + (n ? 8 : -8), neckY + 5], arm, 4.5, color));
    legs.forEach((leg, n) => {
      limb(c, [hipX + (n ? 3.5 : -3.5), hipY], leg, 5.9, color);
      const [kneeX, kneeY, x, y] = leg;
      // A foot on the ground lies flat, and a raised one follows its shin.
      const turn = y < -5 ? slant([kneeX, kneeY], [x, y]) : 0;
      c.place({ x, y, turn }, () => c.path('M-3.5-4H3Q5-1 9 0Q11 2 10 4H-3.5Z', color));
    });
    drawGear('solid', color);
    drawGear('held', trim);
  });
}
