const STEPS = 4;

function dot(a, b) {
  let sum = 0;
  for (let at = 0; at < a.length; at++) sum += a[at] * b[at];
  return sum;
}

/** A few steps of preconditioned conjugate gradients towards `multiply(x) = target`. */
export function solve(multiply, diagonal, target) {
  const solution = new Float64Array(target.length);
  const residual = target.slice();
  const scaled = new Float64Array(target.length);
  const direction = new Float64Array(target.length);
  let lastError = Infinity;
  for (let step = 0; step < STEPS; step++) {
    for (let at = 0; at < scaled.length; at++) scaled[at] = residual[at] / diagonal[at];
    const error = dot(residual, scaled);
    if (error < Number.EPSILON) break;
    for (let at = 0; at < scaled.length; at++) {
      direction[at] = scaled[at] + (error / lastError) * direction[at];
    }
    const change = multiply(direction);
    const stride = error / dot(direction, change);
    for (let at = 0; at < scaled.length; at++) {
      solution[at] += stride * direction[at];
      residual[at] -= stride * change[at];
    }
    lastError = error;
  }
  return solution;
}
