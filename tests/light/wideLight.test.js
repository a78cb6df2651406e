import { test } from "node:test";

import { measure } from "../../modules/instruments/index.js";
import {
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
  hitOf,
  lamp,
  meter,
  patternOf,
  ray,
  WAVE_MM,
} from "./support/benches.js";
import { integral, sinc } from "./support/sums.js";

const { atan, cos, exp, hypot, max, min, PI, sqrt, tan } = Math;

const dye = (fields) =>
  medium("dye", {
    glass: indexOf(1),
    absorptionPerMm: 0.1,
    fluorescent: true,
    emissionNm: 600,
    quantumYield: 0.9,
    ...fields,
  });
const GLOW = (0.9 * 532) / 600;
const absorbedAt = (x) => 0.1 * exp(-0.1 * (x + 10));
const above = (x, y, lengthMm) => detector("above", { x, y, angleDeg: 90, lengthMm });

/** The angle that a stretch from `from` to `to` fills, seen from a `distance` square to its 0. */
const angleOf = (from, to, distance) => max(0, atan(to / distance) - atan(from / distance));

test("a wide lamp casts an umbra and a smooth penumbra", () => {
  const bench = [lamp(10, 60), slit("card", { x: 50, count: 0, lengthMm: 14 }), meter(100, 60)];
  const seenFrom = (y, from, to) =>
    angleOf(max(from, 14 - y) - y, to - y, 100) + angleOf(from - y, min(to, -14 - y) - y, 100);
  const expectedIn = (from, to) => integral((y) => seenFrom(y, from, to), -5, 5) / 10 / radians(60);
  assertPattern(patternOf(bench, { cells: 400 }), expectedIn);
  assertReading([...bench.slice(0, 2), meter(100, 0.5, 12)], expectedIn(11.75, 12.25), 0.005);
  assertReading([...bench.slice(0, 2), meter(100, 10)], 0);
});

test("a wide lamp's image is even, and a small detector in it gets its part", () => {
  const bench = [lamp(10, 40), lens("lens", { x: 120, idealFocalMm: 60 })];
  const caught = (y) => angleOf(-20 - y, 20 - y, 120) / radians(40) / 10;
  assertPattern(
    patternOf([...bench, meter(240)], { fromMm: -4.9, toMm: 4.9, cells: 300 }),
    (from, to) => integral(caught, from, to, 2),
  );
  assertReading([...bench, meter(240, 0.1, 1.4)], 0.1 * caught(1.4), 0.005);
  assertWithin(hitOf([...bench, meter(240)]).spotMm, 10 / sqrt(12), 0.004);
});

test("a pinhole makes an image of the Sun", () => {
  const bench = [lamp(30, 0.53), slit("hole", { x: 20, widthMm: 1.5 }), meter(1020, 0.5, 2)];
  assertReading(bench, (1.5 / 30) * (0.5 / (2000 * tan(radians(0.265)))), 0.005);
});

test("a wide lamp's fringes fade as van Cittert and Zernike found", () => {
  for (const widthMm of [0.05, 0.15, 0.266, 4.256 * 2, 10]) {
    const bench = [
      lamp(widthMm, 30, { x: -100 }),
      slit("slits", { widthMm: 0.002, count: 2, pitchMm: 0.2 }),
      meter(500),
    ];
    const pattern = patternOf(bench, { fromMm: -1.33, toMm: 1.33, cells: 40 });
    const contrast = sinc((widthMm * 0.2) / 100 / WAVE_MM);
    const mean = pattern.powers.reduce((a, b) => a + b) / 2.66;
    const irradianceAt = (v) => mean * (1 + contrast * cos((2 * PI * v * 0.2) / 500 / WAVE_MM));
    assertPattern(pattern, (from, to) => integral(irradianceAt, from, to, 10));
  }
});

test("a small detector in a glow reads the angle that it fills", () => {
  for (const [x, y, lengthMm] of [
    [0, 60, 0.5],
    [37, 300, 1],
    [-6, 8, 0.2],
  ]) {
    const from = (height) => (u) =>
      absorbedAt(u) * angleOf(x - lengthMm / 2 - u, x + lengthMm / 2 - u, y - height);
    const ofLine = (height) => (GLOW * integral(from(height), -10, 10)) / (2 * PI);
    assertReading([ray(), dye(), above(x, y, lengthMm)], ofLine(0), 0.005);
    assertReading([beam(10), dye(), above(x, y, lengthMm)], integral(ofLine, -5, 5, 40) / 10, 0.02);
  }
});

test("a small detector in the image of a glow reads its stretch of it", () => {
  const optics = lens("lens", { y: 100, angleDeg: 90, idealFocalMm: 50 });
  const caught = (u) => (GLOW * absorbedAt(u) * angleOf(-20 - u, 20 - u, 100)) / (2 * PI);
  assertReading([ray(), dye(), optics, above(-3, 200, 0.1)], integral(caught, 2.95, 3.05), 0.02);
});

test("a matt card sends light by Lambert's cosine law", () => {
  const card = mirror("card", { roughness: 1, reflectance: 0.8, opaqueBack: true });
  for (const y of [30, 120]) {
    const sineFrom = (height, end) => (end - height) / hypot(60, end - height);
    const part = (height) => (sineFrom(height, y + 1) - sineFrom(height, y - 1)) / 2;
    const expected = (0.8 * integral(part, -9, 9)) / 18;
    assertReading([beam(18), card, meter(-60, 2, y)], expected, 0.005);
    assertReading([lamp(18, 0.5, { x: -40 }), card, meter(-60, 2, y)], expected, 0.01);
  }
});

test("a thin haze scatters s light evenly, and p light as cos²θ", () => {
  const haze = medium("haze", {
    glass: indexOf(1),
    scatterPerMm: 1e-4,
    thicknessMm: 2,
    widthMm: 2,
  });
  const even = ((2e-4 * (550 / 532) ** 4) / (2 * PI)) * angleOf(298, 302, 300);
  const light = (angle) => [ray(linear(angle)), haze, above(300, 300, 4)];
  assertReading(light(90), even, 0.01);
  assertReading(light(0), 2 * even * cos(PI / 4) ** 2, 0.01);
});

test("all the light that a thick haze scatters gets out in the end", () => {
  const haze = medium("haze", { glass: indexOf(1), scatterPerMm: 0.08 });
  const walls = [0, 90, 180, 270].map((angleDeg) =>
    detector(`wall ${angleDeg}`, {
      x: 50 * cos(radians(angleDeg)),
      y: 50 * Math.sin(radians(angleDeg)),
      angleDeg,
      lengthMm: 100,
    }),
  );
  const { hits } = measure([ray(), haze, ...walls]);
  assertWithin(
    hits.reduce((sum, { intensity }) => sum + intensity, 0),
    1,
    0.002,
  );
  assertWithin(hits[1].intensity, hits[3].intensity, 0.02);
});
