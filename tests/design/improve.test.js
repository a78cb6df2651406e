import assert from "node:assert/strict";
import { test } from "node:test";

import { lensReport } from "../../modules/instruments/index.js";
import { findProblem } from "../../modules/kinds/index.js";
import { roomAfter, trainOf } from "../../modules/prescriptions/index.js";
import { spoiled } from "../../scripts/bench/spoiledLenses.js";
import { beam, lens, mirror, screen } from "../imaging/support/bench.js";
import { assertNear, carried, FRAMES } from "../support/optics.js";
import { byId, example, improve, judge, locking, rowsIn } from "./support/lenses.js";

const ON_AXIS = { edge: 0 };
const ONLY_CONICS = { varied: { curvatures: false, conics: true } };

function assertBuildable(elements, like) {
  assert.deepEqual(elements.map(findProblem).filter(Boolean), []);
  const rows = rowsIn(elements);
  const partsOf = (list) => list.map(({ parts }) => parts.map(({ id }) => id));
  assert.deepEqual(partsOf(rows), partsOf(rowsIn(like)));
  for (const row of rows.slice(0, -1)) {
    const [middle, ...outer] = roomAfter(rows, row, trainOf(elements).surfaces);
    assert.ok(middle > 0 && (!row.lens || Math.min(...outer) > -1e-4), `after ${row.number}`);
  }
}

test("a thin singlet bends to the shape of least spherical aberration", () => {
  const bench = [
    beam({ x: -20, beamWidthMm: 10 }),
    lens({ thicknessMm: 0.6, widthMm: 11 }),
    screen({ x: 100 }),
  ];
  for (const frame of FRAMES.slice(0, 2)) {
    const { r1Mm, r2Mm } = byId(improve(carried(bench, frame), {}, ON_AXIS).elements, "lens").props;
    assertNear((r2Mm + r1Mm) / (r2Mm - r1Mm), (2 * (1.5 ** 2 - 1)) / (1.5 + 2), 0.02);
  }
});

test("a mirror becomes a paraboloid, and a lens's back a hyperboloid with k = −n²", () => {
  const telescope = [
    beam({ x: -150, beamWidthMm: 36 }),
    mirror({ curvatureMm: -200 }),
    screen({ x: -100, lengthMm: 4 }),
  ];
  assertNear(
    byId(improve(telescope, ONLY_CONICS, ON_AXIS).elements, "mirror").props.conic,
    -1,
    1e-3,
  );
  const singlet = [beam({ x: -20 }), lens({ r1Mm: null, r2Mm: -50 }), screen({ x: 100 })];
  assertNear(
    byId(improve(singlet, ONLY_CONICS, ON_AXIS).elements, "lens").props.conic2,
    -2.25,
    1e-3,
  );
});

test("camera lenses with their curvatures off recover, by steps that can each be built", () => {
  for (const [id, part, seeds] of [
    ["cooke-triplet", 0.1, [1, 2, 3]],
    ["tessar", 0.05, [1]],
    ["sonnar", 0.02, [4]],
    ["double-gauss", 0.05, [2]],
    ["petzval", 0.1, [1]],
    ["telephoto", 0.05, [1]],
  ]) {
    const published = judge(example(id));
    for (const seed of seeds) {
      const start = spoiled(example(id), seed, part);
      const { steps, beforeMm, elements, rmsMm } = improve(start, { focalMm: published.focalMm });
      steps.forEach((step, i) => assert.ok(step.rmsMm < (steps[i - 1]?.rmsMm ?? beforeMm)));
      [steps[0], steps.at(-1)].forEach((step) => assertBuildable(step.elements, start));
      assert.ok(beforeMm > published.rmsMm && rmsMm < published.rmsMm, id);
      assertNear(judge(elements).rmsMm, rmsMm, 0.02 * rmsMm, id);
      assertNear(lensReport(elements).eflMm, published.focalMm, 1e-3, id);
    }
  }
});

test("it holds the aperture, the length and the distortion", () => {
  const start = example("cooke-triplet");
  const { elements } = improve(start, { varied: { thicknesses: true } });
  assertBuildable(elements, start);
  assertNear(lensReport(elements).fNumber, lensReport(start).fNumber, 0.01);
  assert.ok(rowsIn(elements).at(-2).x <= rowsIn(start).at(-2).x);
  assert.ok(Math.abs(judge(elements).curves.at(-1).distortion) <= 0.01);
});

test("what is locked or not ticked stays", () => {
  const start = locking(spoiled(example("cooke-triplet"), 1, 0.01), "lens-2");
  const { elements } = improve(start, { varied: { focus: false }, except: { curvatures: [1] } });
  assert.deepEqual(byId(elements, "lens-2"), byId(start, "lens-2"));
  assertNear(byId(elements, "sensor").x, byId(start, "sensor").x, 1e-4);
  const [before, after] = [start, elements].map((list) => byId(list, "lens-1").props);
  assertNear(after.r1Mm, before.r1Mm, 1e-12);
  assert.equal(after.thicknessMm, before.thicknessMm);
  assert.notEqual(after.r2Mm, before.r2Mm);
});

test("a folded telescope is refocused, and its flat stays flat", () => {
  const start = spoiled(example("newtonian"), 1, 0.003);
  const { elements, beforeMm, rmsMm } = improve(start, {}, ON_AXIS);
  assert.ok(beforeMm > 0.01 && rmsMm < 1e-4);
  assert.equal(rowsIn(elements).at(-2).radiusMm, null);
});

test("it says when there is nothing to gain, or no way to do what is asked", () => {
  const triplet = example("cooke-triplet");
  assert.deepEqual(improve(example("real-image")).steps, []);
  assert.equal(improve(locking(triplet, ...triplet.map(({ id }) => id))).problem, "nothingVaries");
  assert.equal(improve(triplet, { focalMm: 2 }).problem, "outOfReach");
  assert.equal(
    improve(triplet, { focalMm: 60, varied: { curvatures: false, gaps: false } }).problem,
    "outOfReach",
  );
});
