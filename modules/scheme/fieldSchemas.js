import * as v from "valibot";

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
  const message = `${label} must be a list of ${minItems} to ${maxItems}.`;
  // The length comes first, so that a huge list is refused without reading it.
  const fits = (list) => Array.isArray(list) && list.length >= minItems && list.length <= maxItems;
  return v.pipe(v.custom(fits, message), v.array(item));
}

function pairSchema(field) {
  const item = numberSchema(field.item);
  return v.strictTuple([item, item], `${field.item.label} must be a pair of numbers.`);
}

const SCHEMA_BY_TYPE = {
  number: numberSchema,
  toggle: ({ label }) => v.boolean(`${label} must be true or false.`),
  choice: ({ label, choices }) =>
    v.picklist(Object.keys(choices), `${label} must be one of ${Object.keys(choices).join(", ")}.`),
  glass: ({ parts }) => fieldsSchema(parts),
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

/** The Valibot schema of an object that holds the given fields. Unknown keys are dropped. */
export function fieldsSchema(fields) {
  const entries = Object.entries(fields).map(([name, field]) => {
    const bare = SCHEMA_BY_TYPE[field.type](field);
    const schema = field.nullLabel ? v.nullable(bare) : bare;
    return [name, field.optional ? v.optional(schema) : schema];
  });
  return v.object(Object.fromEntries(entries), "It is missing.");
}

const PLACEMENT_SCHEMA = fieldsSchema(ELEMENT_FIELDS);
const PROPS_SCHEMAS = Object.fromEntries(
  Object.entries(KINDS).map(([kind, { fields }]) => [kind, fieldsSchema(fields)]),
);

function firstProblem(schema, values) {
  const [issue] = v.safeParse(schema, values, { abortEarly: true }).issues ?? [];
  return issue ? { field: issue.path?.[0].key, message: issue.message } : null;
}

/** Why a whole element is not valid, as `{field, message}`, or null when it is. */
export function findProblem(element) {
  return (
    firstProblem(PLACEMENT_SCHEMA, element) ??
    firstProblem(PROPS_SCHEMAS[element.kind], element.props) ??
    KINDS[element.kind].rule?.(element.props) ??
    null
  );
}
