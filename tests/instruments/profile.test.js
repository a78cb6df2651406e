import assert from "node:assert/strict";
import { test } from "node:test";

import { sumOf } from "../../modules/basics/index.js";
import { describePolarization, lightBudget, profileOf } from "../../modules/instruments/index.js";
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
import { assertAt, lit } from "./support/bench.js";

const beam = (fields) => laser({ rayCount: 11, beamWidthMm: 20, ...fields });

/** The profile on the last of the elements. */
function profileOn(elements, options) {
  const rays = lit(elements);
  return profileOf(rays, rays.elements.at(-1), options);
}

test("an even beam has an even profile, with its centroid and RMS size", () => {
  const { share, centroidMm, spotMm, bins } = profileOn([beam({ y: 4 }), screen("screen")]);
  assertAt([share, centroidMm, spotMm], [1, 4, 2 * Math.sqrt((11 ** 2 - 1) / 12)]);
  const levels = bins.map((shares) => sumOf(shares)).filter((level) => level > 1e-9);
  for (const level of levels) assertNear(level, 1 / levels.length);
  assert.equal(levels.length, (bins.length * 22) / 60);
});

test("a shadow stays dark, and so does a screen out of the light", () => {
  const { bins } = profileOn([
    beam(),
    slit("wall", { x: -20, count: 0, lengthMm: 7 }),
    screen("screen"),
  ]);
  assert.equal(sumOf(bins[bins.length / 2]), 0);
  assert.equal(profileOn([laser(), screen("screen", { y: 100 })]), null);
});

test("a double slit's fringes are λL/d apart, and a grating's orders stay separate", () => {
  const red = laser({ wavelengthsNm: [633] });
  const wall = screen("screen", { x: 200, lengthMm: 12 });
  const { bins } = profileOn([red, slit("pair", { count: 2, widthMm: 0.01, pitchMm: 0.05 }), wall]);
  const levelAt = (mm) => sumOf(bins[Math.floor(((mm + 6) / 12) * bins.length)]);
  const spacing = (633e-6 * 200) / 0.05;
  assert.ok(levelAt(spacing) > 0.7 * levelAt(0));
  assert.ok(levelAt(spacing / 2) < 0.1 * levelAt(0));

  const orders = profileOn([
    red,
    slit("grating", { count: 50, widthMm: 0.01, pitchMm: 0.05 }),
    wall,
  ]);
  assert.equal(orders.bins.filter((shares) => sumOf(shares) > 0).length, 5);
});

test("a close-up frames the fringes, however long the screen", () => {
  const pair = slit("pair", { count: 2, widthMm: 0.05, pitchMm: 0.2 });
  const wall = screen("screen", { x: 200, lengthMm: 500 });
  const { rangeMm } = profileOn([laser(), pair, wall], { closeUp: true });
  const firstDarkMm = (550e-6 * 200) / 0.05;
  assert.ok(rangeMm[1] > firstDarkMm && rangeMm[1] < 4 * firstDarkMm);
});

test("the spectrum lists what lands, and crossed beams add up to partly polarized light", () => {
  const { spectrum, stokes } = profileOn([
    laser({ id: "a", wavelengthsNm: [650, 450], ...linear(0) }),
    laser({ id: "b", y: 2, wavelengthsNm: [650, 900], ...linear(90) }),
    filter("visible", { x: -10, passBandNm: [400, 700] }),
    detector("detector"),
  ]);
  assert.deepEqual(spectrum, [
    { wavelengthNm: 450, share: 0.5 },
    { wavelengthNm: 650, share: 1 },
  ]);
  assertNear(describePolarization(stokes).degree, 1 / 3);
});

test("stray reflections do not swell the spot of an uncoated lens", () => {
  const spotWith = (coated) =>
    profileOn([beam(), lens("lens", { coated }), screen("screen", { x: 101 })]).spotMm;
  assertNear(spotWith(false), spotWith(true), 1e-4);
});

test("all the light is detected, absorbed, escaped or untraced", () => {
  const parts = lightBudget(
    lit([
      laser(),
      filter("grey", { x: -20, transmittance: 0.6 }),
      mirror("splitter", { angleDeg: 45, reflectance: 0.25 }),
      detector("detector", { x: 50 }),
      laser({ id: "trapped", x: 500 }),
      mirror("left", { x: 490 }),
      mirror("right", { x: 510 }),
    ]),
  );
  assertAt(Object.values(parts), [0.45 / 2, 0.4 / 2, 0.15 / 2, 1 / 2]);
  assert.equal(lightBudget(lit([])), null);
});
