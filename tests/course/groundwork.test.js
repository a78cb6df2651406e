// The answers of the first three units, against the textbook's formulas.
import assert from "node:assert/strict";
import { test } from "node:test";

import { findLesson, units } from "../../app/content/course/index.js";
import { RADIANS_PER_DEGREE, seededRandom, sinDeg } from "../../modules/basics/index.js";
import { createFrame } from "../../modules/drawing/index.js";
import { sightsOf } from "../../modules/instruments/index.js";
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
const speed = ({ n }) => 2.998 / n;
const prism = ({ apex, deviation }) => sinDeg((apex + deviation) / 2) / sinDeg(apex / 2);

const STEPS = [
  ["shadow-size", "calculate", shadow],
  ["pinhole-camera", "calculate", pinhole],
  ["snells-law", "index", () => 1.31],
  ["snells-law", "speed", speed],
  ["apparent-depth", "pool", ({ n, apparent }) => n * apparent],
  ["prism-deviation", "unknown-glass", prism],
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

test("wherever a newcomer points the torch, the board does not speak of the eye's focus", () => {
  const [step] = findLesson("how-we-see").steps;
  const [least, most] = step.controls[0].range;
  for (let angleDeg = least; angleDeg <= most; angleDeg++)
    assert.deepEqual(sightsOf(withValues(step, [angleDeg]).elements)[0].sightlines, []);
});
