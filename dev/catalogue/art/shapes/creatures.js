import { times } from '../geometry.js';
import { person } from './people.js';

export function birds(c, x, y, color, count = 6) {
  times(count, () => {
    const place = {
      x: x + c.between(-90, 90),
      y: y + c.between(-50, 50),
      scale: c.between(0.6, 1.3),
      turn: c.between(-25, 25),
    };
    c.place(place, () => c.path('M-14-4Q-5-9 0-1Q5-10 15-6Q6-5 0 4Q-5-4-14-4', color));
  });
}

export function rider(c, { gear, color = c.ink, ...place }) {
  c.place(place, () => {
    person(c, { x: -4, y: -60, scale: 0.92, pose: 'ride', gear, color });
    c.path(
      'M-44-72Q-30-80-12-73Q6-72 18-79Q30-102 50-108L53-117 57-107Q64-100 75-82Q75-75 68-76L53-86Q46-74 43-58Q40-42 24-40Q0-36-20-44Q-34-36-46-44Q-55-60-44-72Z',
      color,
    );
    c.path('M-44-73Q-66-74-66-52Q-66-36-76-24Q-56-28-56-50Q-56-62-48-64Z', color);
    c.line('M-40-52L-44-28M-30-50L-26-28M26-48L24-24M34-52L49-36', color, 11);
    c.line('M-44-28L-51-22-52 0h3M-26-28L-31-21-24 0h3M24-24L23 0h3M49-36L45-15', color, 5.5);
  });
}

export function stag(c, place, color) {
  c.place(place, () => {
    c.path(
      'M-36-58Q-10-62 14-62Q24-70 26-86L18-94 30-92Q38-94 42-88L53-82Q52-76 40-77Q38-56 28-42Q0-32-20-40Q-40-36-40-52L-45-60Z',
      color,
    );
    c.line('M-32-46L-38-24-36 0M-24-44L-27-24-21 0M18-42L17 0M24-46L28-22 27 0', color, 4.6);
    c.line(
      'M31-92Q16-104 16-126M22-102L8-108M17-114L25-124M35-92Q46-106 43-128M42-104L54-110M44-116L36-124',
      color,
      2.4,
    );
  });
}

export function fox(c, place, color) {
  c.place(place, () =>
    c.path(
      'M-12 0Q-20-20 0-34L1-58 11-48 19-58 22-44 33-37Q28-31 19-30Q21-14 17 0ZM-10 0Q-46 0-42-30Q-40-42-30-50Q-32-34-22-26Q-14-18-10 0Z',
      color,
    ),
  );
}

export function wyvern(c, place, color) {
  c.place(place, () => {
    c.path('M14-6L44-62 24-128Q20-96-6-92Q8-70-12-56Q4-36-10-6Z', color, 0.82);
    c.path(
      'M22 0L2-66-4-78-10-68Q-70-112-158-104Q-122-88-122-62Q-92-68-82-36Q-56-44-42-14Q-28-16-22 10Z',
      color,
    );
    c.path(
      'M-30 6Q0-14 30-8Q50-8 58-26Q64-38 76-40L66-54 84-42 82-54 94-40 118-32 116-27 98-27 112-17 90-20Q78-22 74-10Q64 20 26 24L32 38 44 42 26 44 12 26-8 28-18 44-6 52-28 48-26 28Q-60 30-84 52Q-116 78-152 56L-166 62-162 38-142 42-148 48Q-118 64-92 40Q-64 12-30 6Z',
      color,
    );
    c.line('M-6-68L-120-63M-6-68L-81-37M-6-68L-41-16', c.horizon, 1.4, 0.3);
  });
}

export function whale(c, place, color) {
  c.place(place, () => {
    c.path(
      'M130-6Q120-36 60-38Q-10-38-46-20L-58-28-62-14Q-92-4-116-14Q-124-38-150-42Q-144-24-134-12Q-150-2-154 16Q-130 12-118 0Q-70 34 10 36Q4 60-16 76Q26 68 44 36Q116 30 130-6Z',
      color,
    );
    c.line('M126 0Q90 10 66 4M116 12Q88 22 60 17M100 23Q80 29 58 27', c.horizon, 1.5, 0.4);
    c.circle(62, -4, 2.4, c.horizon);
  });
}

export function shoal(c, x, y, color, count = 22) {
  times(count, () => {
    const along = c.between(-130, 130);
    const place = {
      x: x + along,
      y: y - along * 0.3 + c.between(-34, 34),
      scale: c.between(0.5, 1.1),
      turn: -16,
    };
    c.place(place, () => c.path('M13 0Q2-9-8-1L-15-6V6L-8 1Q2 9 13 0', color));
  });
}
