import assert from "node:assert/strict";
import { test } from "node:test";

import { trace, traceRays, WAVE } from "../../modules/engine/index.js";
import {
  assertNear,
  beyond,
  crystal,
  degrees,
  detector,
  filter,
  headingOf,
  laser,
  linear,
  mainPath,
  medium,
  mirror,
  radians,
  reading,
  screen,
} from "../support/optics.js";

const { asin, atan, cos, hypot, sin, sqrt, tan } = Math;
const [NO, NE] = [1.6584, 1.4864];

const calcite = (id, fields) => crystal(id, { ordinaryN: NO, extraordinaryN: NE, ...fields });

function firstOfEachWave(elements) {
  const { wave } = traceRays(elements);
  const { segments } = trace(elements);
  return [WAVE.ORDINARY, WAVE.EXTRAORDINARY].map((which) => segments[wave.indexOf(which)]);
}

/** Huygens: the optical path of the extraordinary wave along a step of [dx, dy]. */
function extraordinaryPath([dx, dy], axisDeg) {
  const axis = radians(axisDeg);
  return hypot(NO * (dx * cos(axis) + dy * sin(axis)), NE * (dy * cos(axis) - dx * sin(axis)));
}

const slopeAt = (path, y) => (path(y + 1e-4) - path(y - 1e-4)) / 2e-4;

/** Two wedges that make a block 20 mm high, cut at `cutDeg` from its entrance face. */
function cutBlock(cutDeg, gapMm, first, second) {
  const half = 10 * tan(radians(cutDeg));
  // prettier-ignore
  const wedge = { shape: "polygon", vertices: [[-half, -10], [half, -10], [-half, 10]] };
  return [
    calcite("a", { ...wedge, ...first }),
    calcite("b", { ...wedge, x: gapMm, angleDeg: 180, ...second }),
  ];
}

test("calcite's extraordinary ray walks off by 6.22°, away from the optic axis", () => {
  const [ordinary, extraordinary] = firstOfEachWave([laser(), calcite("c", { axisDeg: 45 })]);
  assertNear(headingOf(ordinary), 0);
  assertNear(headingOf(extraordinary), 45 - degrees(atan((NO / NE) ** 2)));
  assertNear(headingOf(extraordinary), -6.22, 0.005);
  assert.deepEqual([ordinary.polAngleDeg, extraordinary.polAngleDeg], [90, 0]);

  const index = 1 / sqrt(0.5 / NO ** 2 + 0.5 / NE ** 2);
  assertNear(ordinary.intensity, (2 * NO) / (1 + NO) ** 2);
  assertNear(extraordinary.intensity, (2 * index) / (1 + index) ** 2);
});

test("the extraordinary ray refracts and reflects by Fermat's principle, and leaves parallel", () => {
  for (const axisDeg of [0, 30, 75, 120]) {
    const light = laser({ ...beyond([-10, 0], 35, -20), ...linear(0) });
    const slab = calcite("c", { axisDeg, widthMm: 200 });
    const [before, inside, after] = mainPath([light, slab]);
    const refracted = (y) =>
      hypot(-10 - before.x1, y - before.y1) + extraordinaryPath([20, inside.y2 - y], axisDeg);
    assertNear(slopeAt(refracted, inside.y1), 0, 1e-8);
    assertNear(headingOf(after), 35);

    const [, , back] = mainPath([light, slab, mirror("m", { x: 10, lengthMm: 200 })]);
    const mirrored = (y) =>
      extraordinaryPath([20, y], axisDeg) + extraordinaryPath([-20, back.y2 - y], axisDeg);
    assertNear(slopeAt(mirrored, back.y1), 0, 1e-8);
  }
});

test("with its axis along the normal, a crystal has its own Brewster angle", () => {
  const brewsterDeg = degrees(atan(NE * sqrt((NO ** 2 - 1) / (NE ** 2 - 1))));
  const light = laser({ ...beyond([-10, 0], brewsterDeg, -20), ...linear(0) });
  assertNear(mainPath([light, calcite("c", { axisDeg: 0 })])[1].intensity, 1, 1e-12);
});

test("with the axis out of the board, s is extraordinary and both rays obey Snell's law", () => {
  const light = laser(beyond([-10, 0], 40, -20));
  const [ordinary, extraordinary] = firstOfEachWave([
    light,
    calcite("c", { axisOutOfPlane: true }),
  ]);
  assertNear(NO * sin(radians(headingOf(ordinary))), sin(radians(40)));
  assertNear(NE * sin(radians(headingOf(extraordinary))), sin(radians(40)));
  assert.deepEqual([ordinary.polAngleDeg, extraordinary.polAngleDeg], [0, 90]);
});

test("a Glan prism passes one polarization when cut between the two critical angles", () => {
  const upright = { axisOutOfPlane: true };
  const passes = (cutDeg) =>
    [0, 90].map((polAngleDeg) => {
      const glan = cutBlock(cutDeg, 0.02, upright, upright);
      return reading([laser(linear(polAngleDeg)), ...glan, detector("d", { x: 200 })]) > 0;
    });
  assert.deepEqual(passes(37), [true, true]);
  assert.deepEqual(passes(37.2), [false, true]);
  assert.deepEqual(passes(42.2), [false, true]);
  assert.deepEqual(passes(42.4), [false, false]);
});

test("a Wollaston prism parts the polarizations by Snell's law at its joint", () => {
  const wollaston = cutBlock(20, 0, { axisDeg: 90 }, { axisOutOfPlane: true });
  const exitDeg = (polAngleDeg) =>
    headingOf(mainPath([laser(linear(polAngleDeg)), ...wollaston]).at(-1));
  const cut = radians(20);
  const expected = (n1, n2) => degrees(asin(n2 * sin(cut - asin((n1 / n2) * sin(cut)))));
  assertNear(exitDeg(0), expected(NE, NO));
  assertNear(exitDeg(90), expected(NO, NE));
  assertNear(exitDeg(0) - exitDeg(90), 7.2, 0.05);
});

test("light that starts in a crystal, or is polarized anew there, is parted into both waves", () => {
  const intensities = (elements) => firstOfEachWave(elements).map((wave) => wave.intensity);
  const [ordinary, extraordinary] = intensities([laser({ x: -5, ...linear(30) }), calcite("c")]);
  assertNear(ordinary, 0.25);
  assertNear(extraordinary, 0.75);

  const sheet = filter("f", { mode: "polarizer", axisDeg: 45 });
  const [, made] = firstOfEachWave([laser({ x: -5, ...linear(90) }), calcite("c"), sheet]);
  assertNear(made.intensity, 0.25);
  assertNear(headingOf(made), -6.22, 0.005);
});

test("a crystal with equal indices reads like glass", () => {
  const read = (body) => reading([laser(linear(0)), body, screen("s", { x: 60 })]);
  const equal = crystal("c", { angleDeg: 25, ordinaryN: 1.5, extraordinaryN: 1.5 });
  assertNear(read(equal), read(medium("m", { angleDeg: 25 })));
});
