// Style, layout and paint take about as long again as the script before them.
const BUSY_AFTER_MS = 6;
const MOST_FRAMES_WAITED = 2;

const [prompt, patient] = [new Set(), new Set()];
let framesWaited = 0;
let isAsked = false;

function askForFrame() {
  if (!isAsked) requestAnimationFrame(onFrame);
  isAsked = true;
}

function writeAll(updates) {
  for (const update of updates) {
    updates.delete(update);
    update();
  }
}

function onFrame(startedAt) {
  isAsked = false;
  writeAll(prompt);
  const isBusy = patient.size > 0 && performance.now() - startedAt > BUSY_AFTER_MS;
  framesWaited = isBusy && framesWaited < MOST_FRAMES_WAITED ? framesWaited + 1 : 0;
  if (framesWaited > 0) askForFrame();
  else writeAll(patient);
}

/**
 * Calls `write` with a signal's value, now and before each frame in which it has changed. A browser
 * thus lays its page out once a frame, however many touches, timers and results came in between.
 * All writes that `canWait` are put off together from a frame that is busy.
 */
export function followEachFrame(signal, write, canWait = false) {
  const due = canWait ? patient : prompt;
  let written = signal.get();
  write(written);
  function update() {
    const value = signal.get();
    if (value !== written) write((written = value));
  }
  const stop = signal.subscribe(() => {
    due.add(update);
    askForFrame();
  });
  return () => {
    stop();
    due.delete(update);
  };
}
