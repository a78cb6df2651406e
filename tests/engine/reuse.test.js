import assert from "node:assert/strict";
import { test } from "node:test";

import { freeze } from "@reduxjs/toolkit";

import { runToEnd } from "../../modules/basics/index.js";
import { traceInSlices, traceRays } from "../../modules/engine/index.js";
import { assertNear, detector, indexOf, laser, medium, reading } from "../support/optics.js";

const frozen = (value) => freeze(structuredClone(value), true);

const [lamp, bead, tank, meter] = frozen([
  laser({ rayCount: 9, beamWidthMm: 8 }),
  medium("bead", { shape: "disc", widthMm: 10, glass: indexOf(1.8) }),
  medium("tank", { thicknessMm: 20, widthMm: 30, glass: indexOf(1.33) }),
  detector("meter", { x: 100 }),
]);

const EDITS = [
  [lamp, bead, tank, meter],
  [lamp, frozen({ ...bead, x: 40 }), tank, meter],
  [lamp, bead, tank, meter],
  [lamp, bead, frozen({ ...tank, enabled: false }), meter],
  [lamp, bead, tank],
  [lamp, frozen({ ...bead, props: { ...bead.props, widthMm: 60 } }), tank, meter],
];

test("a trace of frozen elements owes nothing to the traces before it", () => {
  const afresh = EDITS.map((elements) => traceRays(structuredClone(elements)));
  EDITS.forEach((elements, i) => assert.deepEqual(traceRays(elements), afresh[i], `edit ${i}`));
});

test("a paused trace is not disturbed by another of the same elements", () => {
  const whole = traceRays(EDITS[0]);
  const paused = traceInSlices(EDITS[0], 1);
  assert.equal(paused.next().done, false);
  traceRays([lamp, bead]);
  assert.deepEqual(runToEnd(paused), whole);
});

test("a change inside an element is seen, even if its outside is frozen", () => {
  const pane = Object.freeze(medium("pane", { glass: indexOf(1.5) }));
  const elements = [lamp, pane, meter];
  assert.ok(reading(elements) < 0.93);
  pane.props.glass.A = 1;
  assertNear(reading(elements), 1);
});
