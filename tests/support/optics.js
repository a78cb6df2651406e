// Short ways to set up a bench and to read its trace.
import assert from "node:assert/strict";

import { source } from "../../app/content/examples/parts.js";
import { sumOf, toWorld } from "../../modules/basics/index.js";
import { trace } from "../../modules/engine/index.js";

export {
  crystal,
  detector,
  filter,
  lens,
  medium,
  mirror,
  prism,
  screen,
  slit,
} from "../../app/content/examples/parts.js";

export const radians = (angleDeg) => (angleDeg * Math.PI) / 180;
export const degrees = (angle) => (angle * 180) / Math.PI;
export const indexOf = (A) => ({ A, B: 0 });

/** One unpolarized green ray from (−50, 0) along +x, unless the fields say otherwise. */
export const laser = ({ id = "laser", ...fields } = {}) =>
  source(id, { x: -50, wavelengthsNm: [550], rayCount: 1, spreadDeg: 0, ...fields });

export const linear = (polAngleDeg) => ({ polarization: "linear", polAngleDeg });

/** The unrounded place of an element `distance` beyond a point along a heading. */
export const beyond = ([x, y], angleDeg, distance) => ({
  x: x + distance * Math.cos(radians(angleDeg)),
  y: y + distance * Math.sin(radians(angleDeg)),
  angleDeg,
});

/** The place and length of a sheet that runs between two points. */
export const sheetBetween = ([x1, y1], [x2, y2]) => ({
  x: (x1 + x2) / 2,
  y: (y1 + y2) / 2,
  angleDeg: degrees(Math.atan2(y2 - y1, x2 - x1)) - 90,
  lengthMm: Math.hypot(x2 - x1, y2 - y1),
});

/** The whole bench, carried to another origin and turned. */
export const carried = (elements, frame) =>
  elements.map(({ x = 0, y = 0, angleDeg = 0, ...element }) => {
    const [movedX, movedY] = toWorld(frame, [x, y]);
    return { ...element, x: movedX, y: movedY, angleDeg: angleDeg + frame.angleDeg };
  });

/** Frames in which exact coincidences are spoiled by rounding in different ways. */
export const FRAMES = [0, 17, 45, 90, 133.7, 180, 211, 300.01].map((angleDeg, i) => ({
  x: 13.7 * i * i,
  y: -91.3 * i,
  angleDeg,
}));

export const headingOf = ({ x1, y1, x2, y2 }) => degrees(Math.atan2(y2 - y1, x2 - x1));
export const axisCrossingOf = ({ x1, y1, x2, y2 }) => x1 - (y1 * (x2 - x1)) / (y2 - y1);
export const totalShare = (segments) => sumOf(segments, ({ share }) => share);

/** The first ray's brightest path, which the tracer lists first. */
export function mainPath(elements) {
  const { segments } = trace(elements);
  const breaks = ({ x1, y1 }, i) =>
    i > 0 && Math.hypot(x1 - segments[i - 1].x2, y1 - segments[i - 1].y2) > 0.001;
  const end = segments.findIndex(breaks);
  return end < 0 ? segments : segments.slice(0, end);
}

export const readings = (elements) => trace(elements).hits.map((hit) => hit.intensity);
export const reading = (elements) => readings(elements)[0];

export function assertNear(actual, expected, tolerance = 1e-9, what = "") {
  if (Math.abs(actual - expected) <= tolerance) return;
  assert.fail(`${what} ${actual} is not within ${tolerance} of ${expected}`.trim());
}

export function assertBalanced({ power }) {
  const { emitted, ...fates } = power;
  const amounts = Object.values(fates);
  assert.ok(Math.min(...amounts) > -1e-12, `negative power in ${JSON.stringify(power)}`);
  assertNear(sumOf(amounts), emitted);
}

export const inEveryFrame = (elements, check) =>
  FRAMES.forEach((frame) => check(carried(elements, frame)));

/** Asserts a bench's readings, wherever it stands and however it is turned. */
export const assertReads = (elements, expected) =>
  inEveryFrame(elements, (bench) => {
    const actual = readings(bench);
    expected.forEach((value, i) => assertNear(actual[i], value));
  });
