import { affordableSegments } from "../../../modules/drawing/index.js";
import { readScreensInSlices } from "../../../modules/instruments/index.js";
import { takesReadings } from "../../../modules/kinds/index.js";

const SEGMENTS_IN_A_SLICE = 2000;

/** The final readings, if one slice of work that cannot hold up a touch is enough; otherwise null. */
export function quickReadings(elements, device) {
  const mayBeSlow = affordableSegments(elements, device) < SEGMENTS_IN_A_SLICE;
  if (mayBeSlow && elements.some(takesReadings)) return null;
  const { done, value } = readScreensInSlices({ elements }).next();
  return done ? value : null;
}
