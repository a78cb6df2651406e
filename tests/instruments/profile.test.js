import assert from "node:assert/strict";
import { test } from "node:test";

import { runToEnd, sumOf } from "../../modules/basics/index.js";
import { patternColours } from "../../modules/drawing/index.js";
import {
  describePolarization,
  lightBudget,
  measure,
  patternToCsv,
  profileInSlices,
  readPatternAt,
  zoomedRange,
} from "../../modules/instruments/index.js";
import { withDefaults } from "../../modules/kinds/index.js";
import { readScreens } from "../support/atOnce.js";
import {
  assertNear,
  detector,
  filter,
  laser,
  lens,
  linear,
  mirror,
  screen,
  slit,
} from "../support/optics.js";
import { assertAt, exampleElements, ideal, preset } from "./support/bench.js";

const beam = (fields) => laser({ rayCount: 3, beamWidthMm: 20, ...fields });

/** The profile on the last of the elements. */
function profileOn(parts, options) {
  const elements = parts.map(withDefaults);
  return runToEnd(profileInSlices({ elements, elementId: elements.at(-1).id, ...options }));
}

const young = ({ pitchMm = 0.5, widthMm = 0.04, x = 500, ...light } = {}) => [
  preset("laser", -40, light),
  slit("pair", { count: 2, widthMm, pitchMm }),
  screen("screen", { x }),
];

const contrastOf = (values) =>
  (Math.max(...values) - Math.min(...values)) / (Math.max(...values) + Math.min(...values));

test("an even beam has an even profile and no fringes, with its centroid and RMS size", () => {
  const { hit, pattern, fringes } = profileOn([beam({ y: 4 }), screen("screen")], {
    rangeMm: [-30, 30],
  });
  assertAt([hit.intensity, hit.centroidMm, hit.spotMm], [1, 4, 20 / Math.sqrt(12)]);
  const lit = pattern.powers.filter((power) => power > 1e-9);
  for (const power of lit) assertNear(power, 1 / lit.length);
  assert.deepEqual([lit.length, fringes], [pattern.powers.length / 3, null]);
});

test("a shadow stays dark, and so does a screen out of the light", () => {
  const { pattern } = profileOn([
    beam(),
    slit("wall", { x: -20, count: 0, lengthMm: 7 }),
    screen("screen"),
  ]);
  assert.equal(readPatternAt(pattern, 0).brightness, 0);
  assert.equal(profileOn([laser(), screen("screen", { y: 100 })]), null);
});

test("fringes are λD/s apart behind two slits or five, and λD/a behind one", () => {
  const spacingOf = (...elements) => profileOn(elements).fringes.spacingMm;
  const [green, , far] = young();
  assertNear(spacingOf(...young()), 0.532, 1e-4);
  assertNear(spacingOf(green, preset("double-slit", 0), preset("screen", 40)), 2.66, 0.005);
  assertNear(
    spacingOf(green, slit("five", { count: 5, widthMm: 0.02, pitchMm: 0.1 }), far),
    2.66,
    0.005,
  );
  assertNear(spacingOf(green, slit("one", { widthMm: 0.1 }), far), 2.66, 0.005);
  const { fringes } = profileOn(young({ wavelengthsNm: [450, 560, 650] }));
  assertAt([fringes.spacingMm, fringes.wavelengthNm], [0.56, 560], 1e-4);
});

test("a Michelson mirror tilted by α gives fringes λ/2α apart, unless the arms differ too much", () => {
  const fringesWith = (armMm) =>
    profileOn([
      beam({ beamWidthMm: 8 }),
      preset("beam-splitter", 0),
      mirror("ahead", { x: armMm, angleDeg: 0.02 }),
      mirror("aside", { y: 40, angleDeg: 90 }),
      screen("screen", { y: -40, angleDeg: 90 }),
    ]).fringes;
  assertNear(fringesWith(40).spacingMm, 550e-6 / ((2 * 0.02 * Math.PI) / 180), 1e-3);
  assert.equal(fringesWith(45), null);
});

test("an iris and a focus have no fringe spacing", () => {
  assert.equal(profileOn([beam(), preset("iris", 0), screen("screen", { x: 40 })]).fringes, null);
  const { fringes, pattern } = profileOn([beam(), ideal("lens", 60), screen("screen", { x: 60 })]);
  assert.equal(fringes, null);
  assertNear(pattern.toMm - pattern.fromMm, 0.02);
});

test("a close-up shows the fringes, and the cursor reads their path difference", () => {
  const { pattern } = profileOn(young());
  assert.ok(pattern.toMm - pattern.fromMm < 21 * 0.532);
  const [dark, bright] = [1.5, 2].map((order) => readPatternAt(pattern, order * 0.532));
  assertAt([dark.wavelengths, bright.wavelengths], [1.5, 2], 1e-3);
  assertNear(bright.pathDifferenceNm, 1064, 0.5);
  const envelope = (Math.sin(Math.PI * 0.16) / (Math.PI * 0.16)) ** 2;
  assertAt([dark.brightness, bright.brightness], [0, envelope], 0.015);
});

test("fringes too fine for the cells are an even glow, whatever their spacing", () => {
  const cellMm = 6 / 480;
  for (const fringesPerCell of [0.55, 0.9, 0.97, 1.06, 1.43, 2.1, 5.05, 7.1, 8.05]) {
    const pitchMm = (532e-6 * 20 * fringesPerCell) / cellMm;
    const [both, one] = [2, 1].map((count) => {
      const [green, pair, wall] = young({ pitchMm, widthMm: 0.0004, x: 20 });
      return profileOn([green, { ...pair, props: { ...pair.props, count } }, wall], {
        rangeMm: [-3, 3],
      }).pattern.powers;
    });
    const ratios = both.map((power, cell) => power / one[cell]).subarray(200, 280);
    assert.ok(contrastOf(ratios) < 0.02, `${contrastOf(ratios)} at ${fringesPerCell}`);
  }
});

test("the board's pattern has the same fringes, and evens them out when it is drawn small", () => {
  const [pattern] = readScreens(young({ widthMm: 0.002 }).map(withDefaults)).patterns;
  const [dark, bright] = [1.5, 2].map((order) => readPatternAt(pattern, order * 0.532).brightness);
  assert.ok(dark < 0.05 && bright > 0.95);
  for (const cells of [60, 105, 120, 180]) {
    const middle = patternColours(pattern, cells).slice(0.4 * cells, 0.6 * cells);
    assert.ok(contrastOf(middle.map(({ level }) => level)) < 0.01);
  }
});

test("red and green light show as yellow where they overlap", () => {
  const { pattern } = profileOn(
    [
      beam({ id: "red", y: -5, wavelengthsNm: [635] }),
      beam({ id: "green", y: 5, wavelengthsNm: [535] }),
      screen("screen"),
    ],
    { rangeMm: [-15, 15] },
  );
  const colours = patternColours(pattern);
  const isFull = (cell) => colours[cell].hue.map((channel) => channel > 200);
  // prettier-ignore
  assert.deepEqual([80, 240, 400].map(isFull), [[true, false, false], [true, true, false], [false, true, false]]);
});

test("each source of the Cooke triplet has its own spot, and its own close-up", () => {
  const elements = exampleElements("cooke-triplet");
  const { sources } = profileOn(elements).hit;
  assert.equal(sources.filter(({ spotMm }) => spotMm < 0.1).length, 3);
  const { sourceId, centroidMm } = sources.find((source) => source.centroidMm > 10);
  const { hit, pattern } = profileOn(elements, { sourceId });
  assertNear(hit.centroidMm, centroidMm);
  assert.ok(pattern.fromMm > centroidMm - 0.5 && pattern.toMm < centroidMm + 0.5);
});

test("zooming keeps to the screen", () => {
  const wall = withDefaults(screen("screen"));
  assert.deepEqual(zoomedRange(wall, [0, 8], 2), [2, 6]);
  assert.deepEqual(zoomedRange(wall, [20, 30], 0.5, 29), [10, 30]);
  assert.deepEqual(zoomedRange(wall, [-20, 30], 0.5), [-30, 30]);
});

test("the CSV gives the light per millimetre, in all and for each source", () => {
  const elements = [
    beam({ id: "a" }),
    beam({ id: "b", y: 25, wavelengthsNm: [650] }),
    screen("screen"),
  ].map(withDefaults);
  const { pattern } = profileOn(elements, { rangeMm: [-24, 24] });
  const [header, ...rows] = patternToCsv(pattern, elements).trim().split("\r\n");
  assert.equal(
    header,
    "Position (mm),Intensity (1/mm),Source 1 at 550 nm (1/mm),Source 2 at 650 nm (1/mm)",
  );
  assert.equal(rows[240], "0.05,0.05,0.05,0");
  assertNear(0.1 * sumOf(rows, (row) => Number(row.split(",")[1])), 1 + 9 / 20, 1e-6);
});

test("the spectrum lists what lands, and crossed beams add up to partly polarized light", () => {
  const { spectrum, stokes } = profileOn([
    laser({ id: "a", wavelengthsNm: [650, 450], ...linear(0) }),
    laser({ id: "b", y: 2, wavelengthsNm: [650, 900], ...linear(90) }),
    filter("visible", { x: -10, passBandNm: [400, 700] }),
    detector("detector"),
  ]).hit;
  assertAt(spectrum.flatMap(Object.values), [450, 0.5, 650, 1]);
  assert.equal(spectrum.length, 2);
  assertNear(describePolarization(stokes).degree, 1 / 3);
});

test("stray reflections do not swell the spot of an uncoated lens", () => {
  const spotWith = (coated) =>
    profileOn([beam(), lens("lens", { coated }), screen("screen", { x: 101 })]).hit.spotMm;
  assertNear(spotWith(false), spotWith(true), 1e-4);
});

test("all the light is detected, absorbed, escaped or untraced", () => {
  const budgetOf = (...parts) => lightBudget(measure(parts.map(withDefaults)));
  const parts = budgetOf(
    laser(),
    filter("grey", { x: -20, transmittance: 0.6 }),
    mirror("splitter", { angleDeg: 45, reflectance: 0.25 }),
    detector("detector", { x: 50 }),
    laser({ id: "trapped", x: 500 }),
    mirror("left", { x: 490 }),
    mirror("right", { x: 510 }),
  );
  assertAt(Object.values(parts), [0.45 / 2, 0.4 / 2, 0.15 / 2, 1 / 2]);
  assert.equal(budgetOf(), null);
});
