// Work that a reading leaves out must not change it.
import assert from "node:assert/strict";
import { test } from "node:test";

import { runToEnd, sumOf } from "../../modules/basics/index.js";
import { followLight } from "../../modules/light/index.js";
import { lens, medium, slit } from "../support/optics.js";
import {
  assertReading,
  assertWithin,
  beam,
  lamp,
  meter,
  patternOf,
  read,
} from "./support/benches.js";

test("a parallel beam that a wedge dims unevenly reads the mean of Beer's law", () => {
  // prettier-ignore
  const vertices = [[0, -20], [40, 20], [0, 20]];
  const wedge = medium("wedge", {
    shape: "polygon",
    vertices,
    glass: { A: 1, B: 0 },
    absorptionPerMm: 0.1,
  });
  assertReading([beam(20), wedge, meter(60, 30)], (Math.exp(-1) - Math.exp(-3)) / 2);
});

test("a screen that catches all of an iris's light reads its width, and still shows its ripples", () => {
  const elements = [beam(18), slit("iris", { widthMm: 10 }), meter(40, 30)];
  assertReading(elements, 10 / 18, 1e-5);
  assertWithin(sumOf(patternOf(elements).powers), 10 / 18, 3e-4);
  // Beside a straight edge, the first bright fringe is 1.37 times the free beam.
  const { powers } = patternOf(elements, { fromMm: 4.5, toMm: 5, cells: 100 });
  assertWithin(Math.max(...powers), (1.37 * 0.005) / 18, 0.01);
});

test("the power on one screen alone is what the whole measurement reads there", () => {
  const others = [meter(70, 3, 1), meter(90, 60)];
  for (const source of [beam(30), lamp(10, 30, { x: -40 })]) {
    const elements = [source, lens("lens", { thicknessMm: 14, r1Mm: 35, r2Mm: -35 }), ...others];
    const { hits } = runToEnd(followLight(elements, { powerOn: others[0].id }));
    assert.equal(hits.length, 1);
    assert.ok(hits[0].intensity > 0.01);
    assertWithin(hits[0].intensity, read(elements), 0.003);
  }
});
