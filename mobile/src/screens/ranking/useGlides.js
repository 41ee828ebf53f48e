import { useEffect, useMemo, useState } from 'react';
import { cubicBezier, useReducedMotion } from 'react-native-reanimated';
import { motion } from '../../theme/index.js';

/** A usual row with its gap. Rows vary a little, which a glide's starting point can bear. */
const ROW_PITCH = 90;
/** A row from further away comes in from about the edge of the screen. */
const FARTHEST = 7;
const EASING = cubicBezier(0.3, 0, 0.2, 1);
/** Long enough to see the old order before it moves. */
const PAUSE_MS = 80;
const STILL = new Map();

/** How many rows lower each game was before (negative for higher). Unmoved games are left out. */
function shiftsBetween(before, after) {
  const indexBefore = new Map(before.map(({ gameId }, index) => [gameId, index]));
  const shifts = new Map();
  after.forEach(({ gameId }, index) => {
    const shift = (indexBefore.get(gameId) ?? before.length + FARTHEST) - index;
    if (shift !== 0) shifts.set(gameId, Math.max(-FARTHEST, Math.min(FARTHEST, shift)));
  });
  return shifts;
}

/** The style that brings a row to its place from `shift` rows away. */
export function glideFrom(shift) {
  return {
    animationName: { from: { transform: [{ translateY: shift * ROW_PITCH }] } },
    animationDuration: motion.slow,
    animationDelay: PAUSE_MS,
    animationFillMode: 'backwards',
    animationTimingFunction: EASING,
  };
}

/**
 * The shifts since the rows last changed, for as long as a glide takes. They go by game and then
 * lapse, so that scrolling, which recycles rows, animates nothing. Nor does another filter.
 */
export function useGlides(rows, filterValue) {
  const isStill = useReducedMotion();
  const [rested, setRested] = useState(rows);
  const [restedFilter, setRestedFilter] = useState(filterValue);
  if (filterValue !== restedFilter) {
    setRestedFilter(filterValue);
    setRested(rows);
  }
  useEffect(() => {
    const timer = setTimeout(() => setRested(rows), PAUSE_MS + motion.slow + motion.quick);
    return () => clearTimeout(timer);
  }, [rows]);
  return useMemo(
    () => (isStill || rested === rows ? STILL : shiftsBetween(rested, rows)),
    [isStill, rested, rows],
  );
}
