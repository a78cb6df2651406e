import assert from "node:assert/strict";
import { test } from "node:test";

import { distance, originOf } from "../../modules/basics/index.js";
import { lensReport } from "../../modules/instruments/index.js";
import { madeOf } from "../../modules/materials/index.js";
import { trainOf, withRowValue } from "../../modules/prescriptions/index.js";
import { say } from "../../modules/text/index.js";
import { beam, filter, lens, medium, screen } from "../imaging/support/bench.js";
import { assertNear, carried, FRAMES, indexOf } from "../support/optics.js";
import { byId, example, locking, rowsIn } from "./support/lenses.js";

const edit = (elements, number, name, value) =>
  withRowValue(elements, trainOf(elements), { number, name, value });

const DOUBLET = [
  beam({ x: -30 }),
  lens({ id: "crown", x: 3, r1Mm: 60, r2Mm: -45, widthMm: 25 }),
  lens({
    id: "flint",
    x: 7,
    r1Mm: -45,
    r2Mm: -130,
    thicknessMm: 2,
    widthMm: 25,
    glass: indexOf(1.67),
  }),
  filter({ x: 54 }),
  screen({ x: 100 }),
];

test("a joint is one row, and stays cemented through every edit", () => {
  for (const frame of FRAMES.slice(0, 5)) {
    let elements = carried(DOUBLET, frame);
    for (const [number, name, value] of [
      [2, "radiusMm", -50],
      [1, "thicknessMm", 7.5],
      [2, "widthMm", 22],
      [2, "substance", madeOf("F2")],
      [4, "widthMm", 12],
    ]) {
      ({ elements } = edit(elements, number, name, value));
      const rows = rowsIn(elements);
      assert.deepEqual(
        rows.map(({ parts }) => parts.length),
        [1, 2, 1, 1],
      );
      if (name === "substance") assert.equal(byId(elements, "flint").props.material, "F2");
      else assertNear(rows[number - 1][name], value, 1e-8);
    }
  }
});

test("later parts move along, and a filter keeps its place in its gap", () => {
  const places = (elements) => elements.map(({ x }) => x);
  assert.deepEqual(places(edit(DOUBLET, 1, "thicknessMm", 8).elements), [-30, 4, 9, 56, 102]);
  assert.deepEqual(places(edit(DOUBLET, 3, "thicknessMm", 20).elements), [-30, 3, 7, 18, 28]);
});

test("an edited radius gives the lensmaker's focal length", () => {
  const { elements } = edit([beam({ x: -30 }), lens({ r2Mm: null })], 1, "radiusMm", 40);
  assertNear(lensReport(elements).eflMm, 80);
});

test("a fold is one row, and what lies beyond it moves along its own axis", () => {
  const start = example("newtonian");
  const [primary, flat, image] = rowsIn(start).slice(-3);
  assert.ok(primary.thicknessMm < 0 && flat.thicknessMm > 0);
  const moved = rowsIn(edit(start, flat.number, "thicknessMm", flat.thicknessMm + 5).elements).at(
    -1,
  );
  assertNear(distance(originOf(moved), originOf(image)), 5, 1e-6);
  assertNear(distance(originOf(moved), originOf(flat)), flat.thicknessMm + 5, 1e-6);
});

test("what cannot be built, or is locked, is refused with the reason", () => {
  const reasonOf = (...change) => say(edit(...change).problem);
  assert.match(reasonOf(DOUBLET, 1, "thicknessMm", 1), /Surfaces 1 and 2 would cross/);
  assert.match(reasonOf(example("cooke-triplet"), 2, "thicknessMm", 0.2), /Surfaces 2 and 3/);
  assert.match(reasonOf(DOUBLET, 3, "radiusMm", 5), /10 mm/);
  assert.match(
    reasonOf(locking(DOUBLET, "screen"), 1, "thicknessMm", 8),
    /Screen, which is locked/,
  );
  assert.ok(edit(locking(DOUBLET, "crown"), 3, "thicknessMm", 80).elements);
});

test("a block is listed, but only its place can be changed", () => {
  const rows = rowsIn([
    beam({ x: -30 }),
    lens(),
    medium({ x: 40, thicknessMm: 10 }),
    screen({ x: 100 }),
  ]);
  const editable = rows.map((row) =>
    Object.keys(row.editable).filter((name) => row.editable[name]),
  );
  assert.deepEqual(editable.slice(2), [[], ["thicknessMm"], ["widthMm"]]);
});
