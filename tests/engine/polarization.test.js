import assert from "node:assert/strict";
import { test } from "node:test";

import { polarizationOf, traceRays } from "../../modules/engine/index.js";
import {
  assertNear,
  degrees,
  detector,
  filter,
  indexOf,
  laser,
  linear,
  mainPath,
  medium,
  mirror,
  radians,
  reading,
} from "../support/optics.js";

const { asin, atan, cos, sin, sqrt, tan } = Math;

const CIRCULAR = { polarization: "circular" };
const polarizer = (axisDeg, fields) => ({ mode: "polarizer", axisDeg, ...fields });
const plate = (retardanceDeg, axisDeg, fields) => ({
  mode: "waveplate",
  retardanceDeg,
  axisDeg,
  ...fields,
});

const train = (light, ...filters) => [
  laser(light),
  ...filters.map((fields, i) => filter(`filter-${i}`, { x: 10 * i, ...fields })),
  detector("detector", { x: 100 }),
];

function finalState(elements) {
  const { s1, s2, s3 } = traceRays(elements);
  const last = mainPath(elements).length - 1;
  return polarizationOf(s1[last], s2[last], s3[last]);
}

test("Malus's law", () => {
  for (let angleDeg = 0; angleDeg < 180; angleDeg += 15) {
    const expected = cos(radians(angleDeg)) ** 2;
    assertNear(reading(train(linear(20), polarizer(20 + angleDeg))), expected);
    assertNear(reading(train({}, polarizer(0), polarizer(angleDeg))), expected / 2);
  }
});

test("crossed polarizers pass nothing, and a third between them passes an eighth", () => {
  assert.equal(reading(train({}, polarizer(0), polarizer(90))), 0);
  assertNear(reading(train({}, polarizer(0), polarizer(45), polarizer(90))), 0.125);
});

test("light that meets a polarizer from behind sees its axis mirrored", () => {
  const turned = polarizer(30, { angleDeg: 180 });
  assertNear(reading(train(linear(30), turned)), cos(radians(60)) ** 2);
  assertNear(mainPath(train({}, turned)).at(-1).polAngleDeg, 150);
});

test("a half-wave plate mirrors the plane of polarization in its axis, without loss", () => {
  const last = mainPath(train(linear(10), plate(180, 32.5))).at(-1);
  assertNear(last.polAngleDeg, 55);
  assertNear(last.intensity, 1);
});

test("a quarter-wave plate at 45° makes light that any analyzer halves", () => {
  for (const axisDeg of [0, 25, 90, 140]) {
    assertNear(reading(train(linear(0), plate(90, 45), polarizer(axisDeg))), 0.5);
  }
  assert.equal(mainPath(train(linear(0), plate(90, 45))).at(-1).polAngleDeg, 0);
});

test("circular light turns from +v toward the viewer, and a plate's axis is its fast one", () => {
  // (cos ωt, sin ωt) with the second delayed by a quarter period is (cos ωt, −cos ωt).
  assertNear(finalState(train(CIRCULAR, plate(90, 0))).angleDeg, 135);
  assertNear(finalState(train(CIRCULAR, plate(90, 90))).angleDeg, 45);
  assert.deepEqual(finalState(train(linear(45), plate(90, 0))), finalState(train(CIRCULAR)));
});

test("any retarder between crossed polarizers passes sin²2θ·sin²(δ/2)", () => {
  const expected = (sin(radians(2 * 25)) * sin(radians(110 / 2))) ** 2;
  assertNear(reading(train(linear(0), plate(110, 25), polarizer(90))), expected);
});

test("a polarizer, a quarter-wave plate and a mirror return nothing", () => {
  const returned = (...filters) =>
    reading([detector("back", { x: -60 }), ...train({}, ...filters), mirror("m", { x: 50 })]);
  for (const axisDeg of [0, 30, 45]) {
    assertNear(returned(polarizer(axisDeg)), 0.5);
    assertNear(returned(polarizer(axisDeg), plate(90, axisDeg + 45)), 0);
  }
});

test("glass at normal incidence reverses circular light as a mirror does", () => {
  const rays = traceRays([laser(CIRCULAR), medium("pane")]);
  assertNear(rays.s3[1], 1);
  assertNear(rays.s3[rays.parent.lastIndexOf(0)], -1);
});

test("a tilted pane turns linear light toward p, and partly polarizes natural light", () => {
  const pane = medium("pane", { angleDeg: 60, thicknessMm: 4, widthMm: 80 });
  // At each face ts/tp = cos(i − t).
  const sOverP = cos(radians(60) - asin(sin(radians(60)) / 1.5)) ** 2;
  assertNear(finalState([laser(linear(45)), pane]).angleDeg, degrees(atan(sOverP)));
  assertNear(finalState([laser(), pane]).degree, (1 - sOverP ** 2) / (1 + sOverP ** 2));
});

test("a Fresnel rhomb makes circular light by two total reflections", () => {
  const [n, tilt] = [1.51, radians(54.6)];
  const [run, rise] = [40, 40 / tan(tilt)];
  // prettier-ignore
  const vertices = [[0, -10], [run, rise - 10], [run, rise + 10], [0, 10]];
  const rhomb = medium("rhomb", { shape: "polygon", vertices, glass: indexOf(n) });
  const elements = [laser({ y: -5, ...linear(45) }), rhomb];
  const phase = 2 * atan((cos(tilt) * sqrt(sin(tilt) ** 2 - 1 / n ** 2)) / sin(tilt) ** 2);
  assertNear(degrees(phase), 45, 0.05);
  assert.equal(mainPath(elements).length, 5);
  // Total reflection advances p more than s, so the rhomb is a retarder with its fast axis along p.
  const retarder = finalState(train(linear(45), plate(degrees(2 * phase), 0)));
  assertNear(finalState(elements).ellipticityDeg, retarder.ellipticityDeg, 1e-6);
  assertNear(retarder.ellipticityDeg, 45, 0.05);
});
