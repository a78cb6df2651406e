import assert from "node:assert/strict";
import { test } from "node:test";

import { Vector3 } from "three";

import { label, protractor, ruler } from "../../app/content/examples/parts.js";
import { markShapes } from "../../modules/viewer/render/marks.js";
import {
  assertNear,
  degrees,
  detector,
  filter,
  laser,
  lens,
  medium,
  slit,
} from "../support/optics.js";
import { openingCamera, sceneOf } from "../support/viewerScene.js";

const captionsOf = (parts, notation) => sceneOf(parts, notation).plan.marks.captions;
const textsOf = (parts, notation) => captionsOf(parts, notation).map(({ text }) => text);

test("a label beside a lens stands above it, and any other stays where it is", () => {
  const annotations = [label("Objective", [0, 24]), label("Beam", [-35, 4])];
  const [beside, apart] = captionsOf({ elements: [laser(), lens("lens")], annotations });
  assert.deepEqual(beside.point, [0, 0, 20]);
  assert.deepEqual(apart.point, [-35, 4, 0]);
});

test("measures read what they do on the board, in the chosen unit", () => {
  const annotations = [ruler([0, 0], [30, 40]), protractor([10, 0], [0, 0], [0, 10])];
  const [length, angle] = textsOf({ elements: [laser()], annotations }, { angleUnit: "rad" });
  assert.match(length, /^50\smm$/);
  assert.match(angle, /^1\.57\d*\srad$/);
});

test("sources and lit dyes name their wavelengths only when asked to", () => {
  const dye = medium("dye", { fluorescent: true, absorptionPerMm: 0.1, emissionNm: 520 });
  const parts = { elements: [laser({ wavelengthsNm: [450, 405] }), dye] };
  assert.deepEqual(textsOf(parts), []);
  assert.deepEqual(textsOf(parts, { wavelengthLabels: true }), ["405 + 450 nm", "520 nm"]);
});

test("a detector reads the continuous light, and not the rays that are drawn", () => {
  const beam = laser({ beamWidthMm: 18, rayCount: 7 });
  const elements = [beam, slit("iris", { widthMm: 10 }), detector("detector", { x: 40 })];
  assert.deepEqual(textsOf({ elements }), ["55.6%"]);
});

test("a polarization mark lies along the axis of the polarizer before it", () => {
  const elements = [laser(), filter("polarizer", { mode: "polarizer", axisDeg: 30 })];
  const { lines } = sceneOf({ elements, overlays: { polarization: true } }).plan.marks;
  const [[, y, z]] = lines.find(
    ({ style, points }) => style === "field" && points[0][0] > 0,
  ).points;
  assertNear(degrees(Math.atan(z / y)), 30, 1e-3);
});

/** Asserts that one of the words over the opening picture is in line with a point of the board. */
function assertWrittenAt(parts, words, point) {
  const size = { width: 800, height: 500 };
  const { plan, subject } = sceneOf(parts);
  const { camera, focus } = openingCamera(subject, size);
  const seen = new Vector3(...plan.stance.toRoom([...point, 0])).project(camera);
  const [x, y] = [((1 + seen.x) * size.width) / 2, ((1 - seen.y) * size.height) / 2];
  const misses = markShapes(plan, camera, { ...size, focus })
    .filter(({ text }) => words.test(text))
    .map((shape) => Math.hypot(shape.x - x, shape.y - y));
  assertNear(Math.min(...misses), 0, 30, String(words));
}

for (const upright of [false, true]) {
  test(`F and a virtual image are marked in their places, ${upright ? "upright" : "lying flat"}`, () => {
    const object = laser({ y: 2, rayCount: 5, spreadDeg: 10 });
    const elements = [object, lens("lens", { idealFocalMm: 80 })];
    const parts = { elements, upright, overlays: { images: true, axis: true } };
    const imageX = 1 / (1 / 80 - 1 / 50);
    assertWrittenAt(parts, /^Virtual image/, [imageX, (2 * imageX) / -50]);
    assertWrittenAt(parts, /^F$/, [-80, 0]);
  });
}
