import assert from "node:assert/strict";
import { test } from "node:test";

import { examples } from "../../app/content/index.js";
import { runToEnd, spreadOf } from "../../modules/basics/index.js";
import { firstSweep, planSweep, sweep } from "../../modules/sweep/index.js";
import { build } from "../studio/support/bench.js";
import { assertNear, degrees } from "../support/optics.js";

const offerFor = (elements, selectedId) => runToEnd(firstSweep({ elements, selectedId }));

function curveOf(elements) {
  const plan = planSweep(elements, { ...offerFor(elements), steps: 4 });
  return runToEnd(sweep(elements, plan)).points.filter(([, reading]) => reading !== null);
}

function lawOf(presets, selectedId) {
  const offer = offerFor(build(presets), selectedId);
  return offer && `${offer.readingId} against ${offer.numberId}:${offer.elementId}`;
}

test("every example has a first sweep whose reading changes", () => {
  const lawless = examples.filter(({ scheme }) => !offerFor(scheme.elements));
  assert.deepEqual(
    lawless.map(({ id }) => id),
    [],
  );
});

test("a bench made of presets is offered the law that it is known for", () => {
  // prettier-ignore
  for (const [presets, law] of [
    [["Laser", "Polarizer", "Polarizer", "Detector"], "intensity:3 against axis:2"],
    [["Laser", "Double slit", "Screen"], "fringeSpacing:2 against slitSeparation:1"],
    [["Beam", "Biconvex", "Screen"], "spot:2 against x:2"],
    [["Beam", "Biconvex"], "systemFocalLength:0 against refractiveIndex:1"],
    [["Laser", "Equilateral", "Screen"], "deviation:0 against angle:1"],
    [["Ray box", "Semicircular block"], "refraction:0 against angle:1"],
  ]) assert.equal(lawOf(presets), law);
});

test("the selected element's law comes first, unless it has none", () => {
  const presets = ["Laser", "Polarizer", "Polarizer", "Detector"];
  assert.equal(lawOf(presets, "1"), "intensity:3 against axis:1");
  assert.equal(lawOf(presets, "3"), "intensity:3 against axis:2");
});

test("what the light misses is passed over, and a bench with no law is offered none", () => {
  const [laser, prism] = build(["Laser", "Equilateral"]);
  const aside = { ...prism, id: "aside", y: 500 };
  assert.equal(offerFor([laser, aside, prism]).elementId, prism.id);
  assert.equal(offerFor([laser, aside]), null);
  for (const presets of [[], ["Laser"], ["Laser", "Detector"], ["Laser", "Polarizer"]])
    assert.equal(lawOf(presets), null, presets.join());
});

test("a grating's first sweep follows d sin θ = λ", () => {
  const elements = build([["Laser", { wavelengthsNm: [500] }], "Grating"]);
  const points = curveOf(elements);
  assert.equal(points.length, 5);
  for (const [linesPerMm, angleDeg] of points)
    assertNear(angleDeg, degrees(Math.asin(500e-6 * linesPerMm)), 1e-6);
});

test("a dye is swept from clear to twice its absorption, and not only where it is already dark", () => {
  const points = curveOf(examples.find(({ id }) => id === "quinine").scheme.elements);
  assert.deepEqual([points[0][0], points.at(-1)[0]], [0, 0.1]);
  assert.ok(spreadOf(points.slice(1).map(([, reading]) => reading)) > 0.1);
});
