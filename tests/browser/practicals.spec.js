// The five practicals with Studio's instruments, as docs/teaching.md sets them up.

import { readFile } from "node:fs/promises";

import { degrees, radians } from "../support/optics.js";
import { tapBoard, turnSelection } from "./support/board.js";
import {
  addPreset,
  choose,
  openEmptyEditor,
  press,
  selectElement,
  setField,
  toggle,
} from "./support/editor.js";
import {
  instrument,
  openInstrument,
  openOverlays,
  readMetric,
  runSweep,
} from "./support/measure.js";
import { button, expect, test } from "./support/test.js";

const CROWN_INDEX = 1.5168;

const expectWithinHalfPercent = (measured, formula) =>
  expect(Math.abs(measured - formula)).toBeLessThanOrEqual(0.005 * Math.abs(formula) + 1e-12);

async function add(page, kind, preset, fields) {
  await addPreset(page, kind, preset);
  for (const [label, value] of Object.entries(fields)) {
    await (typeof value === "number" ? setField : choose)(page, label, value);
  }
}

async function imageAnArrow(page, { focalMm, objectMm }) {
  await add(page, "Lens", "Ideal lens", { X: 0, Y: 0, "Focal length": focalMm });
  await add(page, "Source", "Lamp", { X: -objectMm, Y: 10, Angle: 0 });
  await openOverlays(page);
  await press(toggle(page, "Image points"));
  await press(toggle(page, "Object and image arrows"));
  await press(button(page, "Fit all"));
}

/** Each tap misses by 2 mm, which is too much unless the ruler snaps. */
async function measure(page, from, to) {
  await openInstrument(page, "Rulers");
  await press(button(page, "Add Ruler"));
  await tapBoard(page, [from[0] - 2, from[1]]);
  await tapBoard(page, [to[0] + 2, to[1]]);
  return readMetric(page, "Length");
}

test.beforeEach(({ page }) => openEmptyEditor(page));

test("Practical 1: the lens equation", async ({ page }) => {
  await imageAnArrow(page, { focalMm: 60, objectMm: 90 });
  const u = await measure(page, [-90, 0], [0, 0]);
  const v = await measure(page, [0, 0], [180, 0]);
  expectWithinHalfPercent(v, 1 / (1 / 60 - 1 / 90));
  expectWithinHalfPercent(1 / u + 1 / v, 1 / 60);
});

test("Practical 2: a magnifier's virtual image", async ({ page }) => {
  await imageAnArrow(page, { focalMm: 60, objectMm: 40 });
  await expect(page.getByText("Virtual image, 3×").last()).toBeVisible();
  const v = -(await measure(page, [-120, 0], [0, 0]));
  expectWithinHalfPercent(v, 1 / (1 / 60 - 1 / 40));
  expectWithinHalfPercent((await measure(page, [-120, 0], [-120, 30])) / 10, 60 / (60 - 40));
});

test("Practical 3: minimum deviation by sweep", async ({ page }) => {
  await add(page, "Source", "Laser", { X: -60, Y: 0, Colour: "Yellow" });
  await add(page, "Prism", "Equilateral", { X: 0, Y: 0, Material: "N-BK7" });
  await runSweep(
    page,
    { Element: "Prism", Vary: "Angle", Reading: "Source angle of deviation" },
    { From: -40, To: -5 },
  );
  await press(button(page, "Lowest"));
  const deviationDeg = await readMetric(page, "Source angle of deviation");
  expectWithinHalfPercent(deviationDeg, 2 * degrees(Math.asin(CROWN_INDEX / 2)) - 60);
  expectWithinHalfPercent(await readMetric(page, "Prism angle"), -deviationDeg / 2);
});

test("Practical 4: Brewster's angle by probe", async ({ page }) => {
  await add(page, "Source", "Laser", { X: -60, Y: 0, Colour: "Yellow" });
  await add(page, "Medium", "Block", { X: 0, Y: 0, Angle: 50, Width: 80 });
  await press(toggle(page, "Snapping"));
  await openInstrument(page, "Probe");
  await press(button(page, "Fit all"));
  await tapBoard(page, [-10 / Math.cos(radians(50)), 0]);
  const firstRp = await readMetric(page, "Reflectance, p");

  // The reflected and refracted rays are square at Brewster's angle, so their gap says how far to turn.
  const shortfall = async () =>
    90 -
    (await readMetric(page, "Angle of incidence θ₁")) -
    (await readMetric(page, "Angle of refraction θ₂"));
  await turnSelection(page, 9);
  expect(await shortfall()).toBeLessThan(0);
  for (let attempt = 0; attempt < 2; attempt++) {
    const angleDeg = (await readMetric(page, "Angle of incidence θ₁")) + 0.7 * (await shortfall());
    await press(toggle(page, "Measure"));
    await selectElement(page, "Medium");
    await setField(page, "Angle", angleDeg.toFixed(1));
    await openInstrument(page, "Probe");
  }

  expect(await readMetric(page, "Reflectance, p")).toBeLessThan(firstRp / 1000);
  expectWithinHalfPercent(
    await readMetric(page, "Angle of incidence θ₁"),
    degrees(Math.atan(CROWN_INDEX)),
  );
  await press(button(page, "Take the other branch"));
  await expect(instrument(page)).toContainText("100.0% polarized");
});

test("Practical 5: Malus's curve, exported as CSV", async ({ page }) => {
  await add(page, "Source", "Laser", { X: -60, Y: 0 });
  await add(page, "Filter", "Polarizer", { X: -20, Y: 0 });
  await add(page, "Filter", "Polarizer", { X: 20, Y: 0 });
  await add(page, "Detector", "Detector", { X: 60, Y: 0 });
  await runSweep(
    page,
    { Element: "Filter 2", Vary: "Axis", Reading: "Detector intensity" },
    { From: 0, To: 180, Steps: 36 },
  );

  const downloading = page.waitForEvent("download");
  await press(button(page, "Export CSV"));
  const download = await downloading;
  expect(download.suggestedFilename()).toMatch(/sweep\.csv$/);
  const [header, ...rows] = (await readFile(await download.path(), "utf8")).trim().split("\r\n");
  expect(header).toBe("Filter 2 axis (deg),Detector intensity (fraction)");
  expect(rows).toHaveLength(37);
  rows.forEach((row, step) => {
    const [axisDeg, intensity] = row.split(",").map(Number);
    expect(axisDeg).toBe(5 * step);
    expectWithinHalfPercent(intensity, Math.cos(radians(axisDeg)) ** 2 / 2);
  });
});
