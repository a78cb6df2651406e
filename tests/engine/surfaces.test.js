// Films, ideal, rough and ruled mirrors, and shaped lens faces.
import assert from "node:assert/strict";
import { test } from "node:test";

import { createTracer, trace } from "../../modules/engine/index.js";
import { findProblem, focalLengthOf, withDefaults } from "../../modules/kinds/index.js";
import {
  assertBalanced,
  assertNear,
  assertReads,
  axisCrossingOf,
  beyond,
  detector,
  filter,
  headingOf,
  indexOf,
  inEveryFrame,
  laser,
  lens,
  linear,
  mainPath,
  medium,
  mirror,
  radians,
  reading,
  readings,
} from "../support/optics.js";

const { abs, asin, cos, hypot, PI, sin, sinh, sqrt } = Math;

const film = (fields) => filter("film", { mode: "film", ...fields });

/** Airy's formula, from the two faces' Fresnel coefficients. */
function airyReflectance(indices, filmNm, incidenceDeg, isP) {
  const cosines = indices.map((n) => cos(asin((indices[0] * sin(radians(incidenceDeg))) / n)));
  const terms = indices.map((n, i) => (isP ? cosines[i] / n : cosines[i] * n));
  const [a, b] = [0, 1].map((i) => (terms[i] - terms[i + 1]) / (terms[i] + terms[i + 1]));
  const swing = 2 * a * b * cos((4 * PI * indices[1] * filmNm * cosines[1]) / 550);
  return (a * a + b * b + swing) / (1 + (a * b) ** 2 + swing);
}

test("a soap film, and a coating met from either side, follow Airy's formula for s and p", () => {
  const pane = medium("pane", { x: 50, thicknessMm: 100, widthMm: 400, glass: indexOf(1.52) });
  for (const [incidenceDeg, filmNm, isP] of [
    [0, 99.6, false],
    [35, 320, false],
    [35, 320, true],
  ]) {
    const light = laser({ ...beyond([0, 0], incidenceDeg, -20), ...linear(isP ? 0 : 90) });
    const bench = [
      light,
      film({ filmNm, filmIndex: 1.38 }),
      detector("d", { x: 10, lengthMm: 99 }),
    ];
    const passed = (...indices) => [1 - airyReflectance(indices, filmNm, incidenceDeg, isP)];
    assertReads(bench, passed(1, 1.38, 1));
    assertReads([...bench, pane], passed(1, 1.38, 1.52));
    assertReads(
      [...bench, { ...pane, x: -50 }, detector("trap", { x: -30, lengthMm: 99 })],
      passed(1.52, 1.38, 1),
    );
  }
  // The textbook's figure for a quarter wave of magnesium fluoride on crown glass.
  assertNear(airyReflectance([1, 1.38, 1.52], 99.6, 0), 0.0126, 0.00005);
});

test("light tunnels through a film of air past the critical angle", () => {
  const block = medium("block", { thicknessMm: 200, widthMm: 200 });
  const light = laser({ ...beyond([0, 0], 60, -20), ...linear(90) });
  const meters = [10, -30].map((x) => detector(`at ${x}`, { x, lengthMm: 150 }));
  const [along, decay] = [0.75, sqrt(2.25 * 0.75 - 1)];
  const barrier =
    ((along ** 2 + decay ** 2) / (2 * along * decay)) * sinh((2 * PI * decay * 150) / 550);
  assertNear(
    reading([light, block, film({ filmNm: 150, filmIndex: 1 }), ...meters]),
    1 / (1 + barrier ** 2),
  );
});

test("a half-wave film delays light by (n − 1)·d", () => {
  const start = { x: -10, y: 0, dx: 1, dy: 0, wavelengthNm: 600 };
  const { jones } = createTracer([film({ filmNm: 200, filmIndex: 1.5 })]).launch(start).segments[1];
  assertNear(Math.atan2(jones[1], jones[0]), (2 * PI * 100) / 600);
});

test("an ideal mirror images by 1/u + 1/v = 1/f at any height, and is convex from behind", () => {
  for (const [angleDeg, imageX] of [
    [0, -75],
    [180, 37.5],
  ]) {
    for (const heading of [4, -12]) {
      const ideal = mirror("m", {
        angleDeg,
        curvatureMm: -100,
        ideal: true,
        lengthMm: 300,
        holeMm: 4,
      });
      assertNear(
        axisCrossingOf(mainPath([laser({ x: -150, angleDeg: heading }), ideal])[1]),
        imageX,
      );
    }
  }
});

test("an ideal mirror brings parallel rays to its focus in step", () => {
  const tracer = createTracer([
    mirror("m", { curvatureMm: -100, ideal: true }),
    detector("d", { x: -50, lengthMm: 1 }),
  ]);
  for (const y of [2, -19]) {
    assertNear(
      tracer.launch({ x: -60, y, dx: 1, dy: 0, wavelengthNm: 550 }).segments[1].pathMm,
      110,
    );
  }
});

test("a matt card sends light by Lambert's cosine law, whichever way it is lit", () => {
  const card = mirror("card", { roughness: 1, reflectance: 0.8 });
  for (const incidenceDeg of [0, 50]) {
    const meters = [0, 60].map((y) => detector(`at ${y}`, { x: -60, y, lengthMm: 60 }));
    const result = trace([laser(beyond([0, 0], incidenceDeg, -20)), card, ...meters]);
    const sineAt = (y) => y / hypot(60, y);
    assertNear(result.hits[0].intensity, 0.8 * sineAt(30), 0.004);
    assertNear(result.hits[1].intensity, 0.4 * (sineAt(90) - sineAt(30)), 0.004);
    assertBalanced(result);
  }
});

test("a slightly rough mirror spreads light about the angle of reflection", () => {
  const [, ...fan] = trace([
    laser(beyond([0, 0], 30, -20)),
    mirror("m", { roughness: 0.02 }),
  ]).segments;
  assert.ok(fan.length > 100 && fan.every((ray) => abs(headingOf(ray) - 150) < 2));
});

test("a red card looks black in green light, and a magenta one reflects red and blue", () => {
  const reflected = (wavelengthNm, colour) =>
    trace([laser({ wavelengthsNm: [wavelengthNm] }), mirror("card", { roughness: 1, ...colour })])
      .power.escaped;
  const sees = (colour) => [460, 532, 635].map((nm) => Math.round(reflected(nm, colour)));
  assert.deepEqual(sees({ reflectBandNm: [600, 780] }), [0, 0, 1]);
  assert.deepEqual(sees({ reflectBandNm: [500, 590], invertBand: true }), [1, 0, 1]);
});

test("a reflection grating sends its orders back by the grating equation", () => {
  const result = trace([laser(beyond([0, 0], 20, -20)), mirror("disc", { linesPerMm: 625 })]);
  const orders = result.segments.slice(1);
  assert.ok(orders.every(({ x2 }) => x2 < 0));
  const sines = orders.map((ray) => sin(radians(headingOf(ray)))).sort((a, b) => a - b);
  assert.equal(sines.length, 5);
  sines.forEach((sine, i) => assertNear(sine, sin(radians(20)) + (i - 3) * 625 * 550e-6));
  assertBalanced(result);
});

test("each order of a grating is a plane wave, from whichever side it is lit", () => {
  for (const angleDeg of [0, 180]) {
    const tracer = createTracer([mirror("disc", { angleDeg, linesPerMm: 625 })]);
    const phasesFrom = (y) =>
      tracer
        .launch({ x: -9, y, dx: 1, dy: 0, wavelengthNm: 550 })
        .segments.map(({ pathMm, x2, y2, dx, dy }) => pathMm - x2 * dx - y2 * dy);
    phasesFrom(7).forEach((phase, i) => assertNear(phase, phasesFrom(-3)[i]));
  }
});

test("a hyperbolic face with k = −n² focuses without aberration, wider than twice its radius", () => {
  const perfect = lens("l", {
    x: -15,
    thicknessMm: 30,
    widthMm: 50,
    r1Mm: null,
    r2Mm: -20,
    conic2: -2.25,
    coated: true,
  });
  assert.equal(findProblem(withDefaults(perfect)), null);
  for (const y of [1, 12, -24])
    assertNear(axisCrossingOf(mainPath([laser({ y }), perfect]).at(-1)), 40);
});

test("even asphere terms that spell out a conic's series refract as that conic does", () => {
  const [c, k] = [1 / 50, -0.6];
  const series = [1 / 2, 1 / 8, 1 / 16, 5 / 128, 7 / 256, 21 / 1024].map(
    (factor, i) => factor * (1 + k) ** i * c ** (2 * i + 1),
  );
  const conic = lens("l", { thicknessMm: 12, r1Mm: 50, conic1: k, r2Mm: -50, conic2: k });
  const spelt = lens("l", {
    thicknessMm: 12,
    r1Mm: null,
    asphere1: series,
    r2Mm: null,
    asphere2: series.map((term) => -term),
  });
  assertNear(focalLengthOf(withDefaults(spelt).props), focalLengthOf(withDefaults(conic).props));
  inEveryFrame([laser({ y: -9, angleDeg: 22 }), conic, spelt], ([light, ...lenses]) => {
    const [expected, actual] = lenses.map((one) => trace([light, one]).segments);
    assert.equal(actual.length, expected.length);
    actual.forEach(({ x2, y2 }, i) =>
      assertNear(hypot(x2 - expected[i].x2, y2 - expected[i].y2), 0, 1e-5),
    );
  });
});

test("beyond its clear width a face is a flat rim, and only that width is limited by its radius", () => {
  const stepped = lens("l", { widthMm: 40, r1Mm: null, r2Mm: 12, width2Mm: 20, coated: true });
  assert.equal(findProblem(withDefaults(stepped)), null);
  assert.equal(
    findProblem(withDefaults(lens("l", { ...stepped.props, width2Mm: 25 }))).field,
    "widthMm",
  );
  const passed = (y) =>
    readings([laser({ y }), stepped, detector("d", { x: 30, lengthMm: 300 })])[0];
  assert.deepEqual([5, 15].map(passed), [1, 0]);
  assertNear(mainPath([laser({ y: 15 }), stepped]).at(-1).x2, 3 + 12 - sqrt(144 - 100));
});
