/** Makes a function that runs the jobs handed to it one after another, whether or not they fail. */
export function createTurns() {
  let last = Promise.resolve();
  return (job) => (last = last.then(job, job));
}
