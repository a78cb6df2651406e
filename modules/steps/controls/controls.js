import * as v from "valibot";

import { clamp, powerOfTenUpTo, roundTo, roundToDecimals } from "../../basics/index.js";
import { replaceById } from "../../editing/index.js";
import { ELEMENT_FIELDS, elementLabel, fieldProblem } from "../../kinds/index.js";
import { numbersOf, parametersOf } from "../../studio/index.js";
import { phrase } from "../../text/index.js";
import { placingOf } from "./placings.js";

/**
 * One value that a learner may change: within a `range`, `among` a few, or on and off.
 * @typedef {object} Control
 * @property {string[]} of  the value is that of the first element, and the others go with it
 * @property {string} set  a placing (see placings.js), "enabled", or a parameter of the inspector
 * @property {number[]} [range]  with an optional `step`
 * @property {(string | number)[]} [among]
 */

const LEAST_STEPS = 25;
const MOST_STEPS = 2000;
// Layouts are written to three decimals, which leaves this much of an angle or a distance.
const PLACE_DECIMALS = 2;

const ENABLED = {
  field: ELEMENT_FIELDS.enabled,
  get: ({ enabled }) => enabled,
  set: (element, enabled) => ({ elements: [{ ...element, enabled }] }),
};

const parameterOf = ({ set }, element) =>
  set === "enabled"
    ? ENABLED
    : [...numbersOf(element), ...parametersOf(element)].find(({ id }) => id === set);

export const elementsOf = (control, { elements }) =>
  control.of.map((id) => elements.find((it) => it.id === id));

export const stepOf = ({ step, range: [low, high] }) =>
  step ?? powerOfTenUpTo((high - low) / LEAST_STEPS);

export const onStep = (control, value) => clamp(roundTo(value, stepOf(control)), ...control.range);

/** A control as a field of modules/kinds, for a ruler or a row of choices. */
export function controlField(control, scheme) {
  const [element] = elementsOf(control, scheme);
  const placing = placingOf(control);
  const field = placing
    ? { type: "number", unit: placing.unit, label: phrase(`steps:placings.${control.set}`) }
    : parameterOf(control, element).field;
  if (control.set === "enabled") return { ...field, label: elementLabel(element, scheme.elements) };
  if (!control.range) return field;
  return {
    ...field,
    min: control.range[0],
    max: control.range[1],
    span: control.range,
    step: stepOf(control),
  };
}

function valueOf(control, scheme) {
  const [element] = elementsOf(control, scheme);
  const placing = placingOf(control);
  if (!placing) return parameterOf(control, element).get(element);
  const value = placing.get(element, control);
  return control.set === "swing" || control.set === "distance"
    ? roundToDecimals(value, PLACE_DECIMALS)
    : value;
}

/** The value of each of a setup's controls, as it starts. */
export const valuesOf = ({ controls, scheme }) =>
  controls.map((control) => valueOf(control, scheme));

/** A value that an element cannot take leaves it as it is. */
function changedBy(control, value, scheme) {
  const elements = elementsOf(control, scheme);
  const placing = placingOf(control);
  if (!placing)
    return elements.flatMap((it) => parameterOf(control, it)?.set(it, value).elements ?? it);
  const by = value - placing.get(elements[0], control);
  return by === 0 ? elements : placing.move({ elements, annotations: [] }, by, control).elements;
}

/** A setup's scheme with its controls at some values. */
export const withValues = ({ controls, scheme }, values) =>
  controls.reduce(
    (before, control, i) => ({
      ...before,
      elements: replaceById(before.elements, changedBy(control, values[i], before)),
    }),
    scheme,
  );

/** The elements of that scheme which any control acts on. */
export const controlledElements = (setup, values) =>
  withValues(setup, values).elements.filter(({ id }) =>
    setup.controls.some(({ of }) => of.includes(id)),
  );

function allows({ range, among }, value) {
  if (among) return among.includes(value);
  return range
    ? typeof value === "number" && value >= range[0] && value <= range[1]
    : typeof value === "boolean";
}

export const areAllowed = (controls, values) =>
  Array.isArray(values) &&
  values.length === controls.length &&
  controls.every((control, i) => allows(control, values[i]));

export const valuesSchema = ({ controls }) => v.custom((values) => areAllowed(controls, values));

function hasSoundRange(control) {
  const steps = (control.range[1] - control.range[0]) / stepOf(control);
  return steps >= 1 && steps <= MOST_STEPS && !control.among;
}

/** Whether its elements have what it sets, can take its values, and start at one of them. */
export function isSoundControl(control, scheme) {
  const elements = elementsOf(control, scheme);
  if (elements.includes(undefined) || (control.range && !hasSoundRange(control))) return false;
  const takes = (parameter) =>
    parameter &&
    (control.range ?? control.among ?? [true]).every(
      (value) => !fieldProblem(parameter.field, value),
    );
  const canSet = placingOf(control)
    ? control.range
    : elements.every((it) => takes(parameterOf(control, it)));
  return Boolean(canSet) && allows(control, valueOf(control, scheme));
}
