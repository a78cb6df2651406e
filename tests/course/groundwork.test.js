// The answers of the first six units and the practicals, against the textbook's formulas.
import assert from "node:assert/strict";
import { test } from "node:test";

import { findLesson, units } from "../../app/content/course/index.js";
import { RADIANS_PER_DEGREE, seededRandom, sinDeg } from "../../modules/basics/index.js";
import { createFrame, lightColor, mixedRgb } from "../../modules/drawing/index.js";
import { sightsOf } from "../../modules/instruments/index.js";
import { WHITE_LIGHT_NM } from "../../modules/materials/index.js";
import { readQuantities } from "../../modules/quantities/index.js";
import {
  revealedSetup,
  rightAnswer,
  sayText,
  setupShapes,
  withValues,
} from "../../modules/steps/index.js";
import { assertNear } from "../support/optics.js";

const asinDeg = (sine) => Math.asin(sine) / RADIANS_PER_DEGREE;

const shadow = ({ h, d, screen }) => (h * screen) / d;
const pinhole = ({ h, u, v }) => (h * v) / u;
const speed = ({ n }) => 3 / n;
const prism = ({ apex, deviation }) => sinDeg((apex + deviation) / 2) / sinDeg(apex / 2);
const critical = ({ n }) => asinDeg(1 / n);
const imageDistance = ({ u, f }) => 1 / (1 / f - 1 / u);
const focalLength = ({ u, v }) => 1 / (1 / u + 1 / v);

const STEPS = [
  ["shadow-size", "calculate", shadow],
  ["pinhole-camera", "calculate", pinhole],
  ["snells-law", "index", () => 1.31],
  ["snells-law", "speed", speed],
  ["apparent-depth", "pool", ({ n, apparent }) => n * apparent],
  ["prism-deviation", "unknown-glass", prism],
  ["critical-angle", "diamond", critical],
  ["principal-focus", "power", ({ f }) => 1000 / f],
  ["concave-mirrors", "unknown-mirror", ({ radius }) => radius / 2],
  ["convex-mirrors", "calculate", imageDistance],
  ["lens-equation", "find-f", focalLength],
  ["lens-equation", "diverging", imageDistance],
  ["making-a-lens", "two-surfaces", ({ n, radius, back }) => 1 / (n - 1) / (1 / radius - 1 / back)],
  ["practical-focal-length", "calculate", focalLength],
  ["practical-magnifier", "distance", imageDistance],
  ["practical-magnifier", "magnification", ({ u, f }) => f / (f - u)],
  ["practical-minimum-deviation", "index", prism],
  ["practical-brewsters-angle", "water", () => 53.06],
  ["practical-malus-law", "calculate", ({ angle }) => (1 - sinDeg(angle) ** 2) / 2],
];

const PROBLEMS = [
  ["shadows", "shadow-height", shadow],
  ["shadows", "pinhole-image", pinhole],
  ["shadows", "pinhole-distance", ({ h, v, image }) => (v * h) / image],
  ["reflection", "walk-to-the-mirror", ({ start, walk }) => 2 * (start - walk)],
  ["reflection", "turned-mirror", ({ turn }) => 2 * turn],
  ["reflection", "shortest-mirror", ({ height }) => height / 2],
  ["refraction", "angle-of-refraction", ({ i, n }) => asinDeg(sinDeg(i) / n)],
  ["refraction", "find-the-index", ({ n }) => n],
  ["refraction", "apparent-depth", ({ real, n }) => real / n],
  ["refraction", "speed-of-light", speed],
  ["refraction", "into-the-air", ({ i, n }) => asinDeg(n * sinDeg(i))],
  ["refraction", "prism-index", prism],
  ["colour", "critical-angle", critical],
  ["colour", "index-from-critical", ({ c }) => 1 / sinDeg(c)],
  ["colour", "fibre-cladding", ({ core, cladding }) => asinDeg(cladding / core)],
  ["lenses", "image-height", ({ height, u, v }) => (height * v) / u],
  ["lenses", "lens-power", ({ metres }) => 1 / metres],
  ["mirrors", "concave-mirror", ({ distance, size }) => imageDistance({ u: distance, f: size })],
  ["mirrors", "convex-mirror", ({ u, radius }) => imageDistance({ u, f: -radius / 2 })],
  ["mirrors", "focal-length", focalLength],
  ["mirrors", "magnifier", imageDistance],
  ["mirrors", "lenses-in-contact", ({ first, second }) => 1000 / (first + second)],
];

const withId = (items, id) => items.find((item) => item.id === id);

/** The formula is given the figures that the step's words state. */
async function assertAnswer(step, formula) {
  const values = readQuantities(Object.values(step.figures), revealedSetup(step).scheme.elements);
  const expected = formula(
    Object.fromEntries(Object.keys(step.figures).map((name, i) => [name, values[i]])),
  );
  assertNear((await rightAnswer(step)).value / expected, 1, 1e-4);
}

for (const [lesson, id, formula] of STEPS)
  test(`${lesson} ${id} has the textbook's answer`, () =>
    assertAnswer(withId(findLesson(lesson).steps, id), formula));

for (const [unit, id, formula] of PROBLEMS) {
  test(`practice ${id} has the textbook's answer`, async () => {
    const { make } = withId(withId(units, unit).problems, id);
    for (const seed of [1, 2, 3]) await assertAnswer(make(seededRandom(seed), 1), formula);
  });
}

test("where an eye sees an image is marked only once it has been predicted", () => {
  const [step] = findLesson("locating-the-image").steps;
  const frame = createFrame({ width: 600, height: 400, view: { zoom: 2, cx: 0, cy: 0 } });
  const wordsOf = (setup) =>
    setupShapes(setup, setup.scheme, frame, sayText).flatMap(({ text }) => text ?? []);
  assert.deepEqual(wordsOf(step), ["Lamp"]);
  assert.deepEqual(wordsOf(revealedSetup(step)), ["Seen here", "Lamp"]);
});

test("white light is one white line until it meets something", () => {
  const step = withId(findLesson("spectrum-and-rainbow").steps, "back-of-the-drop");
  const frame = createFrame({ width: 600, height: 400, view: { zoom: 2, cx: 0, cy: 0 } });
  const white = lightColor(mixedRgb(WHITE_LIGHT_NM), frame.colors);
  const [halo, line, ...others] = setupShapes({ ...step, marks: [] }, step.scheme, frame, sayText);
  assert.deepEqual([halo.stroke, line.stroke, others], [white, white, []]);
});

test("wherever a newcomer points the torch, the board does not speak of the eye's focus", () => {
  const [step] = findLesson("how-we-see").steps;
  const [least, most] = step.controls[0].range;
  for (let angleDeg = least; angleDeg <= most; angleDeg++)
    assert.deepEqual(sightsOf(withValues(step, [angleDeg]).elements)[0].sightlines, []);
});
