/**
 * Wraps work so that its runs never overlap. A call resolves with a run that began after it, and
 * all the calls that wait for one share it.
 */
export function sharedTurns(work) {
  let last = Promise.resolve();
  let waiting = null;
  function run() {
    if (!waiting) {
      waiting = last.then(() => {
        waiting = null;
        return work();
      });
      last = waiting.catch(() => {});
    }
    return waiting;
  }
  return Object.assign(run, { settled: () => last });
}
