import { elementLabel } from "../kinds/index.js";
import { numbersOf } from "../studio/index.js";
import { phrase } from "../text/index.js";
import { isMeasure, measureLabel } from "./measures.js";
import { OPERATORS } from "./operators.js";
import { QUANTITIES } from "./table.js";

/**
 * A number, `[quantity, elementId, options?]`, `["parameter", elementId, parameterId]` or
 * `[operator, ...formulas]`.
 * @typedef {number | Array} Formula
 */

export const PARAMETER = "parameter";

export const isOperation = ([name]) => Object.hasOwn(OPERATORS, name);

export const subjectOf = ([, elementId], elements) => elements.find(({ id }) => id === elementId);

export function parameterOf(quantity, elements) {
  const element = subjectOf(quantity, elements);
  return element?.props && numbersOf(element).find(({ id }) => id === quantity[2]);
}

/** The quantities and parameters that a formula is made of. */
export function quantitiesIn(formula) {
  if (typeof formula === "number") return [];
  return isOperation(formula) ? formula.slice(1).flatMap(quantitiesIn) : [formula];
}

export const needsLight = (formula) =>
  quantitiesIn(formula).some(([name]) => QUANTITIES[name]?.needsLight);

/** A quantity's name, or a parameter's id. */
export const nameOf = (quantity) => quantity[quantity[0] === PARAMETER ? 2 : 0];

/** For a quantity that a screen's hit is enough to give, the function that gives it. */
export const hitReaderOf = ([name]) => QUANTITIES[name]?.read?.fromHit;

export function unitOf(formula, elements) {
  if (typeof formula === "number") return "";
  const [name, ...parts] = formula;
  if (name === PARAMETER) return parameterOf(formula, elements)?.field.unit ?? "";
  if (!isOperation(formula)) return QUANTITIES[name].unit;
  return OPERATORS[name].unitOf(parts.map((part) => unitOf(part, elements)));
}

/** The name of a formula, as a phrase; with its element's if it `namesElement`. */
export function labelOf(formula, elements, { namesElement = false } = {}) {
  const element = Array.isArray(formula) && subjectOf(formula, elements);
  if (!element) return phrase("quantities:value");
  if (isMeasure(formula)) return measureLabel(formula, elements);
  const label =
    formula[0] === PARAMETER
      ? (parameterOf(formula, elements)?.field.label ?? phrase("quantities:value"))
      : phrase(`quantities:names.${formula[0]}`);
  const name = elementLabel(element, elements);
  return namesElement ? phrase("quantities:ofElement", { label, name }) : label;
}

/** Every quantity that some elements may have, to offer as choices. Many will have no value. */
export const quantitiesOf = (elements) =>
  elements
    .filter(({ enabled }) => enabled)
    .flatMap((element) => [
      ...Object.keys(QUANTITIES)
        .filter((name) => QUANTITIES[name].suits(element))
        .map((name) => [name, element.id]),
      ...numbersOf(element).map(({ id }) => [PARAMETER, element.id, id]),
    ]);
