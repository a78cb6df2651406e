import assert from "node:assert/strict";
import { test } from "node:test";

import { sumOf } from "../../modules/basics/index.js";
import { measure } from "../../modules/instruments/index.js";
import {
  degrees,
  detector,
  indexOf,
  lens,
  linear,
  medium,
  mirror,
  radians,
  slit,
} from "../support/optics.js";
import {
  assertPattern,
  assertReading,
  assertWithin,
  beam,
  bulb,
  hitOf,
  meter,
  patternOf,
  ray,
} from "./support/benches.js";
import { integral } from "./support/sums.js";

const { asin, atan, cos, PI, sin, sqrt, tan } = Math;

function reflectances(angle, index) {
  const inside = asin(sin(angle) / index);
  return [sin(angle - inside) / sin(angle + inside), tan(angle - inside) / tan(angle + inside)].map(
    (r) => r * r,
  );
}

test("an iris passes a beam in proportion to its opening", () => {
  for (const widthMm of [10, 3.3, 0.25]) {
    assertReading([beam(18), slit("iris", { widthMm }), meter(40)], widthMm / 18);
  }
});

test("a bulb lights a detector by the angle that it fills", () => {
  for (const [x, lengthMm] of [
    [60, 20],
    [1000, 20],
    [5000, 0.01],
  ]) {
    assertReading([bulb({ angleDeg: 7 }), meter(x, lengthMm)], atan(lengthMm / 2 / x) / PI, 1e-4);
  }
});

test("a bulb's light on a screen falls off as cos²θ/d", () => {
  const pattern = patternOf([bulb(), meter(20, 120)], { cells: 60 });
  assertPattern(pattern, (from, to) => (atan(to / 20) - atan(from / 20)) / (2 * PI), 0.002);
});

test("a wire between two rays casts its shadow", () => {
  const wire = slit("wire", { count: 0, y: 0.4, lengthMm: 0.1 });
  assertReading([beam(18), wire, meter(40)], 17.9 / 18, 1e-4);
});

test("an even beam has an RMS spot of its width over √12", () => {
  const { spotMm, centroidMm, spanMm } = hitOf([beam(18, { y: 3 }), meter(40, 60)]);
  assertWithin(spotMm, 18 / sqrt(12), 1e-9);
  assertWithin(centroidMm, 3, 1e-9);
  assert.deepEqual(spanMm, [-6, 12]);
});

test("a spherical mirror's spot at its paraxial focus is that of its exact rays", () => {
  const landing = (y) => y - (sqrt(60 ** 2 - y * y) - 30) * tan(2 * asin(y / 60));
  const hit = hitOf([beam(18, { x: -10 }), mirror("dish", { curvatureMm: -60 }), meter(-30)]);
  assertWithin(hit.spotMm, sqrt(integral((y) => landing(y) ** 2, -9, 9) / 18), 0.003);
  assertWithin(hit.intensity, 1, 1e-9);
});

test("a perfect focus is all on a detector, even on its very end", () => {
  const bench = [beam(18), lens("lens", { idealFocalMm: 60 })];
  assertReading([...bench, meter(60, 0.001)], 1, 1e-9);
  assertReading([...bench, meter(60, 10, 5)], 1, 1e-3);
});

test("a lamp under water sends out what Fresnel's equations pass short of the critical angle", () => {
  const pool = medium("pool", { x: -500, thicknessMm: 1000, widthMm: 4000, glass: indexOf(1.333) });
  const floor = slit("floor", { x: -20, count: 0, lengthMm: 4000 });
  const passed = (angle) => 1 - sumOf(reflectances(angle, 1 / 1.333)) / 2;
  const expected = integral(passed, 0, asin(1 / 1.333), 20_000) / PI;
  assertReading(
    [bulb({ x: -10, spreadDeg: 170 }), pool, floor, meter(1, 3000)],
    (expected * 360) / 170,
  );
});

test("a pile of plates passes (1 − R)/(1 + (2m − 1)·R), as Stokes found", () => {
  for (const [plates, angleDeg, light] of [
    [1, 0.001, ray],
    [5, 0.001, ray],
    [8, 56.3, ray],
    [5, 30, (f) => beam(6, f)],
  ]) {
    const pile = Array.from({ length: plates }, (_, i) =>
      medium(`plate ${i}`, {
        x: 6 * i,
        angleDeg,
        thicknessMm: 1,
        widthMm: 600,
        glass: indexOf(1.5),
      }),
    );
    const [R] = reflectances(radians(angleDeg), 1.5);
    const end = detector("end", { x: 6 * plates, angleDeg, lengthMm: 700 });
    const bench = [light({ coherenceMm: 0.2, ...linear(90) }), ...pile, end];
    assertReading(bench, (1 - R) / (1 + (2 * plates - 1) * R), 0.005);
  }
});

test("a small detector finds the edge of a rainbow, which lies between the first rays", () => {
  const index = 1.333;
  const drop = medium("drop", { shape: "disc", widthMm: 2, glass: indexOf(index) });
  const bowOf = (y) => 4 * asin(y / index) - 2 * asin(y);
  const [from, to] = [radians(41.98), radians(42.5)];
  const lightOf = (y) => {
    const landing = bowOf(y) + asin(y / 20_000);
    const twice = sumOf(reflectances(asin(y), index), (R) => (1 - R) ** 2 * R);
    return landing > from && landing < to ? twice / 2 : 0;
  };
  const angle = (from + to) / 2;
  const place = { x: -20_000 * cos(angle), y: -20_000 * sin(angle), angleDeg: degrees(angle) };
  const eye = detector("eye", { ...place, lengthMm: 40_000 * tan((to - from) / 2) });
  const glint = ((sin(to / 2) - sin(from / 2)) * sumOf(reflectances(angle / 2, index))) / 2;
  assertReading(
    [beam(2, { coherenceMm: 0.001 }), drop, eye],
    (integral(lightOf, 0, 1, 50_000) + glint) / 2,
    0.01,
  );
});

test("a light pipe is followed for a hundred reflections", () => {
  const pipe = medium("pipe", { x: 300, thicknessMm: 600, widthMm: 2, glass: indexOf(1.5) });
  assertReading(
    [bulb({ x: 1, spreadDeg: 2, angleDeg: 20, coherenceMm: 0.001 }), pipe, meter(590, 4)],
    1,
    0.005,
  );
});

test("each source counts by its power, and has its own spot and colours", () => {
  const red = beam(6, { id: "red", y: 10, power: 3, wavelengthsNm: [600, 650] });
  const { hits, power } = measure([red, beam(12, { y: -10 }), meter(40, 60)]);
  const [{ intensity, centroidMm, sources, spectrum }] = hits;
  assertWithin(intensity, 4, 1e-12);
  assertWithin(centroidMm, 5, 1e-9);
  assert.equal(power.emitted, 4);
  assertWithin(sources.find(({ sourceId }) => sourceId === "red").spotMm, 6 / sqrt(12), 1e-9);
  assert.deepEqual(
    spectrum.map((line) => [line.wavelengthNm, line.intensity]),
    [
      [532, 1],
      [600, 1.5],
      [650, 1.5],
    ],
  );
});

test("a dark or switched-off detector has a reading of 0 and no spot", () => {
  const dark = {
    intensity: 0,
    centroidMm: null,
    spotMm: null,
    spanMm: null,
    stokes: null,
    spectrum: [],
    sources: [],
    isCut: false,
  };
  const off = { ...meter(40), enabled: false };
  assert.deepEqual(measure([beam(18), off]).hits, [{ elementId: off.id, ...dark }]);
  assert.deepEqual(measure([meter(40)]).hits, [{ elementId: off.id, ...dark }]);
  assert.deepEqual(measure([]).hits, []);
});
