import assert from "node:assert/strict";
import { test } from "node:test";

import { examples } from "../../app/content/index.js";
import { distance, originOf } from "../../modules/basics/index.js";
import { fitView } from "../../modules/drawing/index.js";
import { trace, traceRays } from "../../modules/engine/index.js";
import { findProblem, KIND_NAMES, worldOutlineOf } from "../../modules/kinds/index.js";
import { isInView, placeElement, PRESETS } from "../../modules/studio/index.js";
import { ALL, build, HOME, phoneAt } from "./support/bench.js";

test("every preset of the ten kinds is valid, and lands in view and in the light", () => {
  assert.deepEqual(Object.keys(PRESETS), KIND_NAMES);
  for (const frame of [HOME, phoneAt({ zoom: 0.3, cx: 4321, cy: -77 })]) {
    for (const { name } of ALL) {
      const elements = build(["Beam", name], frame);
      assert.equal(findProblem(elements[1]), null, name);
      assert.ok(isInView(frame, originOf(elements[1])), name);
      const { source, element } = traceRays(elements, { budget: 2000 });
      assert.ok(source.includes(1) || element.includes(1), name);
    }
  }
});

test("elements follow the beam in order, round corners and past the edge of the view", () => {
  const names = [
    "Laser",
    "Polarizer",
    "Plane mirror",
    "Biconvex",
    "Plane mirror",
    "Iris",
    "Iris",
    "Detector",
  ];
  // The lens is 9 mm of N-BK7, which passes 99.84%.
  assert.ok(Math.abs(trace(build(names)).hits[0].intensity - 0.5 * 0.9984) < 0.00005);
});

test("a beam that ends on a screen takes new elements before the screen", () => {
  const [, screen, filter] = build(["Laser", "Screen", "Polarizer"]);
  assert.ok(filter.x < screen.x && filter.y === screen.y);
});

test("a second source lands beside the first one's beam, where its own can be seen", () => {
  const [beam, laser] = build(["Beam", "Laser"]);
  assert.ok(laser.x === beam.x && Math.abs(laser.y - beam.y) > beam.props.beamWidthMm / 2);
});

test("a prism takes a whole beam on one face, and a screen then catches what it bends", () => {
  for (const source of ["Beam", "White light"]) {
    assert.ok(trace(build([source, "Equilateral", "Screen"])).hits[0].intensity > 0.8, source);
  }
});

test("nothing lands on another element, with light or without", () => {
  for (const first of ["Laser", "Block"]) {
    const elements = build([first, "Wall", ...Array(8).fill("Biconvex"), "Lamp", "Laser"]);
    for (const a of elements) {
      const near = elements.filter((b) => distance(originOf(a), originOf(b)) < 10);
      assert.deepEqual(near, [a]);
    }
  }
});

test("in a camera lens every preset finds room on the axis, behind the last lens", () => {
  const { scheme } = examples.find(({ id }) => id === "cooke-triplet");
  const frame = phoneAt(fitView(scheme, HOME));
  const [lens, sensor] = ["lens", "screen"].map((kind) =>
    scheme.elements.findLast((element) => element.kind === kind),
  );
  for (const { name, element } of ALL.filter((preset) => preset.element.kind !== "source")) {
    const placed = placeElement(element, scheme.elements, frame);
    const xs = worldOutlineOf(placed).flatMap((run) => run.map(([x]) => x));
    assert.ok(
      Math.min(...xs) > lens.x + lens.props.thicknessMm && Math.max(...xs) < sensor.x,
      name,
    );
    assert.deepEqual(
      [Math.sign(placed.y), findProblem(placed)],
      [Math.sign(element.y), null],
      name,
    );
  }
});
