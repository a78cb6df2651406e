import assert from "node:assert/strict";
import { test } from "node:test";

import { formatAmount, formatNumber } from "../../app/utils/fields/numbers.js";
import { readNumber } from "../../app/utils/fields/readNumber.js";
import { fineStep, nudged, ticked, tickStep } from "../../app/utils/fields/ruler.js";
import { ELEMENT_FIELDS, KINDS } from "../../modules/scheme/index.js";

const { x, angleDeg } = ELEMENT_FIELDS;
const { r1Mm, thicknessMm, glass } = KINDS.lens.fields;
const { rayCount, spreadDeg } = KINDS.source.fields;

test("a length reads the same however it is typed", () => {
  // prettier-ignore
  const cases = {
    "1,5": 1.5, "1.5": 1.5, "−20": -20, "– 20": -20, " 12 mm": 12, "+3": 3, ",5": 0.5, "5.": 5,
    "0,125": 0.125, "1.125": 1.125, "1,1250": 1.125, "1 000": 1000, "1,000.5": 1000.5,
    "1.000,5": 1000.5, "1’200": 1200, "1e-3": 0.001, "2,3 cm": 23, "1.1m": 1100, "50 µm": 0.05,
    "٣٫٥": 3.5, "-0": 0, "12.3456789012345": 12.3456789012345,
  };
  for (const [text, value] of Object.entries(cases)) {
    assert.deepEqual(readNumber(text, x), { value }, text);
  }
});

test("what could be misread is refused with the cause", () => {
  assert.match(readNumber("1,000", x).problem, /could be 1000 or 1\.000/);
  assert.match(readNumber("1,000", rayCount).problem, /could be 1000/);
  assert.match(readNumber("12 kg", x).problem, /is in mm, so “kg”/);
  assert.match(readNumber("12°", x).problem, /is in mm/);
  for (const text of [
    "",
    "abc",
    "1.2.3",
    "1 2",
    "1,2,3",
    "--4",
    "1/2",
    "10²",
    "∞",
    "1e999",
    "5-3",
  ]) {
    assert.ok(readNumber(text, x).problem, text);
  }
});

test("a comma is a decimal mark in a field that never reaches a thousand", () => {
  assert.deepEqual(readNumber("1,517", glass.parts.A), { value: 1.517 });
});

test("limits are refused with the reason", () => {
  assert.equal(readNumber("65", rayCount).problem, "Rays must be at most 64.");
  assert.match(readNumber("0", thicknessMm).problem, /at least/);
  assert.match(readNumber("0.5", r1Mm).problem, /at least 1 mm/);
  assert.equal(readNumber("7", spreadDeg, "rad").problem, "Spread must be at most 6.28318 rad.");
});

test("flat and percentages are understood where they make sense", () => {
  for (const text of ["∞", "inf", "Flat"])
    assert.deepEqual(readNumber(text, r1Mm), { value: null });
  assert.deepEqual(readNumber("35 %", KINDS.filter.fields.transmittance), { value: 0.35 });
});

test("angles follow the setting unless they name their unit", () => {
  const degrees = (text, unit) => readNumber(text, angleDeg, unit).value;
  assert.equal(degrees("90", "deg"), 90);
  assert.equal(degrees("90°", "rad"), 90);
  assert.equal(degrees("-3π/4", "rad"), -135);
  assert.ok(Math.abs(degrees("1", "rad") - 180 / Math.PI) < 1e-12);
  assert.equal(degrees("1 rad", "deg"), degrees("1", "rad"));
  assert.equal(formatAmount(degrees("0,7", "rad"), "deg", { angleUnit: "rad" }), "0.7 rad");
});

test("a typed value is shown whole, and a computed one briefly", () => {
  assert.equal(formatNumber(-12.3456789), "−12.3456789");
  assert.equal(formatNumber(0.1 + 0.2), "0.3");
  assert.equal(formatNumber(100 / 3), "33.3333");
  assert.equal(formatNumber(-0.001, 1), "0.0");
});

test("a ruler lands on its ticks, while a nudge keeps the typed digits", () => {
  assert.equal(ticked(x, 10.234, 1, tickStep(x, 10.234)), 10.5);
  assert.equal(ticked(x, 10.234, -1, 0.5), 10);
  assert.equal(nudged(x, 10.234, fineStep(x, 10.234)), 10.334);
  assert.equal(ticked(rayCount, 60, 10, 1), 64);
  assert.equal(tickStep(KINDS.slit.fields.pitchMm, 1 / 600), 0.0001);
  const turned = ticked(angleDeg, 0, 3, tickStep(angleDeg, 0, "rad"));
  assert.equal(formatAmount(turned, "deg", { angleUnit: "rad" }), "0.03 rad");
});
