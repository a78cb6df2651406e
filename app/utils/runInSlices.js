const SLICE_MS = 6;

/**
 * Runs a generator a few milliseconds at a time, so that touches are handled in between, and hands
 * its result to `onDone`. Returns a function that abandons the work.
 */
export function runInSlices(steps, onDone, delayMs = 0) {
  let timer = setTimeout(slice, delayMs);
  function slice() {
    // Set first, so that the 4 ms by which a browser delays a timer pass during the work.
    timer = setTimeout(slice);
    const deadline = Date.now() + SLICE_MS;
    let step;
    try {
      do step = steps.next();
      while (!step.done && Date.now() < deadline);
    } catch (error) {
      clearTimeout(timer);
      throw error;
    }
    if (!step.done) return;
    clearTimeout(timer);
    onDone(step.value);
  }
  return () => clearTimeout(timer);
}
