import assert from "node:assert/strict";
import { test } from "node:test";

import { BEGAN, trace, traceRays } from "../../modules/engine/index.js";
import { measure } from "../../modules/instruments/index.js";
import {
  assertNear,
  detector,
  headingOf,
  indexOf,
  laser,
  linear,
  medium,
  reading,
  totalShare,
} from "../support/optics.js";

const TINT = { glass: indexOf(1), absorptionPerMm: 0.1 };
const ABSORBED = 1 - Math.exp(-2);
const GLOW = (ABSORBED * 0.55 * 350) / 450;

const pump = (fields) => laser({ wavelengthsNm: [350], ...fields });
const quinine = (fields) =>
  medium("dye", { ...TINT, fluorescent: true, emissionNm: 450, quantumYield: 0.55, ...fields });

const measured = (elements) => measure(elements).hits[0].intensity;

function glowOf(elements) {
  const { began } = traceRays(elements);
  return trace(elements).segments.filter((_, i) => began[i] === BEGAN.FLUORESCED);
}

test("Beer–Lambert absorption applies inside the band only", () => {
  const passed = (fields) =>
    reading([laser(), medium("m", { ...TINT, ...fields }), detector("d", { x: 50 })]);
  assertNear(passed(), Math.exp(-2));
  assertNear(passed({ absorbBandNm: [400, 550], angleDeg: 60, widthMm: 90 }), Math.exp(-4));
  assertNear(passed({ absorbBandNm: [400, 549] }), 1);
  assertNear(reading([laser(), medium("m", TINT), detector("inside")]), Math.exp(-1));
});

test("a dye gives back its yield times the ratio of the photons' energies", () => {
  for (const rayCount of [1, 7, 64]) {
    const elements = [pump({ rayCount, beamWidthMm: 10 }), quinine()];
    assertNear(totalShare(glowOf(elements)), GLOW);
    assertNear(trace(elements).power.absorbed, ABSORBED - GLOW);
  }
});

test("the glow is unpolarized, even all round, and fades along the pump's path", () => {
  const glow = glowOf([pump(linear(60)), quinine()]);
  for (const { wavelengthNm, intensity, polAngleDeg } of glow) {
    assert.deepEqual([wavelengthNm, polAngleDeg], [450, 0]);
    assertNear(intensity, GLOW);
  }
  for (let fromDeg = -180; fromDeg < 180; fromDeg += 30) {
    const sector = glow.filter((ray) => headingOf(ray) > fromDeg && headingOf(ray) <= fromDeg + 30);
    assertNear((12 * totalShare(sector)) / GLOW, 1, 0.02);
  }
  const firstHalf = glow.filter(({ x1 }) => x1 < 0);
  assertNear(totalShare(firstHalf) / GLOW, (1 - Math.exp(-1)) / ABSORBED, 0.002);
});

test("a detector of any size reads the angle that it fills, within 2%", () => {
  const steps = 200;
  for (const [lengthMm, y] of [
    [5, 150],
    [20, 100],
    [100, 40],
  ]) {
    let expected = 0;
    for (let step = 0.5; step < steps; step++) {
      const x = -10 + (20 * step) / steps;
      const angle = Math.atan((lengthMm / 2 - x) / y) + Math.atan((lengthMm / 2 + x) / y);
      expected += (Math.exp((-2 * step) / steps) * (2 / steps) * angle) / (2 * Math.PI);
    }
    const read = measured([pump(), quinine(), detector("d", { y, angleDeg: 90, lengthMm })]);
    assertNear(read / ((expected * GLOW) / ABSORBED), 1, 0.02);
  }
});

test("a glow's reading does not move with the pump's ray count", () => {
  const beside = [
    quinine({ absorptionPerMm: 0.01 }),
    detector("d", { x: 2, y: -51, angleDeg: 272, lengthMm: 6.4 }),
  ];
  const expected = measured([pump(), ...beside]);
  for (const rayCount of [2, 8, 13, 21, 34, 55, 64]) {
    assertNear(measured([pump({ rayCount }), ...beside]) / expected, 1, 0.02, `${rayCount} rays:`);
  }
});

test("red light cannot make a dye glow blue, and a dye is clear to its own colour", () => {
  const red = [pump({ wavelengthsNm: [633] }), quinine()];
  assert.deepEqual(glowOf(red), []);
  assertNear(trace(red).power.absorbed, ABSORBED);
  assert.equal(trace([pump({ wavelengthsNm: [450] }), quinine()]).power.escaped, 1);
  assert.deepEqual(glowOf([pump(), quinine({ absorbBandNm: [360, 400] })]), []);
});

test("a faint glow is not lost to the cut-off for being shared among many rays", () => {
  const { power } = trace([pump(), quinine({ absorptionPerMm: 0.0002 })]);
  assert.equal(power.dropped, 0);
  assertNear(power.absorbed, (1 - Math.exp(-0.004)) * (1 - GLOW / ABSORBED));
});

test("one dye's glow lights another", () => {
  const bath = { ...TINT, shape: "disc", widthMm: 900, absorbBandNm: [400, 500], quantumYield: 1 };
  const second = medium("bath", { ...bath, fluorescent: true, emissionNm: 600 });
  const orange = glowOf([pump(), quinine(), second]).filter((ray) => ray.wavelengthNm === 600);
  assertNear(totalShare(orange), (GLOW * 450) / 600);
});
