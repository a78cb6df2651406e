import { runToEnd } from "../../basics/index.js";
import { SEGMENTS_PER_SLICE, traceInSlices } from "../../engine/index.js";
import { createBatches } from "./batches.js";
import { createBrush } from "./brush.js";
import { PICTURE_BUDGET } from "./budgets.js";
import { createBundles } from "./bundles.js";
import { levelsOf } from "./exposure.js";
import { createStrokes } from "./strokes.js";

const SLICE = 500;

function* inSlices(count, work) {
  for (let from = 0; from < count; from += SLICE) {
    work(from, Math.min(count, from + SLICE));
    yield;
  }
}

const exposures = new WeakMap();

/** What can be seen of a trace from any view, which the board and its magnifier both draw. */
function* expose(trace, brightness) {
  const known = exposures.get(trace);
  if (known?.brightness === brightness) return known;
  let rays = known?.rays ?? trace;
  if (rays.count > PICTURE_BUDGET) {
    rays = yield* traceInSlices(rays.elements, SEGMENTS_PER_SLICE, { budget: PICTURE_BUDGET });
  }
  const levels = levelsOf(rays, brightness);
  const bundles = createBundles(rays, levels);
  yield* inSlices(rays.count, bundles.add);
  const exposure = { rays, brightness, levels, ...bundles.close() };
  exposures.set(trace, exposure);
  return exposure;
}

/** Draws a trace a slice at a time, yielding between slices, and returns its shapes. */
export function* paintRays({ overlays }, trace, frame) {
  const exposure = yield* expose(trace, overlays.brightness);
  const batches = createBatches(frame);
  const strokes = createStrokes(frame, batches.paint);
  yield* inSlices(exposure.leaders.length, createBrush(exposure, frame, strokes.add));
  while (!strokes.paintLines(SLICE)) yield;
  return batches.shapes();
}

/** The same from the elements alone, whose full trace is known to have `count` segments. */
export function* traceAndPaint({ elements, count, overlays, frame }) {
  const budget = count > PICTURE_BUDGET ? PICTURE_BUDGET : Infinity;
  const rays = yield* traceInSlices(elements, SEGMENTS_PER_SLICE, { budget });
  return yield* paintRays({ overlays }, rays, frame);
}

/** The rays of a trace as a few paths. */
export const rayShapes = (scheme, rays, frame) => runToEnd(paintRays(scheme, rays, frame));

/** As much of a LitScheme's light as can be drawn within a frame. */
export const draftRayShapes = ({ overlays, rays }, frame) =>
  rays ? rayShapes({ overlays }, rays.draft ?? rays, frame) : [];
