import assert from "node:assert/strict";
import { test } from "node:test";

import { ENDED, traceRays } from "../../modules/engine/index.js";
import {
  assertNear,
  assertReads,
  axisCrossingOf,
  detector,
  filter,
  headingOf,
  indexOf,
  inEveryFrame,
  laser,
  lens,
  mainPath,
  medium,
  mirror,
  radians,
  readings,
  slit,
} from "../support/optics.js";

const BOTH_WAYS = [detector("ahead", { x: 80 }), detector("behind", { x: -80 })];
const reflectanceOf = (n1, n2) => ((n1 - n2) / (n1 + n2)) ** 2;

/** The index along each segment of a ray that sets out at 20° in air: n·sin θ is constant. */
const indicesAlong = (bodies) =>
  mainPath([laser({ y: -15, angleDeg: 20 }), ...bodies]).map((segment) =>
    Number((Math.sin(radians(20)) / Math.sin(radians(headingOf(segment)))).toFixed(9)),
  );

const slab = (id, n, x, thicknessMm) =>
  medium(id, { x, thicknessMm, widthMm: 99, glass: indexOf(n) });

test("lenses within 0.0001 mm are cemented, and a real gap is air", () => {
  const doublet = (gapMm, y) => [
    laser({ y }),
    lens("crown", { x: -5, thicknessMm: 10, r1Mm: null, r2Mm: -30, widthMm: 30 }),
    lens("flint", { x: 2 + gapMm, thicknessMm: 4, r1Mm: -30, r2Mm: null, glass: indexOf(1.7) }),
  ];
  for (const gapMm of [0, 1e-9, 0.00005, 0.0001, -0.00005, -0.0001]) {
    inEveryFrame(doublet(gapMm, 12), (bench) => assert.equal(mainPath(bench).length, 4));
    inEveryFrame(doublet(gapMm, 0), (bench) =>
      assertNear(mainPath(bench)[2].intensity, 0.96 * (1 - reflectanceOf(1.5, 1.7))),
    );
  }
  for (const gapMm of [0.00011, 0.02]) {
    assertNear(mainPath(doublet(gapMm, 0))[3].intensity, 0.96 ** 2 * (1 - reflectanceOf(1, 1.7)));
  }
});

test("equal indices neither reflect nor bend, even past the critical angle for air", () => {
  const whole = readings([laser({ y: 3 }), medium("cube", { widthMm: 20 }), ...BOTH_WAYS]);
  // prettier-ignore
  const half = { shape: "polygon", vertices: [[-10, -10], [10, 10], [-10, 10]] };
  const halves = [medium("a", half), medium("b", { ...half, angleDeg: 180 })];
  assertReads([laser({ y: 3 }), ...halves, ...BOTH_WAYS], whole);
  const bead = medium("bead", { shape: "disc", widthMm: 6.001 });
  assertReads([laser({ y: 3 }), medium("cube"), bead, ...BOTH_WAYS], whole);
});

test("the seam of a polygon that closes on itself is no air gap", () => {
  // prettier-ignore
  const vertices = [[0, 20], [-20, 20], [-20, -20], [20, -20], [20, 20], [0, 20], [0, 5], [5, 0], [-5, 0], [0, 5]];
  const path = mainPath([laser({ y: 10 }), medium("ring", { shape: "polygon", vertices })]);
  assertNear(path.at(-1).intensity, 0.96 ** 2);
});

test("the smaller of two bodies owns their overlap, and ties go by id", () => {
  const nested = [slab("tank", 1.33, 0, 60), slab("glass", 1.6, 0, 20), slab("bubble", 1, 0, 4)];
  const overlapping = [slab("large", 1.4, -10, 30), slab("small", 1.8, 5, 20)];
  const twins = [slab("b", 1.4, 0, 20), slab("a", 1.8, 0, 20)];
  for (const order of [(list) => list, (list) => [...list].reverse()]) {
    assert.deepEqual(indicesAlong(order(nested)), [1, 1.33, 1.6, 1, 1.6, 1.33, 1]);
    assert.deepEqual(indicesAlong(order(overlapping)), [1, 1.4, 1.8, 1]);
    assertNear(mainPath([laser(), ...order(overlapping)])[2].x1, -5);
    assert.deepEqual(indicesAlong(order(twins)), [1, 1.8, 1]);
  }
});

test("a body flush with the inside of another shares its face", () => {
  const tank = slab("tank", 1.33, 0, 40);
  assert.deepEqual(indicesAlong([tank, slab("front", 1.6, -15, 10)]), [1, 1.6, 1.33, 1]);
  assert.deepEqual(indicesAlong([tank, slab("back", 1.6, 14.99995, 10)]), [1, 1.33, 1.6, 1]);
});

test("each ray of a source starts in the medium at its own start", () => {
  const bodies = [
    medium("tank", { thicknessMm: 60 }),
    medium("bead", { shape: "disc", widthMm: 10 }),
  ];
  inEveryFrame([laser({ x: 0, rayCount: 5, beamWidthMm: 60 }), ...bodies], (bench) => {
    const rays = traceRays(bench);
    assert.deepEqual([...rays.medium.filter((_, i) => rays.parent[i] < 0)], [-1, 1, 2, 1, -1]);
  });
});

test("a source on a face starts in the medium ahead, and one on a sheet is clear of it", () => {
  for (const [angleDeg, expected] of [
    [30, 1],
    [150, -1],
    [90, 1],
  ]) {
    inEveryFrame([laser({ x: -10, angleDeg }), medium("block")], (bench) =>
      assert.equal(traceRays(bench).medium[0], expected),
    );
  }
  assertReads([laser({ x: 0 }), mirror("m"), ...BOTH_WAYS], [1, 0]);
});

test("a sheet on a face acts first, and what it passes then crosses the face", () => {
  for (const offMm of [0, 0.00005, -0.00005]) {
    const [front, back] = [{ x: -10 + offMm }, { x: 10 + offMm }];
    const block = [laser(), medium("block")];
    assertReads([...block, detector("d", front)], [1]);
    assertReads([...block, detector("d", back)], [0.96]);
    assertReads([...block, mirror("m", front), ...BOTH_WAYS], [0, 1]);
    assertReads([...block, mirror("m", back), ...BOTH_WAYS], [0, 1 - 0.96 * 0.04 ** 3]);
    for (const place of [front, back]) {
      inEveryFrame([...block, filter("f", { ...place, transmittance: 0.5 })], (bench) => {
        const path = mainPath(bench);
        assert.equal(path.length, 3);
        assertNear(path[2].intensity, 0.5 * 0.96 ** 2);
      });
    }
    const tinted = filter("f", { ...front, lengthMm: 99 });
    assert.deepEqual(indicesAlong([slab("block", 1.5, 0, 20), tinted]), [1, 1.5, 1]);
  }
});

test("a stop that lies on a face, a lens or a detector passes what falls in its opening", () => {
  const beam = laser({ rayCount: 4, beamWidthMm: 12 });
  const stop = slit("stop", { widthMm: 5 });
  assertReads([beam, stop, detector("d")], [0.5]);
  assertReads([beam, stop, lens("l", { idealFocalMm: 80 }), ...BOTH_WAYS], [0.5]);
  assertReads([beam, stop, medium("m", { x: 10 }), detector("d", { x: 10 })], [0.48]);
});

test("a face goes on working beside a detector that covers part of it", () => {
  const beam = laser({ rayCount: 2, beamWidthMm: 10 });
  const patch = detector("patch", { x: 10, y: 5, lengthMm: 4 });
  const [ahead] = readings([laser(), medium("block"), ...BOTH_WAYS]);
  assertReads([beam, medium("block"), patch, BOTH_WAYS[0]], [0.48, ahead / 2]);
});

test("sheets in one place all act, once each, and a detector acts last", () => {
  const stack = [
    detector("a"),
    filter("b", { transmittance: 0.5 }),
    filter("c", { mode: "polarizer" }),
  ];
  assertReads([laser(), ...stack, slit("wall", { count: 0 })], [0.25]);
  const rays = traceRays([laser(), ...stack]);
  assert.equal(rays.endShare[rays.ended.indexOf(ENDED.DETECTED)], 0.25);
  assertReads([laser(), mirror("a"), mirror("b"), ...BOTH_WAYS], [0, 1]);

  const thin = [lens("a", { idealFocalMm: 100 }), lens("b", { idealFocalMm: 25 })];
  assertNear(axisCrossingOf(mainPath([laser({ y: 5 }), ...thin]).at(-1)), 20);
});
