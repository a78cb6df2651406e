import { followJob } from "../../../modules/compute/index.js";
import { drawStepLight } from "../../../modules/editing/index.js";
import { createSignal, deriveSignal, joinSignals } from "../signals.js";

// A phone's messages to the other thread cost more than a browser's, so they pay off later.
const SLOW_MS = { browser: 2, phone: 8 };
// One or two slow steps may be only a collection, or code that is not yet compiled.
const SLOW_STEPS = 3;
// A thread that is busy with every frame hears answers late. Light that it can afford is then
// sooner drawn by itself.
const LATE_MS = 80;
const AFFORDABLE_MS = 30;

/**
 * Draws the light of one drag, as drawStepLight does. Once that proves slow, the other thread takes
 * over, and the light follows a moment behind the finger. With a `first` drawing it does so at once.
 * Light that comes late is taken back, once, unless it `isCostly`.
 */
export function createStepLighter(compute, device, { first = null, isCostly = false } = {}) {
  const fromThread = createSignal(first);
  let slowSteps = first ? SLOW_STEPS : 0;
  let slowMs = SLOW_MS[device];
  let askedAt = null;

  function drawHere([lit, wanted]) {
    const start = performance.now();
    const light = drawStepLight(lit, wanted);
    if (slowSteps < SLOW_STEPS) slowSteps = performance.now() - start > slowMs ? slowSteps + 1 : 0;
    return light;
  }

  function onComputed({ value, error }) {
    if (error) throw error;
    askedAt = null;
    fromThread.set(value);
  }
  const follower = followJob(compute, "stepLight", onComputed, { hasDraft: true });

  function takeBack() {
    follower.stop();
    slowMs = AFFORDABLE_MS;
    slowSteps = 0;
    fromThread.set(null);
  }

  return {
    /** A signal of the light, for one of `[litScheme, wanted]`. */
    lightOf(requests) {
      const here = deriveSignal(requests, drawHere);
      const { subscribe } = joinSignals(requests, fromThread);
      return { subscribe, get: () => fromThread.get() ?? here.get() };
    },

    /** Lets the other thread draw such `requests`, until the function that it returns is called. */
    share(requests) {
      function send() {
        if (slowSteps < SLOW_STEPS) return;
        askedAt ??= performance.now();
        const isLate = performance.now() - askedAt > LATE_MS;
        if (isLate && !isCostly && slowMs < AFFORDABLE_MS) return takeBack();
        const [{ elements, annotations, overlays }, wanted] = requests.get();
        follower.update({ elements, annotations, overlays, device, wanted }, Infinity);
      }
      send();
      return requests.subscribe(send);
    },

    stop: follower.stop,
  };
}
