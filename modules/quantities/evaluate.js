import { memoized, runToEnd } from "../basics/index.js";
import { isOperation, PARAMETER, parameterOf, subjectOf } from "./describe.js";
import { isMeasure, readMeasure } from "./measures.js";
import { OPERATORS } from "./operators.js";
import { QUANTITIES } from "./table.js";

const knownValuesOf = memoized(() => new Map());

const orNull = (value) => (typeof value === "boolean" || Number.isFinite(value) ? value : null);

function* measured(quantity, bench) {
  const [name, , options = {}] = quantity;
  const element = subjectOf(quantity, bench.elements);
  if (name === PARAMETER) return parameterOf(quantity, bench.elements)?.get(element);
  const { suits, read, needsLight } = QUANTITIES[name];
  if (!element?.enabled || !suits(element)) return null;
  return needsLight ? yield* read(element, options, bench) : read(element, options, bench);
}

function* valueOf(formula, bench) {
  if (typeof formula === "number") return formula;
  if (isMeasure(formula)) {
    yield;
    return orNull(readMeasure(formula, bench));
  }
  if (!isOperation(formula)) {
    const known = knownValuesOf(bench.elements);
    const key = JSON.stringify([formula, bench.signConvention, bench.isDraft]);
    if (!known.has(key)) {
      known.set(key, orNull(yield* measured(formula, bench)));
      if (formula[0] !== PARAMETER) yield;
    }
    return known.get(key);
  }
  const [name, ...parts] = formula;
  const source = name === "before" ? (bench.before ?? bench) : bench;
  const values = [];
  for (const part of parts) values.push(yield* valueOf(part, source));
  const { apply, takesNull } = OPERATORS[name];
  return takesNull || !values.includes(null) ? orNull(apply(...values)) : null;
}

/**
 * Yields as it works, and returns one `value`, which `isCut` if the limit on work may have spoilt it.
 * The power of spread light also has a random `error`, which a `scale` in the options lets be larger.
 */
export function* readQuantityInSlices(quantity, elements, options) {
  const [name, id, ofPart] = quantity;
  const bench = { ...options, elements, powerOn: name === "intensity" && !ofPart ? id : null };
  const value = isMeasure(quantity)
    ? readMeasure(quantity, bench)
    : yield* measured(quantity, bench);
  const hit = bench.light?.hits.find(({ elementId }) => elementId === quantity[1]);
  return { value: orNull(value), isCut: Boolean(hit?.isCut), error: hit?.error ?? 0 };
}

/** Yields as it works, and returns a row of values for each list of whole elements in `layouts`. */
export function* readQuantitiesInSlices({ formulas, layouts, before, ...options }) {
  const benchOf = (elements) => ({ ...options, elements });
  const earlier = before && benchOf(before);
  const rows = [];
  for (const elements of layouts) {
    const bench = { ...benchOf(elements), before: earlier };
    const row = [];
    for (const formula of formulas) row.push(yield* valueOf(formula, bench));
    rows.push(row);
    yield;
  }
  return rows;
}

/**
 * The value of each formula: a number in its kept unit, true or false, or null where there is none.
 * The options are the `signConvention`, the `annotations` that rulers are among,
 * and the elements `before` a change.
 */
export const readQuantities = (formulas, elements, options) =>
  runToEnd(readQuantitiesInSlices({ formulas, layouts: [elements], ...options }))[0];
