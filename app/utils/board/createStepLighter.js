import { followJob } from "../../../modules/compute/index.js";
import { drawStepLight } from "../../../modules/editing/index.js";
import { createSignal, deriveSignal, joinSignals } from "../signals.js";

// A phone's messages to the other thread cost more than a browser's, so they pay off later.
const SLOW_MS = { browser: 2, phone: 8 };
// One or two slow steps may be only a collection, or code that is not yet compiled.
const SLOW_STEPS = 3;

/**
 * Draws the light of one drag, as drawStepLight does. Once that proves slow, the other thread takes
 * over, and the light follows a moment behind the finger. With a `first` drawing it does so at once.
 */
export function createStepLighter(compute, device, first = null) {
  const fromThread = createSignal(first);
  let slowSteps = first ? SLOW_STEPS : 0;

  function drawHere([lit, wanted]) {
    const start = performance.now();
    const light = drawStepLight(lit, wanted);
    if (slowSteps < SLOW_STEPS)
      slowSteps = performance.now() - start > SLOW_MS[device] ? slowSteps + 1 : 0;
    return light;
  }

  function onComputed({ value, error }) {
    if (error) throw error;
    fromThread.set(value);
  }
  const follower = followJob(compute, "stepLight", onComputed, { hasDraft: true });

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
        const [{ elements, annotations, overlays }, wanted] = requests.get();
        follower.update({ elements, annotations, overlays, device, wanted }, Infinity);
      }
      send();
      return requests.subscribe(send);
    },

    stop: follower.stop,
  };
}
