import { runToEnd } from "../../basics/index.js";
import { traceInSlices } from "../../engine/index.js";
import { createBatches } from "./batches.js";
import { createBrush } from "./brush.js";
import { createBundles } from "./bundles.js";
import { createExposure, FAINTEST_LEVEL } from "./exposure.js";
import { createStrokes } from "./strokes.js";

/** How many segments can be traced and drawn within a frame. A phone has no compiling engine. */
const DRAFT_SEGMENTS = { phone: 400, browser: 1000 };
const ALWAYS_WHOLE = 200;
const HALVED_AT_ELEMENTS = 100;

/** The budget of a draft on a "phone" or in a "browser". Among many elements, a segment costs more. */
export const draftBudget = (elements, device) =>
  Math.max(
    ALWAYS_WHOLE,
    DRAFT_SEGMENTS[device] / (1 + (elements.length / HALVED_AT_ELEMENTS) ** 2),
  );

/** A screen cannot tell more lines apart, so a larger trace is drawn from its brightest part. */
export const PICTURE_BUDGET = 24_000;

const SLICE = 500;

function repeat(work, from, to) {
  for (let i = from; i < to; i++) work(i);
}

function* inSlices(count, work) {
  for (let from = 0; from < count; from += SLICE) {
    repeat(work, from, Math.min(count, from + SLICE));
    yield;
  }
}

const brightestParts = new WeakMap();

function* brightestPart(rays) {
  if (!brightestParts.has(rays)) {
    brightestParts.set(
      rays,
      yield* traceInSlices(rays.elements, SLICE, { budget: PICTURE_BUDGET }),
    );
  }
  return brightestParts.get(rays);
}

/** Draws a trace a slice at a time, yielding between slices, and returns its shapes. */
export function* paintRays({ overlays }, trace, frame) {
  const { elements } = trace;
  const rays = trace.count > PICTURE_BUDGET ? yield* brightestPart(trace) : trace;
  const levelOf = createExposure(elements, rays, overlays.brightness);
  const { add, nextMember } = createBundles(rays);
  const leaders = [];
  yield* inSlices(rays.count, (i) => {
    if (levelOf(i) >= FAINTEST_LEVEL && add(i)) leaders.push(i);
  });

  const batches = createBatches(frame);
  const strokes = createStrokes(frame, leaders.length + (leaders.length >> 1), batches.paint);
  const brush = createBrush({ rays, frame, levelOf, nextMember, addStroke: strokes.add });
  yield* inSlices(leaders.length, (i) => brush(leaders[i]));
  const lines = strokes.lines();
  yield* inSlices(lines.length, (i) => strokes.paintLine(lines[i]));
  return batches.shapes();
}

/** The rays of a trace as a few paths. */
export const rayShapes = (scheme, rays, frame) => runToEnd(paintRays(scheme, rays, frame));
