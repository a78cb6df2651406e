// Numbers as people type them. A `field` is a number row of the table in modules/kinds.
import { fieldProblem } from "../../../modules/scheme/index.js";
import { say } from "../../../modules/text/index.js";
import { RADIAN, shownUnitSize, tidy } from "./numbers.js";

/** For each unit that fields are kept in, the units that may be typed and their sizes in it. */
const TYPED_UNITS = {
  mm: { mm: 1, cm: 10, m: 1000, um: 0.001, nm: 1e-6, in: 25.4 },
  nm: { nm: 1, um: 1000, mm: 1e6 },
  deg: { "°": 1, deg: 1, degrees: 1, rad: RADIAN, radians: RADIAN, mrad: RADIAN / 1000 },
  "/mm": { "/mm": 1, "/cm": 0.1, "/m": 0.001 },
  "µm²": { "um²": 1, um2: 1 },
};

const FRACTION_UNITS = { "%": 0.01 };

const INFINITE = /^[+-]?(∞|inf|infinity|flat)$/;
const AMOUNT = /^([+-]?) ?([.,]?\d(?:[\d.,' ]*[\d.,])?)(e[+-]?\d+)? ?([^\d.,].*)?$/;
const MULTIPLE_OF_PI = /^([+-]?)(\d*) ?(?:π|pi)(?: ?\/ ?([1-9]\d*))?(?: ?rad)?$/;
const PLAIN = /^\d*[.,]?\d*$/;
const GROUPED = /^([1-9]\d{0,2}([ ',.])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2},\d{3}$/;

const plainText = (text) =>
  text
    .trim()
    .toLowerCase()
    .replace(/\s+/g, " ")
    .replace(/[−–—－]/g, "-")
    .replace(/[µμ]/g, "u")
    .replace(/[º˚]/g, "°")
    .replace(/’/g, "'")
    .replace(/[٫．]/g, ".")
    // Arabic, Persian and full-width digits each start at a multiple of 16.
    .replace(/[٠-٩۰-۹０-９]/g, (digit) => digit.charCodeAt(0) % 16);

/** The digits with a point for their decimal mark and nothing between thousands, or null. */
function plainDigits(digits) {
  if (PLAIN.test(digits)) return digits.replace(",", ".");
  const grouped = GROUPED.exec(digits);
  return grouped && `${grouped[1].replace(/\D/g, "")}.${grouped[3] ?? ""}`;
}

function parse(typed, field, angleUnit) {
  const text = plainText(typed);
  if (field.nullLabel && INFINITE.test(text)) return { value: null };

  const turns = field.unit === "deg" && MULTIPLE_OF_PI.exec(text);
  if (turns) return { value: (Number(turns[1] + (turns[2] || 1)) * 180) / (turns[3] ?? 1) };

  const [, sign, digits, exponent = "", unit] = AMOUNT.exec(text) ?? [];
  const plain = digits && plainDigits(digits);
  if (!plain) return { problem: `${say(field.label)} must be a number.` };

  const shownSize = shownUnitSize(field.unit, angleUnit);
  const mayBeThousands = field.integer || field.max / shownSize >= 1000 || unit;
  if (mayBeThousands && THOUSANDS_OR_DECIMALS.test(digits)) {
    const readings = `${digits.replace(",", "")} or ${plain}`;
    return { problem: `“${digits}” could be ${readings}. Drop the comma, or add a last 0.` };
  }

  const number = Number(sign + plain + exponent) + 0;
  if (!unit) return { value: number * shownSize };
  const units = TYPED_UNITS[field.unit] ?? (field.max === 1 ? FRACTION_UNITS : {});
  if (Object.hasOwn(units, unit)) {
    const size = units[unit];
    return { value: size === 1 || size === RADIAN ? number * size : tidy(number * size) };
  }
  const expected = field.unit === "deg" ? "degrees or radians" : field.unit;
  const rule = expected ? `is in ${expected}` : "is a plain number";
  return { problem: `${say(field.label)} ${rule}, so “${unit}” cannot follow it.` };
}

/** What was typed into a field: `{value}` within its limits, never rounded, or `{problem}`. */
export function readNumber(text, field, angleUnit) {
  const read = parse(text, field, angleUnit);
  const problem = !read.problem && fieldProblem(field, read.value, angleUnit);
  return problem ? { problem: say(problem) } : read;
}
