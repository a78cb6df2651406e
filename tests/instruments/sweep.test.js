import assert from "node:assert/strict";
import { test } from "node:test";

import { medium } from "../../app/content/examples/parts.js";
import { runToEnd } from "../../modules/basics/index.js";
import { isDrawable, sweepPlot } from "../../modules/drawing/index.js";
import { measure } from "../../modules/instruments/index.js";
import { withDefaults } from "../../modules/kinds/index.js";
import { PRESETS } from "../../modules/studio/index.js";
import {
  extremesOf,
  nearestPoint,
  planSweep,
  sweep,
  sweepNow,
  sweepToCsv,
} from "../../modules/sweep/index.js";
import { say } from "../../modules/text/index.js";
import { frameOf } from "../drawing/support/picture.js";
import { assertWithin, michelson, ray, WAVE_MM } from "../light/support/benches.js";
import { countedPower } from "../light/support/counting.js";
import { readScreens } from "../support/atOnce.js";
import {
  assertNear,
  degrees,
  detector,
  filter,
  laser,
  lens,
  linear,
  mirror,
  prism,
  radians,
  screen,
} from "../support/optics.js";
import { exampleElements, ideal } from "./support/bench.js";

function run(parts, choices, onProgress) {
  const elements = parts.map(withDefaults);
  const plan = planSweep(elements, choices);
  return { elements, plan, ...runToEnd(sweep(elements, plan, onProgress)) };
}

function assertCurve({ points }, formula, tolerance) {
  assert.equal(points.length, 201);
  for (const [value, reading] of points) assertNear(reading, formula(value), tolerance);
}

const over = (elementId, numberId, from, to, more) => ({
  elementId,
  numberId,
  from,
  to,
  ...more,
});
const analyzer = (fields) => filter("analyzer", { mode: "polarizer", ...fields });
const malus = (fields) => [laser(linear(0)), analyzer(fields), detector("=1+1", { x: 50 })];

/** Asserts that a sweep shows several fringes, each in eight steps or more. */
function assertTrueFringes({ points, isNarrowed }, orderAt) {
  const fringes = Math.abs(orderAt(points.at(-1)[0]) - orderAt(points[0][0]));
  assert.ok(isNarrowed && fringes > 2 && fringes < points.length / 8, `${fringes} fringes`);
}

test("an interferometer's mirror is swept finely enough to show its true fringes", () => {
  const example = exampleElements("michelson");
  const result = run(example, over("moving-mirror", "x"));
  assertCurve(result, (x) => Math.cos((2 * Math.PI * (x - 56)) / 532e-6) ** 2, 1e-3);
  assertTrueFringes(result, (x) => (2 * x) / 532e-6);

  const oneArm = example.filter(({ id }) => id !== "fixed-mirror");
  assert.equal(run(oneArm, over("moving-mirror", "x")).points.at(-1)[0], 76);
});

test("so it is in light whose fringes all lie within one step", () => {
  for (const [coherenceMm, shiftMm] of [
    [0.2, 0],
    [0.2, 0.03],
    [0.003, 0],
    [0.01, WAVE_MM / 8],
  ]) {
    const result = run(michelson(ray({ coherenceMm }), shiftMm), over("moving", "x"));
    const pathMm = (x) => 2 * (x - 50);
    const contrast = (x) => Math.exp((-Math.PI / 2) * (pathMm(x) / coherenceMm) ** 2);
    const fringe = (x) => Math.cos((2 * Math.PI * pathMm(x)) / WAVE_MM);
    assertCurve(result, (x) => (1 + contrast(x) * fringe(x)) / 2, 1e-3);
    assertTrueFringes(result, (x) => pathMm(x) / WAVE_MM);
  }
});

test("a wavelength that passes fringes faster than the steps is swept over less of its range", () => {
  for (const shiftMm of [0.05, 0.3, 1]) {
    const result = run(michelson(ray(), shiftMm), over(ray().id, "wavelengths.0"));
    const orderAt = (nm) => (2e6 * shiftMm) / nm;
    const contrast = Math.exp((-Math.PI / 2) * ((2 * shiftMm) / 20) ** 2);
    assertCurve(result, (nm) => (1 + contrast * Math.cos(2 * Math.PI * orderAt(nm))) / 2, 1e-3);
    assertTrueFringes(result, orderAt);
  }
});

test("so is a plate's thickness, by Airy's formula, and a mirror behind a splitter of glass", () => {
  const plate = (fields) => medium("plate", { thicknessMm: 1, glass: { A: 1.5, B: 0 }, ...fields });
  const light = ray({ coherenceMm: 1000 });
  const etalon = run([light, plate(), detector("meter", { x: 50 })], over("plate", "thickness"));
  const orderAt = (mm) => (2 * 1.5 * mm) / WAVE_MM;
  const finesse = (4 * 0.04) / 0.96 ** 2;
  assertCurve(etalon, (mm) => 1 / (1 + finesse * Math.sin(Math.PI * orderAt(mm)) ** 2), 5e-3);
  assertTrueFringes(etalon, orderAt);

  const bench = michelson(light, 0).map((part) =>
    part.id === "splitter" ? plate({ angleDeg: -45 }) : part,
  );
  assertTrueFringes(run(bench, over("moving", "x")), (x) => (2 * x) / WAVE_MM);
});

test("steps of whole fringes do not pass for a level line, and an edge is not taken for fringes", () => {
  const inStep = run(michelson(ray(), 0), over("moving", "x", 50, 50 + 200 * WAVE_MM));
  assertTrueFringes(inStep, (x) => (2 * x) / WAVE_MM);
  const edges = run([ray(), detector("meter", { lengthMm: 0.5 })], over("meter", "y"));
  assert.deepEqual([edges.isNarrowed, edges.points[0][0]], [false, -20]);
});

test("a detector behind a turning polarizer follows Malus's law", () => {
  const progress = [];
  const result = run(malus(), over("analyzer", "axis"), ({ part }) => progress.push(part));
  assertCurve(result, (axisDeg) => Math.cos(radians(axisDeg)) ** 2);
  assert.deepEqual([progress.length, progress.at(-1)], [196, 1]);
  assert.equal(nearestPoint(result.points, 89.8)[0], 90);
});

test("a prism deviates least, by 2 asin(n sin ½A) − A, on the symmetric path", () => {
  const { points } = run([laser(), prism("prism")], over("prism", "angle", -5, -40));
  const [angleDeg, deviationDeg] = extremesOf(points).lowest;
  assertNear(deviationDeg, 2 * degrees(Math.asin(0.75)) - 60, 1e-3);
  assertNear(angleDeg, -deviationDeg / 2, 0.1);
});

test("spot size, centroid and focal length follow their formulas", () => {
  const bench = [
    laser({ rayCount: 2, beamWidthMm: 20 }),
    ideal("lens", 100),
    screen("screen", { x: 100 }),
  ];
  const spot = run(bench, over("screen", "x", 50, 150, { readingId: "spot:screen" }));
  assertCurve(spot, (x) => Math.abs(x - 100) / 5 / Math.sqrt(12), 1e-6);
  assertCurve(run(bench, over("lens", "y", -5, 5, { readingId: "centroid:screen" })), (y) => y);

  const planoConvex = [laser(), lens("lens", { r1Mm: 50, r2Mm: null })];
  const focal = run(
    planoConvex,
    over("lens", "refractiveIndex", 1.3, 2, { readingId: `systemFocalLength:${laser().id}` }),
  );
  assertCurve(focal, (index) => 50 / (index - 1), 1e-4);
});

test("steps at which the element is not valid, or nothing is read, are gaps", () => {
  const bench = [laser(), mirror("mirror", { angleDeg: -45, curvatureMm: 50 })];
  const { points } = run(bench, over("mirror", "radius", -30, 30, { steps: 4 }));
  assert.deepEqual(
    points.map(([, reading]) => reading && Math.round(reading)),
    [90, null, null, null, 90],
  );
  const dark = over("screen", "y", 100, 200, { readingId: "centroid:screen" });
  assert.equal(extremesOf(run([laser(), screen("screen")], dark).points), null);
});

test("every number of every preset can be swept over its suggested range, and plotted", () => {
  for (const { element } of Object.values(PRESETS).flat()) {
    const bench = [laser({ id: "ray", x: -100 }), element, detector("meter", { x: 100 })].map(
      withDefaults,
    );
    for (const { id } of planSweep(bench, { elementId: element.id }).numbers) {
      const choices = { elementId: element.id, numberId: id, steps: 4 };
      // One ray tells whether a step is valid, where a glow would take seconds to measure.
      const { plan, points } = run(bench, { ...choices, readingId: "deviation:ray" });
      assert.ok(plan.from < plan.to && extremesOf(points), say(plan.label));
      const units = { valueUnit: { size: 1 }, readingUnit: { size: 0.01, suffix: "%" } };
      const { shapes } = sweepPlot({ points, title: say(plan.label), ...units }, frameOf());
      assert.doesNotMatch(shapes.flatMap(Object.values).join(" "), /NaN|Infinity/, say(plan.label));
    }
  }
});

test("a curve holds while only the swept number changes", () => {
  const result = run(malus(), over("analyzer", "axis"));
  function nowOf(parts) {
    const elements = parts.map(withDefaults);
    return sweepNow(result, elements, readScreens(elements));
  }
  assertNear(nowOf(malus({ axisDeg: 60 })).reading, 0.25);
  assert.equal(nowOf(malus({ transmittance: 0.5 })), null);
  assert.equal(nowOf(malus().slice(0, 2)), null);
});

test("CSV has a header with units and plain numbers, and none of a scheme's own text", () => {
  const { plan, points } = run(malus(), over("analyzer", "axis", 0, -90, { steps: 2 }));
  assert.equal(
    sweepToCsv(plan, points),
    "Filter axis (deg),Detector intensity (fraction)\r\n-90,0\r\n-45,0.5\r\n0,1\r\n",
  );
  assert.match(
    sweepToCsv(plan, points, { angleUnit: "rad" }),
    /^Filter axis \(rad\),.*\r\n-1\.57079632679,0\r\n/,
  );
});

test("the lowest point of a Malus sweep is at 90°, as is that of any curve with a flat bottom", () => {
  assert.equal(extremesOf(run(malus(), { elementId: "analyzer" }).points).lowest[0], 90);
  assert.equal(extremesOf([3, 0, 0, 0, 2].map((reading, i) => [88 + i, reading])).lowest[0], 90);
});

test("a range too narrow to step through is none, and still cannot break a plot", () => {
  // prettier-ignore
  for (const [from, to] of [[0, 1e-200], [1, 1.0000000000001], [5, 5]]) {
    const { plan, points } = run(malus(), over("analyzer", "x", from, to, { steps: 4 }));
    assert.equal(plan.hasRange, false);
    const units = { valueUnit: { size: 1 }, readingUnit: { size: 1 } };
    assert.ok(sweepPlot({ points, title: "", ...units }, frameOf()).shapes.every(isDrawable));
  }
  assert.ok(run(malus(), over("analyzer", "x", 40, 40.0001, { steps: 2 })).plan.hasRange);
});

test("an element's own name stays one inert cell of the CSV, in any script", () => {
  const bench = malus().map((element) => ({ ...element, name: '=É,"x"' }));
  const { plan, points } = run(bench, over("analyzer", "axis", 0, 90, { steps: 2 }));
  assert.ok(
    sweepToCsv(plan, points).startsWith(`\ufeff"'=É,""x"" axis (deg)","'=É,""x"" intensity`),
  );
});

const sweptAndMeasured = (id, steps) => {
  const { elements, plan, points, isCut } = run(exampleElements(id), { steps });
  const measuredAt = (value) => {
    const [varied] = plan.number.set(plan.element, value).elements;
    const { hits } = measure(elements.map((each) => (each === plan.element ? varied : each)));
    return hits.find(({ elementId }) => elementId === plan.reading.quantity[1]).intensity;
  };
  assert.equal(isCut, false);
  return points.map(([value, reading]) => [reading, measuredAt(value)]);
};

test("each step of a slow sweep is what Measure reads there, to 0.3%", () => {
  for (const id of ["telephoto", "colour-fringes", "sugar", "pile-of-plates", "graded-fibre"])
    for (const [swept, measured] of sweptAndMeasured(id, 4)) assertWithin(swept, measured, 0.003);
});

test("and to 2% in a glow", () => {
  for (const id of ["quinine", "fluorescence-microscope"])
    for (const [swept, measured] of sweptAndMeasured(id, 2)) assertWithin(swept, measured, 0.02);
});

test("a light guide that is turned through its detector is right to 2% of the curve's height", () => {
  const guide = run(exampleElements("glowing-edges"), over("sheet", "angle", -16, 0, { steps: 2 }));
  const { elements, plan, points } = guide;
  for (const [angleDeg, reading] of points) {
    const turned = elements.map((each) => (each === plan.element ? { ...each, angleDeg } : each));
    const counted = countedPower(turned, plan.reading.quantity[1], 20_000);
    assertNear(reading, counted, 0.02 * points[2][1] + 2 * Math.sqrt(counted / 20_000));
  }
});

test("the random error of a level glow does not pass for fringes", () => {
  const elements = exampleElements("quinine");
  const { id } = elements.find(({ kind }) => kind === "medium");
  assert.equal(run(elements, over(id, "y", -1, 1, { steps: 20 })).isNarrowed, false);
});
