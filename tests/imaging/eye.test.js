import assert from "node:assert/strict";
import { test } from "node:test";

import { drawScheme } from "../../modules/drawing/index.js";
import { trace } from "../../modules/engine/index.js";
import { measure, sightsOf } from "../../modules/instruments/index.js";
import { elementName, findProblem } from "../../modules/kinds/index.js";
import { createScheme } from "../../modules/scheme/index.js";
import { parametersOf } from "../../modules/studio/index.js";
import { build } from "../studio/support/bench.js";
import { readScreens } from "../support/atOnce.js";
import { assertNear, indexOf, inEveryFrame } from "../support/optics.js";
import { beam, eye, idealLens, lamp, medium, mirror, object, wall } from "./support/bench.js";

const linesOf = (elements) => sightsOf(elements)[0].sightlines;
const turnedOf = (elements) => linesOf(elements).filter(({ elementIds }) => elementIds.length > 0);

function withSight(sight, props) {
  const { set } = parametersOf(eye()).find(({ id }) => id === "sight");
  return set(eye(props), sight).elements[0];
}

test("only the pupil reads light, and the eyeball stops the rest", () => {
  assertNear(measure([beam({ x: -50 }), eye()]).hits[0].intensity, 4 / 18, 1e-3);
  const fromBehind = [beam({ x: -50 }), eye({ angleDeg: 180 })];
  assert.equal(measure(fromBehind).hits[0].intensity, 0);
  assert.deepEqual([trace(fromBehind).hits[0].intensity, trace(fromBehind).power.escaped], [0, 0]);
});

test("a plane mirror's image stays as far behind it as the lamp is in front, wherever the eye is", () => {
  for (const [x, y] of [
    [-200, -60],
    [-900, -31],
    [-120, 70],
  ]) {
    const bench = [lamp({ x: -80, y: 10 }), mirror({ lengthMm: 90 }), eye({ x, y, angleDeg: 180 })];
    const [{ point, distanceMm }] = turnedOf(bench);
    assertNear(Math.hypot(point[0] - 80, point[1] - 10), 0, 1e-6);
    assertNear(distanceMm, Math.hypot(80 - x, 10 - y), 0.05);
    inEveryFrame(bench, (moved) => assertNear(turnedOf(moved)[0].distanceMm, distanceMm, 0.05));
  }
});

test("two mirrors at 60° show five images", () => {
  const mirrors = [1, -1].map((side) =>
    mirror({ id: `m${side}`, x: 25 * side, y: 43.30127, angleDeg: -90 + 60 * side, lengthMm: 100 }),
  );
  const lines = turnedOf([lamp({ x: 4, y: 30 }), ...mirrors, eye({ x: 9, y: 300, angleDeg: 90 })]);
  assert.equal(lines.length, 5);
  for (const { point } of lines) assertNear(Math.hypot(...point), Math.hypot(4, 30), 1e-3);
});

test("from above, a coin under water seems to lie at its depth over n", () => {
  const pool = medium({ y: -60, thicknessMm: 300, widthMm: 120, glass: indexOf(4 / 3) });
  const [{ point }] = linesOf([lamp({ y: -100 }), pool, eye({ y: 250, angleDeg: 90 })]);
  assertNear(point[1], -75, 0.01);
});

test("a wall hides an Object's foot and leaves its tip in sight", () => {
  const lines = linesOf([object({ x: -300 }), wall({ x: -150, y: -16 }), eye()]);
  assert.deepEqual(
    lines.map(({ isFoot }) => isFoot),
    [false],
  );
});

test("in a mirage, light from above seems to come from under the road", () => {
  const air = medium({
    y: 12,
    thicknessMm: 400,
    widthMm: 24,
    glass: indexOf(1.05),
    indexSlopePerMm: 0.004,
  });
  const lines = linesOf([lamp({ x: -50, y: 20 }), air, eye({ x: 50, y: 20 })]);
  // It is nearly an arc, whose curvature is the gradient over the index.
  assert.ok(lines.some(({ direction }) => Math.abs(direction[1] - (50 * 0.004) / 1.07) < 0.005));
});

test("each sight is sharp between its near and far points, and spectacles move them", () => {
  const focusAt = (distanceMm, sight, spectaclesD = 0) => {
    const source = distanceMm === Infinity ? beam({ x: -100 }) : lamp({ x: -distanceMm });
    return linesOf([source, withSight(sight, { spectaclesD })])[0].focus;
  };
  const across = (...eyeArguments) =>
    [160, 250, 1000, Infinity].map((mm) => focusAt(mm, ...eyeArguments)).join(" ");
  assert.equal(across("normal"), "behind sharp sharp sharp");
  assert.equal(across("short"), "sharp sharp inFront inFront");
  assert.equal(across("short", -2), "behind sharp sharp sharp");
  assert.equal(across("long"), "behind behind sharp sharp");
  assert.equal(across("long", 2), "behind sharp sharp sharp");
  assert.equal(across("old", 3), "behind sharp inFront inFront");
});

test("the eye accommodates to a magnifier's virtual image", () => {
  const [line] = turnedOf([object({ x: -50, heightMm: 5 }), idealLens(), eye({ x: 20 })]);
  assertNear(line.point[0], -300, 1e-6);
  assertNear(line.accommodationD, 1000 / 320, 1e-3);
});

test("a mirror of exactly half a person's height shows head and feet, and a shorter one neither", () => {
  const seenIn = (lengthMm, x) =>
    turnedOf([
      object({ x, heightMm: 1600 }),
      eye({ x, y: 1480, angleDeg: 180 }),
      mirror({ y: 1140, lengthMm }),
    ]).length;
  for (const x of [-500, -700, -2000]) assert.deepEqual([seenIn(800, x), seenIn(790, x)], [2, 0]);
});

test("the board says whether an eye gets light from a matt card", () => {
  const wordsWith = (...others) => {
    const card = mirror({ roughness: 1 });
    const scheme = createScheme({
      elements: [beam({ x: -50 }), card, eye({ x: -60, y: 60, angleDeg: 135 }), ...others],
    });
    const readings = readScreens(scheme.elements);
    return drawScheme(scheme, { width: 600, height: 600, readings }).map(({ text }) => text);
  };
  assert.ok(wordsWith().includes("Sees light"));
  assert.ok(wordsWith(wall({ x: -40, lengthMm: 24 })).includes("Sees nothing"));
});

test("a near point beyond the far point is refused", () => {
  assert.equal(findProblem(eye({ farPointMm: 200 })).field, "nearPointMm");
});

test("as they come from the palette, an eye sees an Object sharply in a mirror, and the board says where", () => {
  const elements = build(["Object", "Plane mirror", "Eye", "Detector"]);
  assert.deepEqual(
    elements.slice(2).map((it) => elementName(it, elements)),
    ["Eye", "Detector"],
  );
  const shapes = drawScheme(createScheme({ elements: elements.slice(0, 3) }), {
    width: 600,
    height: 600,
  });
  const words = shapes.map(({ text }) => text);
  assert.ok(words.includes("Sharp") && words.includes("Seen here"), words.join());
});
