// Work that a reading leaves out must not change it.
import assert from "node:assert/strict";
import { test } from "node:test";

import { runToEnd, sumOf } from "../../modules/basics/index.js";
import { withDefaults } from "../../modules/kinds/index.js";
import { readPower } from "../../modules/light/index.js";
import { exampleElements } from "../instruments/support/bench.js";
import { detector, lens, medium, mirror, slit } from "../support/optics.js";
import {
  assertReading,
  assertWithin,
  beam,
  hitOf,
  lamp,
  meter,
  michelson,
  patternOf,
  ray,
  read,
} from "./support/benches.js";
import { countedPower } from "./support/counting.js";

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
    const { intensity: power } = runToEnd(readPower(elements, others[0].id));
    assert.ok(power > 0.01);
    assertWithin(power, read(elements), 0.003);
  }
});

test("so it is among fringes, whether a screen holds a part of one or very many", () => {
  for (const [tiltDeg, lengthMm] of [
    [0.001, 20],
    [0.05, 0.1],
    [3, 20],
  ]) {
    const bench = michelson(beam(10), 0, { tiltDeg }).map((part) =>
      part.id === "output" ? detector("output", { y: -20, angleDeg: -90, lengthMm }) : part,
    );
    assertWithin(runToEnd(readPower(bench, "output")).intensity, read(bench), 0.002);
  }
});

const RAYS = 40_000;
const dye = { absorptionPerMm: 0.15, absorbBandNm: [400, 570], fluorescent: true, emissionNm: 605 };

test("the glow on one screen is what a count of random rays finds there", () => {
  const cell = (fields) => medium("cell", { thicknessMm: 40, widthMm: 20, ...fields });
  const benches = [
    // The detector cuts a corner of the cell, and so catches light that has long been trapped.
    [ray({ x: 0, y: 48, angleDeg: -90 }), cell({ ...dye, angleDeg: -25 }), meter(18, 20)],
    [beam(8), cell({ ...dye, shape: "disc" }), lens("lens", { x: 25 }), meter(40, 40)],
    [beam(8), cell({ scatterPerMm: 0.1 }), meter(25, 60, 35)],
    [beam(8), mirror("card", { angleDeg: 20, roughness: 0.7 }), meter(-20, 40, -26)],
  ];
  for (const bench of benches) {
    const { id } = bench.at(-1);
    const { intensity: power, isCut } = runToEnd(readPower(bench, id));
    const counted = countedPower(bench, id, RAYS);
    assert.ok(counted > 0.04 && !isCut, `${counted}`);
    assertWithin(power, counted, 0.02, 3 * Math.sqrt(counted / RAYS));
  }
});

test("the end of a thin fluorescent sheet reads all that is trapped toward it", () => {
  const sheet = medium("sheet", { ...dye, thicknessMm: 130, widthMm: 1, glass: { A: 1.5, B: 0 } });
  const bench = [
    ray({ x: 0, y: 48, angleDeg: -90, coherenceMm: 0.2 }),
    sheet,
    meter(65),
    meter(-65),
  ];
  const [R, T] = [0.04, Math.exp(-0.15)];
  const absorbed = ((1 - R) * (1 - T)) / (1 - R * T);
  const glow = absorbed * withDefaults(sheet).props.quantumYield * (532 / 605);
  assertWithin(read(bench), glow * (0.5 - Math.asin(1 / 1.5) / Math.PI), 0.02);
});

test("a detector that is too small for bands to find still reads its part of a glow", () => {
  const drop = medium("drop", { ...dye, shape: "disc", widthMm: 1, glass: { A: 1, B: 0 } });
  const bench = [ray({ x: 0, y: 48, angleDeg: -90 }), drop, meter(200, 0.1)];
  const glow = (1 - Math.exp(-0.15)) * withDefaults(drop).props.quantumYield * (532 / 605);
  assertWithin(
    runToEnd(readPower(bench, bench[2].id)).intensity,
    (glow * 0.1) / (400 * Math.PI),
    0.02,
  );
});

test("a ray goes on from the point where the faces of overlapping lenses cross", () => {
  const [source, , first, ...others] = exampleElements("sonnar");
  const bench = [source, { ...first, x: 17.8 }, ...others];
  const { intensity, isCut } = hitOf(bench);
  assertWithin(intensity, countedPower(bench, bench.at(-1).id, 2000), 0.005);
  assert.ok(intensity > 0.5 && !isCut);
});
