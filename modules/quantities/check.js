import * as v from "valibot";

import { isOperation, PARAMETER, parameterOf, subjectOf, unitOf } from "./describe.js";
import { OPERATORS, TRUTH } from "./operators.js";
import { OPTIONS } from "./options.js";
import { QUANTITIES } from "./table.js";

const MOST_TERMS = 100;

function quantityProblem(quantity, elements) {
  const [name, , options = {}] = quantity;
  if (name !== PARAMETER && !Object.hasOwn(QUANTITIES, name)) return "unknownName";
  if (quantity.length > 3) return "notFormula";
  const element = subjectOf(quantity, elements);
  if (!element) return "noElement";
  if (name === PARAMETER) return parameterOf(quantity, elements) ? null : "unsuited";
  if (!QUANTITIES[name].suits(element)) return "unsuited";
  if (!v.is(OPTIONS, options)) return "notFormula";
  const isKnown = (id) => id === undefined || elements.some((other) => other.id === id);
  return isKnown(options.source) && isKnown(options.element) ? null : "noElement";
}

/**
 * Why some data is not a formula about these elements that gives a number, or true or false if it
 * `isTruth`. It is an id under `quantities:problems`, or null.
 */
export function formulaProblem(data, elements, { isTruth = false } = {}) {
  let terms = 0;

  function operationProblem([name, ...parts]) {
    const { counts, takesTruths = false } = OPERATORS[name];
    if (parts.length < counts[0] || parts.length > counts[1]) return "notFormula";
    return parts.reduce((found, part) => found ?? problemOf(part, takesTruths), null);
  }

  function formProblem(term) {
    if (Number.isFinite(term)) return null;
    if (!Array.isArray(term) || typeof term[0] !== "string") return "notFormula";
    return isOperation(term) ? operationProblem(term) : quantityProblem(term, elements);
  }

  function problemOf(term, wantsTruth) {
    const problem = ++terms > MOST_TERMS ? "tooLong" : formProblem(term);
    if (problem || (unitOf(term, elements) === TRUTH) === wantsTruth) return problem;
    return wantsTruth ? "notTruth" : "notNumber";
  }

  return problemOf(data, isTruth);
}
