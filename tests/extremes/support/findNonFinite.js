import { say } from "../../../modules/text/index.js";

// Infinity is what these are for an afocal system, for light that is not focused, and for darkness.
const MAY_BE_INFINITE = /^(focalMm|eflMm|bflMm|fflMm|fNumber|distanceMm|blurMm|stops)$/;
// NaN is how a pattern says that no two paths meet at a place.
const MAY_HOLD_NAN = "pathDifferenceMm";
const UNFILLED = /\b(NaN|undefined)\b|[\d ML-](NaN|Infinity)[\d ML"-]|\{\{/;

function inText(text) {
  const at = text.search(UNFILLED);
  return at < 0 ? null : ` has "${text.slice(Math.max(0, at - 60), at + 30)}"`;
}

/** The path to the first number in some data that is not finite, or to text that spells one; or null. */
export function findNonFinite(data, seen = new Set()) {
  if (typeof data === "number") return Number.isFinite(data) ? null : ` is ${data}`;
  if (typeof data === "string") return inText(data.replace(/base64,[^"]*/g, ""));
  if (typeof data !== "object" || data === null || seen.has(data)) return null;
  seen.add(data);
  if (ArrayBuffer.isView(data)) return findNonFinite(data.find((it) => !Number.isFinite(it)));
  const entries =
    data instanceof Map || data instanceof Set ? data.entries() : Object.entries(data);
  for (const [key, value] of entries) {
    if (
      key === MAY_HOLD_NAN ||
      ([Infinity, -Infinity].includes(value) && MAY_BE_INFINITE.test(key))
    )
      continue;
    const found = findNonFinite(value, seen);
    if (found) return `.${key}${found}`;
  }
  return /^\w+:\S+$/.test(data.key) ? inText(say(data)) : null;
}
