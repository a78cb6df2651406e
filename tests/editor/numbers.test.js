import assert from "node:assert/strict";
import { test } from "node:test";

import * as fc from "fast-check";

import { readNumber } from "../../app/utils/fields/readNumber.js";
import { fineStep, nudged, ticked, tickStep } from "../../app/utils/fields/ruler.js";
import { ELEMENT_FIELDS, KINDS, withDefaults } from "../../modules/kinds/index.js";
import { parametersOf } from "../../modules/studio/index.js";
import {
  formatAmount,
  formatFixed,
  formatInUnit,
  formatLength,
  formatNumber,
  withoutTrailingZeros,
} from "../../modules/text/index.js";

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
    "1/",
    "1/0",
    "1/2/3",
    "1 1/2",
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
  assert.equal(
    readNumber("7", spreadDeg, { angleUnit: "rad" }).problem,
    "Spread must be at most 6.28318 rad.",
  );
});

test("flat and percentages are understood where they make sense", () => {
  for (const text of ["∞", "inf", "Flat"])
    assert.deepEqual(readNumber(text, r1Mm), { value: null });
  assert.deepEqual(readNumber("35 %", KINDS.filter.fields.transmittance), { value: 0.35 });
});

test("angles follow the setting unless they name their unit", () => {
  const degrees = (text, angleUnit) => readNumber(text, angleDeg, { angleUnit }).value;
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
  assert.equal(formatFixed(-0.001, 1), "0.0");
});

test("a ruler lands on its ticks, while a nudge keeps the typed digits", () => {
  assert.equal(ticked(x, 10.234, 1, tickStep(x, 10.234)), 10.5);
  assert.equal(ticked(x, 10.234, -1, 0.5), 10);
  assert.equal(nudged(x, 10.234, fineStep(x, 10.234)), 10.334);
  assert.equal(ticked(rayCount, 60, 10, 1), 64);
  assert.equal(tickStep(KINDS.slit.fields.pitchMm, 1 / 600), 0.0001);
  const turned = ticked(angleDeg, 0, 3, tickStep(angleDeg, 0, { angleUnit: "rad" }));
  assert.equal(formatAmount(turned, "deg", { angleUnit: "rad" }), "0.03 rad");
});

const CM = { lengthUnit: "cm" };
const { pitchMm } = KINDS.slit.fields;

test("numbers are read as books give them", () => {
  const lens = withDefaults({ id: "a", kind: "lens" });
  const focalLength = parametersOf(lens).find(({ id }) => id === "focalLength").field;
  const cases = [
    ["1/200", pitchMm, 0.005],
    ["1 / 5000 cm", pitchMm, 0.002],
    ["300 lines/mm", pitchMm, 1 / 300],
    ["5000 lines per cm", pitchMm, 0.002],
    ["4/3", glass.parts.A, 4 / 3],
    ["-1/4 m", x, -250],
    ["−2,5 D", focalLength, -400],
    ["5.89 × 10^-7 m", KINDS.source.fields.wavelengthsNm.item, 589],
  ];
  for (const [text, field, value] of cases)
    assert.deepEqual(readNumber(text, field), { value }, text);
  assert.match(readNumber("2 D", thicknessMm).problem, /is in mm/);
  assert.match(readNumber("0 D", focalLength).problem, /infinite/);
  assert.match(readNumber("1/1,000", pitchMm).problem, /could be 1000/);
});

test("centimetres are shown, typed and named in refusals, but a slit keeps its millimetres", () => {
  assert.deepEqual(readNumber("1.1", x, CM), { value: 11 });
  assert.deepEqual(readNumber("12 mm", x, CM), { value: 12 });
  assert.equal(formatAmount(123.4, "mm", CM), "12.34 cm");
  assert.equal(formatLength(150, CM), "15.00 cm");
  assert.equal(formatAmount(0.08, "/mm", CM), "0.8 /cm");
  assert.match(readNumber("0.05", r1Mm, CM).problem, /at least 0\.1 cm/);
  assert.equal(tickStep(x, 10, CM), tickStep(x, 10));
  assert.deepEqual(readNumber("0.25", pitchMm, CM), { value: 0.25 });
  assert.equal(formatAmount(0.25, pitchMm.unit, CM), "0.25 mm");
});

test("a locale's decimal mark is shown, and only the other mark can be ambiguous", () => {
  const french = { locale: "fr" };
  assert.equal(formatLength(-1234.5, french), "−1234,50 mm");
  assert.equal(formatInUnit(0.5, "share", french), "50,0\u00a0%");
  assert.equal(withoutTrailingZeros(formatLength(150, french)), "150 mm");
  assert.equal(formatAmount(1.5, "mm", { locale: "zh-Hans" }), "1.5 mm");
  assert.deepEqual(readNumber("1,125", x, french), { value: 1.125 });
  assert.match(readNumber("1.125", x, french).problem, /could be 1125 or 1,125/);
});

test("whatever a field shows is read back as the same length, to the nanometre", () => {
  const units = fc.record({
    lengthUnit: fc.constantFrom("mm", "cm"),
    locale: fc.constantFrom("en", "es", "fr", "pt-BR", "zh-Hans"),
  });
  const roundTrip = fc.property(fc.integer({ min: -1e10, max: 1e10 }), units, (nm, chosen) => {
    const value = nm / 1e6;
    assert.deepEqual(readNumber(formatAmount(value, "mm", chosen), x, chosen), { value });
  });
  fc.assert(roundTrip, { seed: 1 });
});
