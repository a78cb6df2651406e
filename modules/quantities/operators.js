import { cosDeg, RADIANS_PER_DEGREE, sinDeg, sumOf } from "../basics/index.js";

/** The unit of what is true or false. */
export const TRUTH = "truth";

// prettier-ignore
const UNITS = [
  "", "mm", "fineMm", "nm", "deg", "share", "D", "/mm", "lines/mm", "× 10⁸ m/s", "THz", "ns", "mrad",
];

const firstUnit = (units) => units.find(Boolean) ?? "";
const onlyUnit = (units) => (units.filter(Boolean).length === 1 ? firstUnit(units) : "");

function quotientUnit([top, bottom]) {
  if (!bottom) return top;
  return !top && bottom === "mm" ? "/mm" : "";
}

const ANY = 8;

const operator = (counts, unit, apply, more) => ({
  counts,
  unitOf: typeof unit === "string" ? () => unit : unit,
  apply,
  ...more,
});
const unary = (unit, apply) => operator([1, 1], unit, apply);
const inverse = (radiansOf) => unary("deg", (value) => radiansOf(value) / RADIANS_PER_DEGREE);
const logical = (counts, apply) =>
  operator(counts, TRUTH, apply, { takesTruths: true, takesNull: true });

/** Each gives null if any of its values is null, unless it `takesNull`. */
export const OPERATORS = {
  "+": operator([2, ANY], firstUnit, (...values) => sumOf(values)),
  "-": operator([1, 2], firstUnit, (a, b) => (b === undefined ? 0 - a : a - b)),
  "*": operator([2, ANY], onlyUnit, (...values) => values.reduce((a, b) => a * b)),
  "/": operator([2, 2], quotientUnit, (a, b) => a / b),
  min: operator([2, ANY], firstUnit, Math.min),
  max: operator([2, ANY], firstUnit, Math.max),
  abs: unary(firstUnit, Math.abs),
  floor: unary(firstUnit, Math.floor),
  square: unary("", (value) => value * value),
  sqrt: unary("", Math.sqrt),
  sin: unary("", sinDeg),
  cos: unary("", cosDeg),
  tan: unary("", (degrees) => sinDeg(degrees) / cosDeg(degrees)),
  asin: inverse(Math.asin),
  acos: inverse(Math.acos),
  atan: inverse(Math.atan),

  "<": operator([2, 2], TRUTH, (a, b) => a < b),
  ">": operator([2, 2], TRUTH, (a, b) => a > b),
  near: operator([3, 3], TRUTH, (a, b, within) => Math.abs(a - b) <= within),
  exists: operator([1, 1], TRUTH, (value) => value !== null, { takesNull: true }),
  and: logical([2, ANY], (...truths) => truths.every(Boolean)),
  or: logical([2, ANY], (...truths) => truths.some(Boolean)),
  not: logical([1, 1], (truth) => !truth),

  // Its formula is read on the elements as they were before a change.
  before: unary(firstUnit, (value) => value),

  // ["mm", 30] states a unit, and converts nothing.
  ...Object.fromEntries(UNITS.map((unit) => [unit || "plain", unary(unit, (value) => value)])),
};
