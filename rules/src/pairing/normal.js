const PEAK = 1 / Math.sqrt(2 * Math.PI);

/** The standard normal density. */
export function density(z) {
  return PEAK * Math.exp((-z * z) / 2);
}

/** The standard normal distribution function, to 1e-5 (Abramowitz and Stegun, 26.2.16). */
export function chanceBelow(z) {
  const t = 1 / (1 + 0.33267 * Math.abs(z));
  const tail = density(z) * t * (0.4361836 + t * (-0.1201676 + t * 0.937298));
  return z > 0 ? 1 - tail : tail;
}
