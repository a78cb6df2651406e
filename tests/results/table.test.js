import assert from "node:assert/strict";
import { test } from "node:test";

import { runToEnd } from "../../modules/basics/index.js";
import { sweepPlot } from "../../modules/drawing/index.js";
import { numbersReadOn } from "../../modules/quantities/index.js";
import * as Results from "../../modules/results/index.js";
import {
  createScheme,
  decodeFragment,
  encodeFragment,
  LIMITS,
  parseScheme,
  serializeScheme,
} from "../../modules/scheme/index.js";
import { firstSweep, planSweep, sweep, sweepNow } from "../../modules/sweep/index.js";
import { say } from "../../modules/text/index.js";
import { frameOf } from "../drawing/support/picture.js";
import { edited, lensBench, measured } from "../instruments/support/practicals.js";
import { ALL, build } from "../studio/support/bench.js";
import { assertNear, degrees, radians } from "../support/optics.js";

const { recordRow } = Results;
const bench = (...presets) => createScheme({ elements: build(presets) });
const malus = () => bench("Laser", "Polarizer", "Polarizer", "Detector");
const headings = (scheme) => Results.headingsOf(scheme.results.columns, scheme);
const labels = (scheme) => headings(scheme).map(({ label }) => say(label));
const plot = (scheme) => Results.plotOf(scheme.results, headings(scheme));
const reopened = (scheme) => parseScheme(serializeScheme(scheme)).scheme;

const recorded = (start, id, name, values, signConvention) =>
  values.reduce(
    (scheme, value) => recordRow(edited(scheme, id, { [name]: value }), signConvention),
    start,
  );

test("Snell's law: sin i against sin r gives the index of N-BK7, into the glass or out of it", () => {
  const entering = recorded(bench("Ray box", "Block"), "1", "angleDeg", [0, 15, 30, 45]);
  assert.deepEqual(labels(entering), ["i", "r"]);
  assert.match(say(plot(entering).conclusion), /n₂\/n₁ = 1\.517$/);

  const leaving = recorded(
    bench("Ray box", "Semicircular block"),
    "1",
    "angleDeg",
    [0, 20, 40, 50],
  );
  assert.deepEqual(leaving.results.rows.at(-1), [50, null]);
  assert.match(say(plot(leaving).conclusion), /n₁\/n₂ = 1\.517$/);

  const plain = { x: { column: 1, form: "plain" }, y: { column: 0, form: "plain" } };
  const curved = plot({ ...entering, results: { ...entering.results, plot: plain } });
  assert.deepEqual([Results.graphOf(curved).line.isStraight, curved.conclusion], [false, null]);
});

test("the lens equation: 1/v against 1/u gives f, with its sign in either convention", () => {
  // prettier-ignore
  const cases = [
    ["Converging lens", "realIsPositive", "60 mm"], ["Converging lens", "cartesian", "60 mm"],
    ["Diverging lens", "realIsPositive", "−60 mm"], ["Concave mirror", "cartesian", "−60 mm"],
  ];
  for (const [optic, convention, focalLength] of cases) {
    const start = bench("Object", optic);
    const places = [40, 60, 100, 250].map((u) => start.elements[1].x - u);
    const scheme = recorded(start, "0", "x", places, convention);
    assert.deepEqual(labels(scheme), ["u", "v", "m"]);
    assert.ok(say(plot(scheme).conclusion).endsWith(`is ${focalLength}.`), optic);
  }
  const mixed = recorded(recordRow(lensBench(), "cartesian"), "object", "x", [-120]);
  assert.deepEqual(mixed.results.rows[1], [-120, 120, -1]);
});

test("Malus's law: the axis gets a column when it is turned, and its first value too", () => {
  const scheme = recorded(recordRow(malus()), "2", "axisDeg", [30, 60, 90]);
  assert.deepEqual(labels(scheme), ["θ", "I"]);
  assert.deepEqual(scheme.results.rows.flat(), [0, 0.5, 30, 0.375, 60, 0.125, 90, 0]);
  assert.match(say(plot(scheme).conclusion), /I₀ = 50%$/);
});

test("a mirror gives r = i, and Young's slits w = λD/s", () => {
  const mirror = recorded(bench("Ray box", "Plane mirror"), "1", "angleDeg", [10, 25, 60]);
  assert.deepEqual(Results.graphOf(plot(mirror)).figures, { gradient: "1", intercept: "0°" });

  const slits = bench("Laser", ["Double slit", { widthMm: 0.02 }], "Screen");
  const far = edited(slits, "2", { x: slits.elements[1].x + 1000 });
  const scheme = recorded(far, "1", "pitchMm", [0.2, 0.4]);
  assert.deepEqual(labels(scheme), ["s", "w"]);
  const [nm] = slits.elements[0].props.wavelengthsNm;
  for (const [s, w] of scheme.results.rows) assertNear(w * s, nm / 1000, 1e-3);
});

test("what merely follows from a change gets no column, and nothing is filled in that was not so", () => {
  const scheme = recorded(recordRow(lensBench()), "lens", "idealFocalMm", [30, 45]);
  assert.deepEqual(labels(scheme), ["f", "u", "v", "m"]);
  const withPower = Results.withColumn(scheme.results, ["parameter", "lens", "lensPower"], scheme);
  assert.deepEqual(
    withPower.rows.map((row) => row[1]),
    [null, null, null],
  );

  const whole = malus();
  const first = recordRow({ ...whole, elements: whole.elements.filter(({ id }) => id !== "2") });
  const late = recorded({ ...whole, results: first.results }, "2", "axisDeg", [30, 60]);
  assert.deepEqual(
    late.results.rows.map(([axis]) => axis),
    [null, 30, 60],
  );
});

test("a ruler that is added joins the table; a column that is removed stays away", () => {
  const ruled = recorded(measured(recordRow(lensBench()), [0, 0], [180, 0]), "object", "x", [-120]);
  assert.deepEqual(
    ruled.results.rows.map((row) => row[3]),
    [null, 120],
  );
  const fewer = { ...ruled, results: Results.withoutColumn(ruled.results, 2) };
  assert.deepEqual(labels(recorded(fewer, "object", "x", [-150])), ["u", "v", "d"]);
});

test("a table goes on after a file or a link, and keeps a column whose element has gone", () => {
  const scheme = recordRow(measured(lensBench(), [0, 0], [180, 0]));
  assert.deepEqual(reopened(scheme).results, scheme.results);
  const linked = decodeFragment(encodeFragment(scheme)).scheme;
  const next = recorded(linked, linked.elements[1].id, "idealFocalMm", [45]);
  assert.deepEqual(next.results.rows.flat(), [60, 90, 180, -2, 180, 45, 90, 90, -1, 90]);

  const bare = { ...scheme, elements: [], annotations: [] };
  assert.deepEqual(labels(decodeFragment(encodeFragment(bare)).scheme), ["u", "v", "m", "d"]);
});

test("a repeated, empty or 101st row is refused, and so is a damaged table", () => {
  const scheme = recordRow(lensBench());
  const withResults = (changes) => ({ ...scheme, results: { ...scheme.results, ...changes } });
  const rows = (count) => withResults({ rows: Array(count).fill([1, 2, 3]) });
  for (const same of [scheme, createScheme({}), rows(LIMITS.resultRows)])
    assert.equal(recordRow(same), same);
  assert.throws(() => reopened(rows(101)), /results\.rows: It is too long\. The limit is 100/);
  assert.throws(
    () => reopened(withResults({ rows: [[1]] })),
    /results\.rows: This part is damaged/,
  );

  const strange = [["constructor", "lens"], ["sin", "lens"], ["parameter", "lens", "no"]]; // prettier-ignore
  const columns = strange.map((quantity) => ({ quantity, title: "?", unit: "ell" }));
  assert.match(Results.resultsToCsv(reopened(withResults({ columns }))), /^\? \(ell\),/);
  columns[0].unit = "constructor";
  assert.throws(() => reopened(withResults({ columns })), /columns\.0\.unit: This part is damaged/);
});

test("the CSV names each quantity and unit, and users' names stay text", () => {
  const ruled = measured(lensBench(), [0, 0], [180, 0]);
  const scheme = recordRow({
    ...ruled,
    annotations: [{ ...ruled.annotations[0], text: '=1,"x"' }],
  });
  assert.equal(
    Results.resultsToCsv(scheme, { lengthUnit: "cm" }),
    'Object distance u (cm),Image distance v (cm),Magnification m,"Ruler =1,""x"" (cm)"\r\n9,18,-2,18\r\n',
  );
  assert.match(Results.resultsToCsv({ ...scheme, annotations: [] }), /,"'=1,""x"" \(mm\)"\r\n/);
});

test("every column that is offered for any preset can be named, saved and opened again", () => {
  for (const { name } of ALL) {
    const scheme = bench("Laser", name);
    const table = Results.readyTable(scheme);
    for (const quantity of numbersReadOn(scheme.elements[name === "Block" ? 0 : 1])) {
      const results = Results.withColumn(table, quantity, scheme);
      assert.deepEqual(reopened({ ...scheme, results }).results, results);
    }
  }
});

test("a sweep starts from the number that the table would vary, and the reading that follows", () => {
  const planOn = ({ elements }, [selectedId]) =>
    planSweep(elements, { ...runToEnd(firstSweep({ elements, selectedId })), steps: 4 });
  const lens = lensBench();
  for (const selection of [[], ["lens"]]) {
    const plan = planOn(lens, selection);
    const { points } = runToEnd(sweep(lens.elements, plan));
    for (const [u, v] of points) assertNear(1 / u + 1 / v, 1 / 60, 1e-9);

    const [u, v] = points[1];
    const [moved] = plan.number.set(plan.element, u).elements;
    const present = lens.elements.map((it) => (it.id === moved.id ? moved : it));
    const now = sweepNow({ elements: lens.elements, plan, points }, present);
    assertNear(now.value, u, 1e-9);
    assertNear(now.reading, v, 1e-9);
  }
  const onScreen = bench("Object", "Converging lens", "Screen");
  assert.deepEqual(planOn(onScreen, ["2"]).reading.quantity, ["spot", "2"]);
  const { number, reading } = planOn(bench("Laser", "Polarizer", "Detector"), ["2"]);
  assert.deepEqual([number.id, reading.quantity[0]], ["axis", "intensity"]);
});

test("a sweep reads image distance, magnification, an attached ruler and the angle of refraction", () => {
  const run = ({ elements, annotations }, choices) =>
    runToEnd(sweep(elements, planSweep(elements, { annotations, steps: 4, ...choices }))).points;
  const lens = measured(lensBench(), [0, 0], [180, 0]);
  const moving = { elementId: "object", numberId: "x", from: -200, to: -80 };
  const v = (x) => (60 * x) / (x + 60);
  const formulas = {
    "imageDistance:lens": v,
    "ruler:measure 1": v,
    "magnification:lens": (x) => v(x) / x,
  };
  for (const [readingId, formula] of Object.entries(formulas)) {
    for (const [x, reading] of run(lens, { ...moving, readingId }))
      assertNear(reading, formula(x), 1e-6);
  }
  const turning = { elementId: "1", numberId: "angle", from: 0, to: 40, readingId: "refraction:0" };
  for (const [i, r] of run(bench("Ray box", "Semicircular block"), turning)) {
    assertNear(r, degrees(Math.asin(1.5168 * Math.sin(radians(i)))), 0.01);
  }

  const points = run(lens, { ...moving, to: -10, steps: 200 });
  const { shapes } = sweepPlot(
    { points, title: "", valueUnit: { size: 1 }, readingUnit: { size: 1 } },
    frameOf(),
  );
  assert.ok(
    shapes.every(({ text }) => !(Number(text) > 1000)),
    "the pole at u = f is cut off",
  );
});
