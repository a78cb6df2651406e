import assert from "node:assert/strict";
import { test } from "node:test";

import { toLocal, toWorld } from "../../modules/basics/index.js";
import { trace } from "../../modules/engine/index.js";
import { outlineOf, shapeOf, withDefaults } from "../../modules/kinds/index.js";
import {
  assertNear,
  headingOf,
  laser,
  lens,
  medium,
  mirror,
  prism,
  slit,
} from "../support/optics.js";

const curvesOf = (element) => shapeOf(withDefaults(element)).curves;
const spansOf = (element) => curvesOf(element).map(({ role, from, to }) => [role, from[1], to[1]]);

test("u points along the element's angle, and v a quarter turn counter-clockwise", () => {
  const frame = { x: 10, y: 20, angleDeg: 90 };
  assert.deepEqual(toWorld(frame, [3, 4]), [6, 23]);
  assert.deepEqual(toLocal(frame, [6, 23]), [3, 4]);
});

test("a prism has its centroid at the origin, its apex toward +v, and two legs of its side", () => {
  const [[apex, left, right]] = outlineOf(withDefaults(prism("p", { apexDeg: 50, sideMm: 30 })));
  assertNear(apex[1] + left[1] + right[1], 0);
  assertNear(Math.hypot(left[0] - apex[0], left[1] - apex[1]), 30);
  assertNear(right[0] - left[0], 60 * Math.sin((25 * Math.PI) / 180));
  assert.ok(apex[0] === 0 && apex[1] > 0);
});

test("a lens has a rim, unless its faces meet first in a knife edge", () => {
  assert.deepEqual(
    curvesOf(lens("l")).map(({ role }) => role),
    ["face", "rim", "face", "rim"],
  );
  const faces = curvesOf(lens("l", { thicknessMm: 2, r1Mm: 50, r2Mm: null }));
  assert.equal(faces.length, 2);
  assertNear(faces[0].from[1], Math.sqrt(50 ** 2 - 48 ** 2));
});

test("sampled outlines lie on the true curves", () => {
  const [disc] = outlineOf(withDefaults(medium("m", { shape: "disc", widthMm: 30 })));
  disc.forEach(([u, v]) => assertNear(Math.hypot(u, v), 15));
  const halves = outlineOf(withDefaults(mirror("m", { curvatureMm: -20, conic: -1, holeMm: 6 })));
  assert.equal(halves.length, 2);
  halves.flat().forEach(([u, v]) => assertNear(u, (-v * v) / 40));
});

test("a slit is its solid bars, and fine openings are one strip", () => {
  assert.deepEqual(spansOf(slit("s", { count: 0 })), [["sheet", -20, 20]]);
  // prettier-ignore
  assert.deepEqual(spansOf(slit("s", { count: 2, widthMm: 4 })), [["sheet", -20, -6], ["sheet", -2, 2], ["sheet", 6, 20]]);
  assert.deepEqual(spansOf(slit("s", { widthMm: 0.1 }))[1], ["grating", -0.5, 0.5]);
});

test("a source spreads its rays evenly over its width and angle, once for each wavelength", () => {
  const fields = { x: 0, rayCount: 3, beamWidthMm: 10, spreadDeg: 90, wavelengthsNm: [400, 600] };
  const { segments } = trace([laser(fields)]);
  // prettier-ignore
  assert.deepEqual(
    segments.map((segment) => [segment.y1, Math.round(headingOf(segment)), segment.wavelengthNm]),
    [[-5, -45, 400], [-5, -45, 600], [0, 0, 400], [0, 0, 600], [5, 45, 400], [5, 45, 600]],
  );
  assert.ok(segments.every(({ intensity, share }) => intensity === 1 && share === 1 / 6));
});

test("a source has at most 64 rays, and one with none emits nothing", () => {
  assert.equal(trace([laser({ rayCount: 200 })]).segments.length, 64);
  assert.equal(trace([laser({ wavelengthsNm: [] })]).power.emitted, 0);
});

test("a full circle of rays has none twice", () => {
  const { segments } = trace([laser({ rayCount: 4, spreadDeg: 360, angleDeg: 10 })]);
  assert.deepEqual(segments.map(headingOf).map(Math.round), [-170, -80, 10, 100]);
});
