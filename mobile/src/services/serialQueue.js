/**
 * Runs async jobs one at a time, in order. A rejected job does not stop the next.
 * @returns {<T>(job: () => Promise<T>) => Promise<T>}
 */
export function createSerialQueue() {
  let last = Promise.resolve();
  return (job) => (last = last.then(job, job));
}
