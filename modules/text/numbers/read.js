// Numbers as people type them.
import { withoutNoise } from "../../basics/index.js";
import { phrase } from "../phrases.js";
import { marksOf } from "./marks.js";
import { inSymbols } from "./typedWords.js";
import { RADIAN, shownUnit, typedSizesOf } from "./units.js";

// A length may be typed in its field's `inverseUnit`, which counts per so many millimetres.
const MM_PER_INVERSE_UNIT = { D: 1000, "lines/mm": 1 };

const DIGITS = String.raw`[.,]?\d(?:[\d.,' ]*[\d.,])?`;
const TERM = String.raw`(${DIGITS})(e[+-]?\d+)?`;
const AMOUNT = new RegExp(String.raw`^([+-]?) ?${TERM}(?: ?/ ?${TERM})? ?([^\d.,].*)?$`);
const INFINITE = /^[+-]?(∞|inf)$/;
const MULTIPLE_OF_PI = /^([+-]?)(\d*) ?(?:π|pi)(?: ?\/ ?([1-9]\d*))?(?: ?rad)?$/;
const PLAIN = /^\d*[.,]?\d*$/;
const GROUPED = /^([1-9]\d{0,2}([ ',.])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const THOUSANDS_OR_DECIMALS = /^([1-9]\d{0,2})([.,])(\d{3})$/;

const plainText = (text) =>
  text
    .trim()
    .toLowerCase()
    .replace(/\s+/g, " ")
    .replace(/[−–—－]/g, "-")
    .replace(/[µμ]/g, "u")
    .replace(/[º˚]/g, "°")
    .replace(/’/g, "'")
    .replace(/[٫．。]/g, ".")
    .replace(/，/g, ",")
    .replace(/％/g, "%")
    .replace(/[⁄÷／]| per /g, "/")
    // Arabic, Persian and full-width digits each start at a multiple of 16.
    .replace(/[٠-٩۰-۹０-９]/g, (digit) => digit.charCodeAt(0) % 16)
    .replace(/ ?[×x*] ?10\^(?=[+-]?\d)/g, "e");

/** The digits with a point for their decimal mark and nothing between thousands, or null. */
function plainDigits(digits) {
  if (PLAIN.test(digits)) return digits.replace(",", ".");
  const grouped = GROUPED.exec(digits);
  return grouped && `${grouped[1].replace(/\D/g, "")}.${grouped[3] ?? ""}`;
}

const termValue = (digits, exponent = "") => Number(`${plainDigits(digits)}${exponent}`);

const refused = (id, values) => ({ problem: phrase(`common:typed.${id}`, values) });

/** The refusal of digits such as "1,000", whose mark is not the reader's decimal mark, or null. */
function ambiguityOf(digits, units) {
  const [, whole, mark, rest] = THOUSANDS_OR_DECIMALS.exec(digits) ?? [];
  const { decimalMark } = marksOf(units);
  if (!mark || mark === decimalMark) return null;
  const readings = { typed: digits, large: whole + rest, small: whole + decimalMark + rest };
  return refused(mark === "," ? "ambiguousComma" : "ambiguousPoint", readings);
}

// A typed value keeps its digits through a change of unit, and so does an angle in radians.
const scaled = (number, size) =>
  size === 1 || size === RADIAN ? number * size : withoutNoise(number * size);

function inKeptUnit(number, typedUnit, field, units) {
  const { symbol, size } = shownUnit(field.unit, units);
  if (!typedUnit) return { value: scaled(number, size) };

  const sizes = typedSizesOf(!field.unit && field.max === 1 ? "share" : field.unit);
  const unit = inSymbols(typedUnit);
  if (Object.hasOwn(sizes, unit)) return { value: scaled(number, sizes[unit]) };

  const inverses = field.inverseUnit ? typedSizesOf(field.inverseUnit) : {};
  if (Object.hasOwn(inverses, unit)) {
    if (number === 0) return refused("zeroInverse", { label: field.label });
    return { value: MM_PER_INVERSE_UNIT[field.inverseUnit] / scaled(number, inverses[unit]) };
  }
  const id = { "": "plainNumber", deg: "notAngle" }[field.unit] ?? "otherUnit";
  return refused(id, { label: field.label, symbol, typed: typedUnit });
}

/**
 * What was typed into a number field, as `{value}` in the field's unit and never rounded, or as
 * `{problem}`, a phrase. The field's limits are not checked.
 * @param {{label: object, unit: string, max: number, integer?: boolean, nullLabel?: object,
 *   inverseUnit?: "D" | "lines/mm"}} field
 */
export function readAmount(typed, field, units) {
  const text = plainText(typed);
  if (field.nullLabel && INFINITE.test(inSymbols(text))) return { value: null };

  const turns = field.unit === "deg" && MULTIPLE_OF_PI.exec(text);
  if (turns) return { value: (Number(turns[1] + (turns[2] || 1)) * 180) / (turns[3] ?? 1) };

  const [, sign, top, topExponent, bottom = "1", bottomExponent, unit] = AMOUNT.exec(text) ?? [];
  const divisor = termValue(bottom, bottomExponent);
  if (divisor === 0) return refused("zeroDivisor");
  const size = top === undefined || unit === "/" ? NaN : termValue(top, topExponent) / divisor;
  if (Number.isNaN(size)) return refused("notNumber", { label: field.label });

  const reachesThousands = field.integer || field.max / shownUnit(field.unit, units).size >= 1000;
  const mayBeThousands = reachesThousands || unit || divisor !== 1;
  const ambiguity = mayBeThousands && (ambiguityOf(top, units) ?? ambiguityOf(bottom, units));
  return ambiguity || inKeptUnit((sign === "-" ? -size : size) + 0, unit, field, units);
}
