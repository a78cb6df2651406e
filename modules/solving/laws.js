// The equations of a Working, rearranged for each of their quantities.
import { asinDeg, atanDeg, MM_PER_METRE, sinDeg, tanDeg } from "../basics/index.js";
import { MM_PER_NM } from "../engine/index.js";

/**
 * How to find the quantity `id` from the values of those that it `needs`.
 * @typedef {{id: string, needs: string[], find: (...values: number[]) => number}} Rule
 */

const rule = (id, needs, find) => ({ id, needs, find });

/** b = there(a), and a = back(b). */
const pair = (a, b, there, back = there) => [rule(b, [a], there), rule(a, [b], back)];

/** result = factor × a × b */
const product = (result, factor, a, b) => [
  rule(result, [a, b], (first, second) => factor * first * second),
  rule(a, [result, b], (whole, other) => whole / factor / other),
  rule(b, [result, a], (whole, other) => whole / factor / other),
];

/** The `signs` turn u, and v and f, into those of the convention that real is positive. */
function imaging({ quantities, basis: { signs } }) {
  const [u, v, f, m] = ["objectDistance", "imageDistance", "focalLength", "magnification"];
  const k = signs[0] * signs[1];
  const near = [
    ...product(v, -k, m, u),
    rule(u, [f, m], (focalMm, scale) => k * focalMm * (1 - 1 / scale)),
    ...product("imageHeight", 1, m, "objectHeight"),
  ];
  const distant = [
    ...pair("objectAngle", "slope", tanDeg, atanDeg),
    ...product("imageHeight", -signs[1], f, "slope"),
  ];
  return [
    rule(u, [v, f], (imageMm, focalMm) => k / (1 / focalMm - 1 / imageMm)),
    rule(v, [u, f], (objectMm, focalMm) => 1 / (1 / focalMm - k / objectMm)),
    rule(f, [u, v], (objectMm, imageMm) => 1 / (k / objectMm + 1 / imageMm)),
    ...pair(f, "power", (value) => (signs[1] * MM_PER_METRE) / value),
    rule("radius", [f], (focalMm) => 2 * focalMm),
    rule(f, ["radius"], (radiusMm) => radiusMm / 2),
    ...(quantities[u].value === null ? distant : near),
  ];
}

const surface = () => [
  ...pair("incidence", "reflection", (degrees) => degrees),
  ...pair("incidence", "sineBefore", sinDeg, asinDeg),
  ...pair("refraction", "sineAfter", sinDeg, asinDeg),
  ...pair("criticalAngle", "relativeIndex", sinDeg, asinDeg),
  ...product("secondIndex", 1, "relativeIndex", "firstIndex"),
  ...product("sineBefore", 1, "relativeIndex", "sineAfter"),
];

export const spacingIdOf = ({ quantities }) =>
  ["lineSpacing", "slitSeparation", "slitWidth"].find((id) => quantities[id]);

/** From one order to the next, the sine of the angle grows by a "step" of λ/d. */
function diffraction(working) {
  const { quantities } = working;
  const lean = sinDeg(quantities.incidence?.value ?? 0);
  const angles = Object.keys(quantities).filter((id) => /^(maximum|minimum)/.test(id));
  return [
    ...product("wavelength", 1 / MM_PER_NM, "step", spacingIdOf(working)),
    ...angles.flatMap((id, i) => [
      rule(id, ["step"], (step) => asinDeg((i + 1) * step - lean)),
      rule("step", [id], (degrees) => (sinDeg(degrees) + lean) / (i + 1)),
    ]),
    ...product("fringeSpacing", 1, "step", "screenDistance"),
    ...product("centralWidth", 2, "step", "screenDistance"),
    ...pair("maximum1", "slope", tanDeg, atanDeg),
    ...product("orderPlace", 1, "slope", "screenDistance"),
  ];
}

const LAWS = { imaging, surface, diffraction };

/**
 * All that follows from some `[id, value]` facts about a Working, as a Map. A fact is passed over if
 * those before it already settle its quantity.
 */
export function deduce(working, facts) {
  const rules = LAWS[working.basis.law](working);
  const values = new Map();
  const applies = ({ id, needs }) => !values.has(id) && needs.every((it) => values.has(it));
  for (const [id, value] of facts) {
    if (!values.has(id)) values.set(id, value);
    for (let next = rules.find(applies); next; next = rules.find(applies)) {
      values.set(next.id, next.find(...next.needs.map((it) => values.get(it))));
    }
  }
  return values;
}
