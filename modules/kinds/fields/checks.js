// Each of Valibot's messages here is the id of a problem in the catalogue.
import * as v from "valibot";

import { memoized } from "../../basics/index.js";
import { lowerLimit, phrase, upperLimit } from "../../text/index.js";

const numberSchema = ({ min, max, minMagnitude = 0, integer }) =>
  v.pipe(
    v.number("notNumber"),
    v.check((value) => !integer || Number.isInteger(value), "notWhole"),
    v.minValue(min, "tooSmall"),
    v.maxValue(max, "tooLarge"),
    v.check((value) => Math.abs(value) >= minMagnitude, "tooNearZero"),
  );

function listSchema({ minItems, maxItems }, item) {
  // The length comes first, so that a huge list is refused without reading it.
  const fits = (list) => Array.isArray(list) && list.length >= minItems && list.length <= maxItems;
  return v.pipe(v.custom(fits, minItems === maxItems ? "notListOf" : "notList"), v.array(item));
}

function pairSchema(field) {
  const item = numberSchema(field.item);
  return v.strictTuple([item, item], "notPair");
}

function textSchema({ maxLength, mayBeBlank }) {
  // An emoji is one character to a person and two to JavaScript.
  const fits = (text) => text.length <= 2 * maxLength && [...text].length <= maxLength;
  return v.pipe(
    v.string("notText"),
    v.check(fits, "tooLong"),
    v.check((text) => mayBeBlank || text.trim() !== "", "empty"),
  );
}

function materialDataSchema() {
  const problem = "notMaterialData";
  const within = (least, most) =>
    v.pipe(v.number(problem), v.minValue(least, problem), v.maxValue(most, problem));
  const list = (item, fewest, most) =>
    v.pipe(
      v.custom(
        (items) => Array.isArray(items) && items.length >= fewest && items.length <= most,
        problem,
      ),
      v.array(item),
    );
  const nm = within(0, 1e6);
  const table = (value) =>
    v.pipe(
      list(v.strictTuple([nm, value], problem), 2, 200),
      v.check((rows) => rows.every((row, i) => i === 0 || row[0] > rows[i - 1][0]), problem),
    );
  const entries = {
    formula: v.picklist([1, 2, 3], problem),
    terms: list(within(-1e9, 1e9), 1, 21),
    rangeNm: v.strictTuple([nm, nm], problem),
    indices: v.optional(table(within(1, 10))),
    absorption: table(within(0, 10_000)),
  };
  return v.object(entries, problem);
}

const SCHEMA_BY_TYPE = {
  materialData: materialDataSchema,
  terms: (field) => listSchema(field, numberSchema(field.item)),
  number: numberSchema,
  text: textSchema,
  toggle: () => v.boolean("notToggle"),
  choice: ({ choices }) => v.picklist(Object.keys(choices), "notChoice"),
  glass: ({ parts, abbe }) =>
    v.object(
      { A: numberSchema(parts.A), B: numberSchema(parts.B), abbe: v.optional(numberSchema(abbe)) },
      "notGlass",
    ),
  band: (field) =>
    v.pipe(
      pairSchema(field),
      v.check(([from, to]) => from <= to, "backward"),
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

const DETAILS_BY_PROBLEM = {
  tooSmall: ({ min, unit }) => ({ limit: lowerLimit(min, unit) }),
  tooLarge: ({ max, unit }) => ({ limit: upperLimit(max, unit) }),
  tooNearZero: ({ minMagnitude, unit }) => ({ limit: lowerLimit(minMagnitude, unit) }),
  tooLong: ({ maxLength }) => ({ maxLength }),
  notList: ({ minItems, maxItems }) => ({ minItems, maxItems }),
  notListOf: ({ maxItems }) => ({ maxItems }),
  notChoice: ({ choices }) => ({ choices: Object.keys(choices).join(", ") }),
};

/** `{value}` as it is stored, or `{problem, path, input}`, where `path` leads to the wrong part. */
export function checkField(field, value) {
  const { success, output, issues } = v.safeParse(schemaOf(field), value, { abortEarly: true });
  if (success) return { value: output };
  const [{ message: id, input, path: steps = [] }] = issues;
  const path = steps.map(({ key }) => key);
  const part = (path.length > 0 && (field.item ?? field.parts?.[path[0]])) || field;
  const details = { label: part.label, ...DETAILS_BY_PROBLEM[id]?.(part) };
  return { problem: phrase(`kinds:problems.${id}`, details), path, input };
}

/** Why a value does not suit a field, as a phrase, or null when it does. */
export const fieldProblem = (field, value) => checkField(field, value).problem ?? null;
