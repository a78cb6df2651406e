import * as v from "valibot";

import { memoized } from "../basics/index.js";
import { ELEMENT_FIELDS, KINDS } from "./kinds.js";

function numberSchema({ label, unit, min, max, minMagnitude = 0, integer }) {
  const amount = (value) => (unit === "deg" ? `${value}°` : `${value} ${unit}`.trim());
  return v.pipe(
    v.number(`${label} must be a number.`),
    v.check((value) => !integer || Number.isInteger(value), `${label} must be a whole number.`),
    v.minValue(min, `${label} must be at least ${amount(min)}.`),
    v.maxValue(max, `${label} must be at most ${amount(max)}.`),
    v.check(
      (value) => Math.abs(value) >= minMagnitude,
      `${label} must be at least ${amount(minMagnitude)} from zero.`,
    ),
  );
}

function listSchema({ label, minItems, maxItems }, item) {
  const size = minItems === maxItems ? minItems : `${minItems} to ${maxItems}`;
  const message = `${label} must be a list of ${size}.`;
  // The length comes first, so that a huge list is refused without reading it.
  const fits = (list) => Array.isArray(list) && list.length >= minItems && list.length <= maxItems;
  return v.pipe(v.custom(fits, message), v.array(item));
}

function pairSchema(field) {
  const item = numberSchema(field.item);
  return v.strictTuple([item, item], `${field.item.label} must be a pair of numbers.`);
}

function textSchema({ label, maxLength, mayBeBlank }) {
  // An emoji is one character to a person and two to JavaScript.
  const fits = (text) => text.length <= 2 * maxLength && [...text].length <= maxLength;
  return v.pipe(
    v.string(`${label} must be text.`),
    v.check(fits, `${label} must be at most ${maxLength} characters long.`),
    v.check((text) => mayBeBlank || text.trim() !== "", `${label} must not be empty.`),
  );
}

const SCHEMA_BY_TYPE = {
  number: numberSchema,
  text: textSchema,
  toggle: ({ label }) => v.boolean(`${label} must be true or false.`),
  choice: ({ label, choices }) =>
    v.picklist(Object.keys(choices), `${label} must be one of ${Object.keys(choices).join(", ")}.`),
  glass: ({ label, parts }) =>
    v.object(
      { A: numberSchema(parts.A), B: numberSchema(parts.B) },
      `${label} must have the Cauchy terms A and B.`,
    ),
  band: (field) =>
    v.pipe(
      pairSchema(field),
      v.check(([from, to]) => from <= to, `${field.label} must run from short to long.`),
    ),
  wavelengths: (field) => listSchema(field, numberSchema(field.item)),
  vertices: (field) => listSchema(field, pairSchema(field)),
  derived: ({ fallback }) =>
    v.pipe(
      v.unknown(),
      v.transform(() => fallback),
    ),
};

const schemaOf = memoized((field) => {
  const schema = SCHEMA_BY_TYPE[field.type](field);
  return field.nullLabel ? v.nullable(schema) : schema;
});

/** Valibot's verdict on one field's value: `{success, output, issues}`. */
export function checkField(field, value) {
  return v.safeParse(schemaOf(field), value, { abortEarly: true });
}

/** Why a value does not suit a field, or null when it does. */
export function fieldProblem(field, value) {
  return checkField(field, value).issues?.[0].message ?? null;
}

function firstProblem(fields, values) {
  for (const name in fields) {
    const message = fieldProblem(fields[name], values[name]);
    if (message) return { field: name, message };
  }
  return null;
}

/** Why a whole element is not valid, as `{field, message}`, or null when it is. */
export function findProblem(element) {
  const { fields, rule } = KINDS[element.kind];
  return (
    firstProblem(ELEMENT_FIELDS, element) ??
    firstProblem(fields, element.props) ??
    rule?.(element.props) ??
    null
  );
}
