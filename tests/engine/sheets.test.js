import assert from "node:assert/strict";
import { test } from "node:test";

import { describeFace, trace, traceRays } from "../../modules/engine/index.js";
import {
  assertNear,
  axisCrossingOf,
  detector,
  filter,
  laser,
  mirror,
  reading,
  readings,
  screen,
  slit,
} from "../support/optics.js";

const reflected = (elements) => trace(elements).segments.filter((_, i) => i % 2 === 1);
const AHEAD_AND_ASIDE = [detector("ahead", { x: 50 }), detector("aside", { y: -50, angleDeg: 90 })];

test("a parabola has a single focus, and a sphere has not", () => {
  const star = laser({ x: -900, rayCount: 8, beamWidthMm: 150 });
  const dish = (conic) => mirror("dish", { lengthMm: 150, curvatureMm: -1500, conic });
  const rays = reflected([star, dish(-1)]);
  assert.equal(rays.length, 8);
  rays.forEach((ray) => assertNear(axisCrossingOf(ray), -750));
  assertNear(axisCrossingOf(reflected([star, dish(0)])[0]), -1500 + 750 / Math.sqrt(1 - 0.05 ** 2));
});

test("an ellipse and a hyperbola send light from one focus to the other", () => {
  for (const eccentricity of [0.5, 2]) {
    const rays = reflected([
      laser({ x: -60 / (1 + eccentricity), rayCount: 6, spreadDeg: 40 }),
      mirror("m", { curvatureMm: -60, conic: -(eccentricity ** 2) }),
    ]);
    assert.equal(rays.length, 6);
    rays.forEach((ray) => assertNear(axisCrossingOf(ray), -60 / (1 - eccentricity)));
  }
});

test("light passes through a mirror's hole", () => {
  const beam = laser({ rayCount: 5, beamWidthMm: 16 });
  assertNear(
    reading([beam, mirror("m", { holeMm: 10, curvatureMm: -90 }), ...AHEAD_AND_ASIDE]),
    0.6,
  );
});

test("a beam splitter passes what it does not reflect, unless its back is opaque", () => {
  const splitter = (fields) => mirror("m", { angleDeg: 45, reflectance: 0.25, ...fields });
  const split = (fields) => readings([laser(), splitter(fields), ...AHEAD_AND_ASIDE]);
  assert.deepEqual(split(), [0.75, 0.25]);
  assert.deepEqual(split({ angleDeg: 225 }), [0.75, 0.25]);
  assert.deepEqual(split({ opaqueBack: true }), [0, 0.25]);
  assert.deepEqual(split({ opaqueBack: true, angleDeg: 225 }), [0, 0]);
});

test("a filter passes its band, ends included; a dichroic reflects the rest", () => {
  const lamp = laser({ wavelengthsNm: [499, 500, 600, 601] });
  const green = { angleDeg: 45, passBandNm: [500, 600], transmittance: 0.5 };
  const split = (fields) =>
    readings([lamp, filter("f", { ...green, ...fields }), ...AHEAD_AND_ASIDE]);
  assert.deepEqual(split(), [0.25, 0]);
  assert.deepEqual(split({ dichroic: true }), [0.25, 0.5]);
  assert.deepEqual(split({ mode: "polarizer" }), [0.125, 0]);
  assert.deepEqual(split({ mode: "waveplate" }), [0.25, 0]);
});

test("wide openings pass the rays that fall on them, edges included", () => {
  const beam = laser({ rayCount: 16, beamWidthMm: 15 });
  const passed = (fields) => 16 * reading([beam, slit("s", fields), ...AHEAD_AND_ASIDE]);
  assert.equal(passed({ widthMm: 5 }), 6);
  assert.equal(passed({ widthMm: 2, count: 3 }), 6);
  assert.equal(passed({ widthMm: 2, count: 2, pitchMm: 10 }), 4);
  assert.equal(passed({ count: 0 }), 0);
});

test("every screen and detector has a reading, and one that is switched off is not there", () => {
  const { hits } = trace([
    laser(),
    laser({ id: "off", enabled: false }),
    detector("skipped", { x: -10, enabled: false, readout: 7 }),
    screen("lit"),
    detector("shaded", { x: 10 }),
  ]);
  assert.deepEqual(hits, [
    { elementId: "skipped", intensity: 0 },
    { elementId: "lit", intensity: 1 },
    { elementId: "shaded", intensity: 0 },
  ]);
});

test("a sheet is described by its normal and angle alone, and an escape not at all", () => {
  const rays = traceRays([laser(), mirror("m", { angleDeg: 210 })]);
  const { incidenceDeg, normal, isInterface, refractionDeg } = describeFace(rays, 0);
  assertNear(incidenceDeg, 30);
  assertNear(normal[1], -0.5);
  assert.deepEqual([isInterface, refractionDeg, describeFace(rays, 1)], [false, null, null]);
});
