import { withoutNoise } from "../basics/index.js";
import { replaceById } from "../editing/index.js";
import { ELEMENT_LIMITS } from "../kinds/index.js";
import { phrase } from "../text/index.js";
import { deduce } from "./laws.js";
import { leversOf } from "./levers.js";

/**
 * What somebody has typed into a Working: `[quantity's id, value]`, the latest first.
 * @typedef {[string, number][]} Knowns
 */

const AGREES_WITHIN = 1e-7;
// A lever can miss a little, as when a named glass gives way to Cauchy's law.
const MOST_ROUNDS = 4;
const IMPOSSIBLE = { problem: phrase("textbook:solving.impossible") };

const RANGES = {
  mm: { max: 10 * ELEMENT_LIMITS.distanceMm, step: 1 },
  fineMm: { max: 999, step: 0.01, inverseUnit: "lines/mm" },
  nm: { max: ELEMENT_LIMITS.wavelengthNm[1], step: 1 },
  deg: { max: 90, step: 1 },
  D: { max: 999, step: 0.25 },
  "": { max: 999, step: 0.1 },
};

const valueIn = ({ quantities }, id) => quantities[id]?.value ?? Infinity;

const holdsIn = (working, [id, value]) =>
  Math.abs(valueIn(working, id) - value) <= AGREES_WITHIN * Math.abs(value);

const asTheyAre = (working, levers) => levers.map(([id]) => [id, valueIn(working, id)]);

/** The facts that no lever changes. */
const fixedIn = (working, levers) =>
  asTheyAre(
    working,
    levers.filter(([, lever]) => !lever),
  );

/** Those of some Knowns that are still true of a Working. */
export const knownAmong = (working, knowns) => knowns.filter((known) => holdsIn(working, known));

/** A number field, as in modules/kinds, for each quantity of a Working that can be typed, by its id. */
export function typableFields(working, elements) {
  if (!working.basis) return {};
  const levers = leversOf(working, elements);
  const fixed = deduce(working, fixedIn(working, levers));
  const related = deduce(working, asTheyAre(working, levers));
  const isSigned = working.basis.law === "imaging";
  const fields = Object.values(working.quantities)
    .filter(({ id }) => related.has(id) && !fixed.has(id))
    .map(({ id, name, unit }) => {
      const { max, step } = RANGES[unit];
      const range = { ...RANGES[unit], min: isSigned ? -max : 0, span: [-500 * step, 500 * step] };
      return [id, { type: "number", id, label: name, unit, ...range }];
    });
  return Object.fromEntries(fields);
}

/** A distance is set last, since a new shape moves the planes that it is measured from. */
function pulled(working, elements, wanted) {
  let next = elements;
  for (const [id, lever] of leversOf(working, elements).reverse()) {
    const value = wanted.get(id);
    if (!lever || holdsIn(working, [id, value])) continue;
    if (!Number.isFinite(value)) return IMPOSSIBLE;
    const { elements: changed, problem } = lever(next, withoutNoise(value));
    if (problem) return { problem };
    next = replaceById(next, changed);
  }
  return { elements: next };
}

/** The bench on which the traced light gives the `wanted` values of the quantities with some `ids`. */
function benchFor(wanted, ids, { working, elements, workingsFor }) {
  let now = { working, elements };
  for (let round = 0; round < MOST_ROUNDS && now.working?.basis; round++) {
    const result = pulled(now.working, now.elements, wanted);
    if (result.problem) return result;
    const isSame = ({ id, elementId }) => id === working.id && elementId === working.elementId;
    const reworked = workingsFor(result.elements).find(isSame);
    if (reworked && ids.every((id) => holdsIn(reworked, [id, wanted.get(id)]))) return result;
    now = { working: reworked, elements: result.elements };
  }
  return IMPOSSIBLE;
}

/**
 * The `{elements}` that make some Knowns true of a `working`, or a phrase as `{problem}`. Where they
 * are too many, the earliest give way. Where they are too few, as little changes as can.
 * `workingsFor(elements)` traces a bench and works it.
 */
export function solve({ working, elements, workingsFor }, knowns) {
  const levers = leversOf(working, elements);
  const free = asTheyAre(
    working,
    levers.filter(([, lever]) => lever),
  );
  const ids = [knowns[0][0], ...free.map(([id]) => id)];
  let refusal;
  for (const unknown of free) {
    const held = free.filter((fact) => fact !== unknown).reverse();
    const wanted = deduce(working, [...fixedIn(working, levers), ...knowns, ...held, unknown]);
    const result = benchFor(wanted, ids, { working, elements, workingsFor });
    if (!result.problem) return result;
    refusal ??= result;
  }
  return refusal ?? IMPOSSIBLE;
}
