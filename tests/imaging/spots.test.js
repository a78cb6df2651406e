import assert from "node:assert/strict";
import { test } from "node:test";

import { examples } from "../../app/content/index.js";
import { runToEnd, sumOf } from "../../modules/basics/index.js";
import { conesOf, fieldOf, spotsOf } from "../../modules/imaging/index.js";
import { courseOf, forwardPath } from "../../modules/imaging/routes/course.js";
import { isCurved, stageOf, waysTo } from "../../modules/imaging/routes/ways.js";
import { segmentsOf } from "../../modules/instruments/index.js";
import { takesReadings } from "../../modules/kinds/index.js";
import { assertNear, carried, FRAMES, indexOf, radians } from "../support/optics.js";
import {
  beam,
  crystal,
  filter,
  idealLens,
  lamp,
  lens,
  medium,
  mirror,
  screen,
  slit,
  wall,
} from "./support/bench.js";

const assertWithin = (actual, expected, part) => assertNear(actual, expected, part * expected);
const shareOf = (elements) => sumOf(spotsOf(elements), ({ share }) => share);

// The Cooke triplet of optiland's tests/test_analysis.py, with its indices at 550 nm.
const [SK16, F2, PUPIL_X] = [1.62260856, 1.62365512, 11.512159];
const glassLens = (id, frontX, thicknessMm, r1Mm, r2Mm, index) =>
  lens({
    id,
    x: frontX + thicknessMm / 2,
    thicknessMm,
    r1Mm,
    r2Mm,
    widthMm: 19,
    glass: indexOf(index),
    coated: true,
  });
const TRIPLET = [
  glassLens("front", 0, 3.25896, 22.01359, -435.76044, SK16),
  glassLens("middle", 9.26651, 0.99997, -22.21328, 20.29192, F2),
  glassLens("back", 15.01689, 2.95208, 79.6836, -18.39533, SK16),
  screen({ x: 60.17675 }),
];
const AXIAL = beam({ x: -20, beamWidthMm: 10 });

function landings(fieldDeg, points) {
  const { path } = fieldOf([AXIAL, ...TRIPLET]);
  const slope = Math.tan(radians(fieldDeg));
  return points.map(([x, y]) => {
    path.ray.set(PUPIL_X - 30, 5 * x - 30 * slope, 5 * y, 1, slope, 0);
    assert.ok(path.trace(path.tunedTo(550)));
    return [path.ray.v, path.ray.z];
  });
}

const rmsAbout = ([v0, z0], points) =>
  Math.sqrt(sumOf(points, ([v, z]) => (v - v0) ** 2 + (z - z0) ** 2) / points.length);

test("optiland's spots of a Cooke triplet, from its own hexapolar rays", () => {
  const rings = [1, 2, 3, 4, 5, 6].flatMap((ring) =>
    Array.from({ length: 6 * ring }, (_, i) =>
      [Math.sin, Math.cos].map((part) => (ring / 6) * part((Math.PI * i) / (3 * ring))),
    ),
  );
  for (const [fieldDeg, micrometres] of [
    [0, 4.29369],
    [14, 16.918413],
    [20, 12.116689],
  ]) {
    const points = landings(fieldDeg, [[0, 0], ...rings]);
    assertNear(1000 * rmsAbout(points[0], points), micrometres, 2e-4);
  }
});

test("spotsOf fills the same pupil evenly, wherever the bench stands", () => {
  for (const frame of FRAMES.slice(0, 3)) {
    const [{ rmsMm, centroidMm, share }] = spotsOf(carried([AXIAL, ...TRIPLET], frame));
    assertWithin(1000 * rmsMm, 4.1806, 0.001);
    assertNear(centroidMm, 0, 1e-5);
    assertNear(share, 1);
  }
});

const ODD_BENCHES = {
  "a tilted asphere": [
    lens({ angleDeg: 9, y: 2, conic1: -2.3, asphere2: [0, 2e-6, -3e-9], material: "N-BK7" }),
  ],
  "a ball in water": [
    medium({ id: "tank", thicknessMm: 60, widthMm: 70, material: "Water" }),
    medium({ shape: "disc", y: 3, widthMm: 30 }),
  ],
  "a tilted crystal": [crystal({ angleDeg: 20, axisDeg: 30, widthMm: 60 })],
  "a grating and an ideal lens": [
    slit({ count: 30_000, widthMm: 0.002, pitchMm: 0.005, angleDeg: 12 }),
    idealLens({ x: 20, angleDeg: -8 }),
  ],
};

test("a ray in the board lands where the engine's does, with the same power", () => {
  const odd = Object.entries(ODD_BENCHES).map(([id, parts]) => ({
    id,
    scheme: {
      elements: [lamp({ x: -70, spreadDeg: 20 }), ...parts, screen({ x: 80, lengthMm: 150 })],
    },
  }));
  const compared = new Set();
  for (const { id, scheme } of [...odd, ...examples]) {
    const stage = stageOf(scheme.elements);
    const ways = stage.elements.filter(takesReadings).flatMap((it) => runToEnd(waysTo(it, stage)));
    for (const way of ways.filter((it) => !isCurved(it))) {
      const path = forwardPath(courseOf(way, stage));
      for (const pilot of way.pilots) {
        const [{ x1, y1, dx, dy, wavelengthNm }] = segmentsOf(pilot);
        path.ray.set(x1, y1, 0, dx, dy, 0);
        assert.ok(path.trace(path.tunedTo(wavelengthNm)), id);
        assertNear(Math.hypot(path.ray.x - pilot.last.x2, path.ray.y - pilot.last.y2), 0, 2e-5, id);
        // Pilots go through the bars of a mask.
        assert.ok(
          path.edges.every(({ bars }, i) => bars || path.ray.clearances[i] > -2e-4),
          id,
        );
        if (pilot === way.pilot) assertNear(path.ray.weight, pilot.last.endIntensity, 1e-6, id);
        compared.add(id);
      }
    }
  }
  assert.ok(odd.every(({ id }) => compared.has(id)) && compared.size > 40);
});

test("shares are by area", () => {
  const [light, end] = [beam({ x: -40 }), screen({ x: 40 })];
  assertWithin(shareOf([light, slit({ widthMm: 10 }), end]), (10 / 18) ** 2, 0.002);
  assertWithin(shareOf([light, slit({ widthMm: 0.25, y: 3 }), end]), (0.25 / 18) ** 2, 0.002);
  assertWithin(shareOf([light, wall({ y: 20 }), end]), 0.5, 0.002);
  assertWithin(shareOf([light, filter({ y: 20, transmittance: 0.2 }), end]), 0.6, 0.002);
  const polarizers = [0, 30].map((axisDeg, x) =>
    filter({ id: `p${x}`, x, mode: "polarizer", axisDeg }),
  );
  assertWithin(shareOf([light, ...polarizers, end]), 0.375, 1e-6);
});

test("a bulb lights a square by its solid angle, and so fades as 1/r²", () => {
  for (const x of [15, 60, 120, 1000]) {
    const expected = Math.asin(100 / (100 + x * x)) / Math.PI;
    assertWithin(shareOf([lamp(), screen({ x, lengthMm: 20 })]), expected, 0.005);
  }
});

test("a Newtonian's flat casts a round shadow", () => {
  const flat = mirror({ id: "flat", x: -400, angleDeg: -135, lengthMm: 40 * Math.SQRT2 });
  const primary = mirror({ lengthMm: 110, curvatureMm: -1000, conic: -1 });
  const bench = [
    beam({ x: -450, beamWidthMm: 100 }),
    flat,
    primary,
    screen({ x: -400, y: 100, angleDeg: 90 }),
  ];
  const [{ share, rmsMm }] = spotsOf(bench);
  assertWithin(share, 1 - 0.4 ** 2, 0.002);
  assertNear(rmsMm, 0);
});

test("a Field aims at the real stop, and follows a change of the lenses without a new search", () => {
  const { elements } = examples.find(({ id }) => id === "double-gauss").scheme;
  const kept = fieldOf(elements);
  const ray = kept.pupilAt(0.2, 0.1).trace(1, 0, kept.tuning);
  assert.equal(kept.path.edges[kept.known.stop].elementId, "stop");
  assertNear(ray.clearances[kept.known.stop], 0, 1);
  const spoiled = [
    AXIAL,
    { ...TRIPLET[0], props: { ...TRIPLET[0].props, r1Mm: 23 } },
    ...TRIPLET.slice(1),
  ];
  const landingOf = (field) => field.pupilAt(0.1).trace(0.5, 0.5, field.tuning).v;
  const altered = fieldOf([AXIAL, ...TRIPLET]).altered((it) =>
    it.elementId === "front" && it.faceNumber === 0 ? { ...it, curvature: 1 / 23 } : it,
  );
  assertNear(landingOf(altered), landingOf(fieldOf(spoiled)));
});

test("a slanting cone passes round the rim of an iris and meets at the image", () => {
  const bench = [
    lamp({ x: -120, y: 20 }),
    slit({ x: -1, widthMm: 12, lengthMm: 60 }),
    idealLens(),
    screen({ x: 120 }),
  ];
  const { rays } = conesOf(bench).find((cone) => cone.rays[0]?.length === 3);
  for (const [, atLens, atScreen] of rays) {
    assertNear(Math.hypot(atLens[1], atLens[2]), 6, 0.25);
    assertNear(Math.hypot(atScreen[1] + 20, atScreen[2]), 0);
  }
});
