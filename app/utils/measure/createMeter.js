import { followJob } from "../../../modules/compute/index.js";
import { NO_READINGS } from "../../../modules/instruments/index.js";
import { takesReadings } from "../../../modules/kinds/index.js";
import { MOTION } from "../../theme.js";
import { createSignal } from "../signals.js";
import { quickReadings } from "./quickReadings.js";

/**
 * Keeps the readings of what a board shows. `show(scheme, isMoving)` tells it of each change; the
 * signals `elements` and `readings` follow, a few times a second during a drag. A simple bench at
 * rest is read at once. Anything else is a job, with rough drafts until it has rested.
 */
export function createMeter(compute, device) {
  const elements = createSignal([]);
  const readings = createSignal(NO_READINGS);
  // A simple bench's draft agrees with its final reading in every digit that is shown.
  let isSimple = true;
  let latest = null;
  let rested = null;
  let pause = null;

  function onComputed({ value, input, isDraft, error }) {
    if (error) throw error;
    const isFinal = !isDraft && input.elements === elements.get();
    readings.set({ ...value, isRough: !isFinal && !isSimple });
  }
  const follower = followJob(compute, "readScreens", onComputed, { hasDraft: true });

  function startJob(restMs) {
    follower.update({ elements: latest }, restMs);
    if (!isSimple && !readings.get().isRough) readings.set({ ...readings.get(), isRough: true });
  }

  function readMoving() {
    pause = null;
    if (latest === elements.get()) return;
    pause = setTimeout(readMoving, MOTION.readingEveryMs);
    elements.set(latest);
    if (latest.some(takesReadings)) startJob(MOTION.readingRestMs);
  }

  function stop() {
    clearTimeout(pause);
    pause = null;
    follower.stop();
  }

  function readAtRest() {
    stop();
    elements.set(latest);
    const quick = quickReadings(latest, device);
    isSimple = quick !== null;
    if (quick) readings.set(quick);
    else startJob(MOTION.sceneRestMs);
  }

  return {
    elements,
    readings,
    show(scheme, isMoving) {
      latest = scheme.elements;
      if (latest === rested) return;
      rested = isMoving ? null : latest;
      if (!isMoving) readAtRest();
      else if (pause === null) readMoving();
    },
    stop() {
      rested = null;
      stop();
    },
  };
}
