const SLICE_MS = 6;

/**
 * Runs a generator a few milliseconds at a time, so that touches are handled in between, and hands
 * its result to `onDone`. Returns a function that abandons the work.
 */
export function runInSlices(steps, onDone, delayMs = 0) {
  let timer = setTimeout(slice, delayMs);
  function slice() {
    const deadline = Date.now() + SLICE_MS;
    let step = steps.next();
    while (!step.done && Date.now() < deadline) step = steps.next();
    if (step.done) onDone(step.value);
    else timer = setTimeout(slice);
  }
  return () => clearTimeout(timer);
}
