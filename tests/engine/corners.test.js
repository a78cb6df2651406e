// Each case is traced in several frames, so that rounding falls on both sides of every coincidence.
import assert from "node:assert/strict";
import { test } from "node:test";

import { trace, traceRays } from "../../modules/engine/index.js";
import { withDefaults, worldOutlineOf } from "../../modules/kinds/index.js";
import { findLeak } from "../support/leaks.js";
import {
  assertNear,
  assertReads,
  beyond,
  crystal,
  degrees,
  detector,
  filter,
  headingOf,
  inEveryFrame,
  laser,
  lens,
  mainPath,
  medium,
  mirror,
  prism,
  radians,
  reading,
  screen,
  sheetBetween,
  slit,
} from "../support/optics.js";

const mirrorsThrough = (corners, shortByMm = 0) =>
  corners.slice(1).map((corner, i) => {
    const { lengthMm, ...place } = sheetBetween(corners[i], corner);
    return mirror(`mirror-${i}`, { ...place, lengthMm: lengthMm - shortByMm });
  });

const assertSound = (elements) =>
  inEveryFrame(elements, (bench) => assert.equal(findLeak(traceRays(bench)), null));

test("no ray leaves or enters a closed room of mirrors by its corners", () => {
  for (const sides of [3, 4, 6, 8]) {
    const corners = Array.from({ length: sides + 1 }, (_, i) => {
      const { x, y } = beyond([0, 0], (360 * i) / sides, 30);
      return [x, y];
    });
    for (const room of [mirrorsThrough(corners), mirrorsThrough(corners, 0.00009)]) {
      inEveryFrame([laser({ x: 0, rayCount: 48, spreadDeg: 360 }), ...room], (bench) =>
        assertNear(trace(bench).power.truncated, 1),
      );
      const soot = medium("soot", { shape: "disc", widthMm: 25, absorptionPerMm: 1 });
      inEveryFrame([laser({ x: 90, angleDeg: 180 }), ...room, soot], (bench) =>
        assertNear(trace(bench).power.escaped, 1),
      );
    }
  }
});

test("a ray into the very corner of a retroreflector comes straight back", () => {
  // prettier-ignore
  const corner = mirrorsThrough([[-20, 20], [0, 0], [-20, -20]]);
  for (const angleDeg of [0, 20, -40]) {
    const back = detector("d", { ...beyond([0, 0], angleDeg, -80), lengthMm: 0.01 });
    assertReads([laser(beyond([0, 0], angleDeg, -50)), ...corner, back], [1]);
  }
});

test("where two sheets are laid end to end, one of them acts, once", () => {
  const pair = (make, fields) => [
    make("a", { y: 20, ...fields }),
    make("b", { y: -20, ...fields }),
  ];
  const ahead = detector("ahead", { x: 50 });
  assertReads([laser(), ...pair(filter, { transmittance: 0.5 }), ahead], [0.5]);
  assertReads([laser(), ...pair(mirror, { reflectance: 0.25 }), ahead], [0.75]);
  assertReads([laser(), ...pair(slit, { count: 0 }), ahead], [0]);
  assertReads([laser(), ...pair(detector, { lengthMm: 40 })], [1, 0]);
});

test("a ray through a vertex of any body stays in the right medium", () => {
  // prettier-ignore
  const arrow = { shape: "polygon", vertices: [[-10, -10], [0, 0], [10, -10], [0, 20]] };
  const slab = lens("l", { r1Mm: null, r2Mm: null });
  for (const body of [prism("p"), medium("m"), medium("m", arrow), crystal("c", arrow), slab]) {
    const [vertices] = worldOutlineOf(withDefaults(body));
    const rays = vertices.flatMap((vertex, i) =>
      [0, 45, 90, 150, 225, 270].map((angleDeg) =>
        laser({ id: `ray-${i}-${angleDeg}`, ...beyond(vertex, angleDeg, -7) }),
      ),
    );
    assertSound([...rays, body]);
  }
});

test("a beam exactly as wide as an element falls wholly on it", () => {
  const beam = laser({ rayCount: 5, beamWidthMm: 40 });
  const ahead = detector("ahead", { x: 50, lengthMm: 40 });
  assertReads([beam, ahead], [1]);
  assertReads([beam, mirror("m", { curvatureMm: -100 }), ahead], [0]);
  assertReads([beam, medium("m"), ahead], [reading([laser(), medium("m"), ahead])]);
  assertSound([beam, medium("drop", { shape: "disc" })]);
  assertSound([beam, lens("ball", { thicknessMm: 40, r1Mm: 20, r2Mm: -20 })]);
});

test("a ray along the joint of two blocks goes through glass, and along a sheet is not stopped", () => {
  const ahead = detector("ahead", { x: 50 });
  const stacked = [medium("a", { y: 20 }), medium("b", { y: -20 })];
  assertReads([laser(), ...stacked, ahead], [reading([laser(), medium("m"), ahead])]);
  assertReads([laser(), mirror("m", { angleDeg: 90 }), ahead], [1]);
});

test("a huge radius is flat", () => {
  const light = laser({ y: 7, angleDeg: 3 });
  for (const radiusMm of [1e9, -1e12, 1e15]) {
    for (const make of [
      (r) => lens("l", { r1Mm: r, r2Mm: r }),
      (r) => mirror("m", { curvatureMm: r }),
    ]) {
      const [curved, flat] = [radiusMm, null].map((r) => mainPath([light, make(r)]).at(-1));
      assertNear(curved.y1, flat.y1, 1e-6);
      assertNear(headingOf(curved), headingOf(flat), 1e-5);
    }
  }
});

test("there is no glass beyond the point where a lens's faces cross", () => {
  const thin = lens("l", { thicknessMm: 2, r1Mm: 50, r2Mm: -50 });
  assert.equal(trace([laser({ y: 10 }), thin]).segments.length, 1);
  assert.ok(headingOf(mainPath([laser({ y: 9.9 }), thin]).at(-1)) < -10);
});

test("a deep curve is met on its own half of the circle, as often as the ray returns to it", () => {
  const bowl = mirror("bowl", { curvatureMm: -20 });
  const path = mainPath([laser({ y: 20 * Math.sin(radians(67.5)) }), bowl]);
  assert.equal(path.length, 5);
  path.slice(1).forEach(({ x1, y1 }) => assertNear(Math.hypot(x1 + 20, y1), 20));
  assert.ok(path.slice(1).every(({ x1 }) => x1 > -20));

  const ball = lens("ball", { thicknessMm: 40, r1Mm: 20, r2Mm: -20 });
  const deviation = 2 * (Math.asin(0.95) - Math.asin(0.95 / 1.5));
  const distant = laser({ x: -100_000, y: 19 });
  assertNear(headingOf(mainPath([distant, ball]).at(-1)), -degrees(deviation), 1e-7);
});

test("the reading of an unclipped beam does not move with the ray count", () => {
  const bench = [
    medium("m", { angleDeg: 30, widthMm: 90, absorptionPerMm: 0.01 }),
    screen("s", { x: 60 }),
  ];
  for (const rayCount of [2, 3, 17, 64]) {
    assertNear(
      reading([laser({ rayCount, beamWidthMm: 5 }), ...bench]),
      reading([laser(), ...bench]),
    );
  }
});
