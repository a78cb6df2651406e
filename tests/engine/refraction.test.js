import assert from "node:assert/strict";
import { test } from "node:test";

import { BEGAN, describeFace, ENDED, trace, traceRays } from "../../modules/engine/index.js";
import {
  assertNear,
  axisCrossingOf,
  beyond,
  degrees,
  detector,
  headingOf,
  indexOf,
  laser,
  lens,
  linear,
  mainPath,
  medium,
  prism,
  radians,
  reading,
} from "../support/optics.js";

const { asin, atan, cos, sin, sqrt, tan } = Math;

/** A ray that meets, at the origin, the face of a wide block that fills x > 0. */
const ontoBlock = (incidenceDeg, light = {}, block = {}) => [
  laser({ ...beyond([0, 0], incidenceDeg, -5), ...light }),
  medium("block", { x: 500, thicknessMm: 1000, widthMm: 9000, ...block }),
];

function reflectance(elements) {
  const rays = traceRays(elements);
  const i = rays.parent.findIndex((parent, j) => parent === 0 && rays.began[j] === BEGAN.REFLECTED);
  return i < 0 ? 0 : rays.intensity[i];
}

test("Snell's law holds with Cauchy's index", () => {
  for (const nm of [400, 550, 700]) {
    const [, inside] = mainPath(
      ontoBlock(50, { wavelengthsNm: [nm] }, { glass: { A: 1.6, B: 0.01 } }),
    );
    assertNear((1.6 + 0.01 / (nm / 1000) ** 2) * sin(radians(headingOf(inside))), sin(radians(50)));
  }
});

test("reflectance follows Fresnel's sine and tangent laws, from outside and from inside", () => {
  for (const outsideDeg of [1, 15, 30, 45, 65, 75, 85, 89]) {
    const i = radians(outsideDeg);
    const t = asin(sin(i) / 1.5);
    const Rs = (sin(i - t) / sin(i + t)) ** 2;
    const Rp = (tan(i - t) / tan(i + t)) ** 2;
    for (const headingDeg of [outsideDeg, 180 - degrees(t)]) {
      assertNear(reflectance(ontoBlock(headingDeg, linear(90))), Rs);
      assertNear(reflectance(ontoBlock(headingDeg, linear(0))), Rp);
      assertNear(reflectance(ontoBlock(headingDeg)), (Rs + Rp) / 2);
    }
    const face = describeFace(traceRays(ontoBlock(outsideDeg)), 0);
    const expected = {
      incidenceDeg: outsideDeg,
      refractionDeg: degrees(t),
      n1: 1,
      n2: 1.5,
      Rs,
      Rp,
    };
    Object.entries(expected).forEach(([name, value]) => assertNear(face[name], value, 1e-9, name));
    assert.deepEqual(face.normal, [-1, 0]);
  }
});

test("at Brewster's angle p light passes whole, and the glare is pure s", () => {
  const brewsterDeg = degrees(atan(1.5));
  assertNear(mainPath(ontoBlock(brewsterDeg, linear(0)))[1].intensity, 1, 1e-12);
  const rays = traceRays(ontoBlock(brewsterDeg));
  assertNear(rays.s1[rays.parent.lastIndexOf(0)], -1, 1e-12);
});

test("past the critical angle reflection is total, coated or not", () => {
  const criticalDeg = degrees(asin(1 / 1.5));
  assert.ok(reflectance(ontoBlock(180 - criticalDeg + 0.01)) < 0.95);
  assert.equal(reflectance(ontoBlock(180 - criticalDeg - 0.01)), 1);
  assert.equal(describeFace(traceRays(ontoBlock(135)), 0).refractionDeg, null);
  const porro = [laser({ y: 10 }), prism("p", { apexDeg: 90, angleDeg: -90, coated: true })];
  assertNear(reading([...porro, detector("d", { x: -60, y: -10 })]), 1);
});

test("a pane passes (1 − R)/(1 + R), less what falls under the cut-off", () => {
  assertNear(reading([laser(), medium("pane"), detector("d", { x: 50 })]), 0.96 / 1.04, 1e-5);
});

test("a prism deviates least on the symmetric path", () => {
  const symmetricDeg = degrees(asin(1.5 * sin(radians(30))));
  function deviation(incidenceDeg) {
    const path = mainPath([laser(beyond([-10, 5], incidenceDeg - 30, -40)), prism("p")]);
    return headingOf(path[0]) - headingOf(path.at(-1));
  }
  assertNear(deviation(symmetricDeg), 2 * symmetricDeg - 60);
  assertNear(deviation(symmetricDeg), 37.18, 0.005);
  for (const off of [-1, 1]) assert.ok(deviation(symmetricDeg + off) > deviation(symmetricDeg));
});

test("a raindrop turns light back no wider than 42.08°", () => {
  const n = 1.333;
  function bowAngle(heightMm) {
    const drop = medium("drop", { shape: "disc", widthMm: 20, glass: indexOf(n) });
    const elements = [laser({ y: heightMm }), drop];
    const { parent, ended } = traceRays(elements);
    const i = ended.findIndex((end, j) => end === ENDED.ESCAPED && parent[parent[j]] === 1);
    return 180 - Math.abs(headingOf(trace(elements).segments[i]));
  }
  const descartesMm = 10 * sqrt((4 - n * n) / 3);
  assertNear(bowAngle(descartesMm), 42.08, 0.005);
  for (const off of [-0.2, 0.2]) assert.ok(bowAngle(descartesMm + off) < bowAngle(descartesMm));
});

test("a tilted slab shifts a ray without turning it", () => {
  const last = mainPath([laser(), medium("slab", { angleDeg: 45, widthMm: 100 })]).at(-1);
  const t = asin(sin(radians(45)) / 1.5);
  assertNear(last.y1, (20 * sin(radians(45) - t)) / cos(t));
  assertNear(headingOf(last), 0);
});

test("an ideal lens obeys the lens equation exactly, from either side", () => {
  for (const [idealFocalMm, imageMm] of [
    [100, 300],
    [-100, -60],
  ]) {
    for (const angleDeg of [0, 180]) {
      const bench = [laser({ x: -150, angleDeg: 7 }), lens("l", { idealFocalMm, angleDeg })];
      assertNear(axisCrossingOf(mainPath(bench)[1]), imageMm);
    }
  }
});

test("a coated lens reflects nothing, at its faces or its joints, and its rim absorbs", () => {
  const flat = lens("l", { thicknessMm: 10, r1Mm: null, r2Mm: null, coated: true });
  const block = medium("block", { x: 15, glass: indexOf(2) });
  assert.equal(mainPath([laser(), flat, block])[2].intensity, 1);
  assertNear(mainPath([laser({ x: 15, angleDeg: 180 }), flat, block])[2].intensity, 1);
  assert.equal(trace([laser({ x: 0, y: 50, angleDeg: -90 }), flat]).power.absorbed, 1);
  assert.equal(trace([laser({ x: 0, angleDeg: 90 }), flat]).power.absorbed, 1);
});

test("light gets through forty lenses, since passing a face is no bounce", () => {
  const train = Array.from({ length: 40 }, (_, i) => lens(`lens-${i}`, { x: 10 * i }));
  assertNear(mainPath([laser(), ...train])[80].intensity, 0.96 ** 80);
});
