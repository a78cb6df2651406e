import * as fc from "fast-check";

import { ELEMENT_FIELDS, fieldProblem, findProblem, KINDS } from "../../modules/kinds/index.js";
import {
  ANNOTATION_POINTS,
  ANNOTATION_TEXT,
  createScheme,
  OVERLAY_FIELDS,
  SCHEME_FIELDS,
} from "../../modules/scheme/index.js";

// Adding zero turns −0, which JSON cannot hold, into 0.
const between = (min, max) => fc.double({ min, max, noNaN: true }).map((value) => value + 0);
const evenlyBetween = (min, max) => fc.nat(2 ** 30).map((n) => min + ((max - min) * n) / 2 ** 30);

function number({ min, max, span, integer }) {
  if (integer) return fc.integer({ min: span[0], max: span[1] });
  return fc.oneof({ weight: 9, arbitrary: evenlyBetween(...span) }, between(min, max));
}

const listOf = (item, { minItems }) => fc.array(item, { minLength: minItems, maxLength: 5 });

const VALUE_BY_TYPE = {
  number,
  text: ({ maxLength }) => fc.string({ unit: "binary", maxLength }),
  toggle: () => fc.boolean(),
  choice: ({ choices }) => fc.constantFrom(...Object.keys(choices)),
  glass: ({ parts }) => valuesOf(parts),
  band: ({ item }) => fc.tuple(number(item), number(item)),
  wavelengths: (field) => listOf(number(field.item), field),
  vertices: (field) => listOf(fc.tuple(number(field.item), number(field.item)), field),
  terms: (field) => listOf(number(field.item), field),
  materialData: () =>
    fc.constant({
      formula: 2,
      terms: [0, 1.2, 0.01],
      rangeNm: [350, 2000],
      absorption: [
        [350, 0.1],
        [2000, 0],
      ],
    }),
  derived: ({ fallback }) => fc.constant(fallback),
};

function valueOf(field) {
  const special = fc.constantFrom(field.fallback, null);
  return fc
    .oneof({ weight: 2, arbitrary: VALUE_BY_TYPE[field.type](field) }, special)
    .filter((value) => (value !== null || field.nullLabel) && !fieldProblem(field, value));
}

const plainRecord = (model) => fc.record(model, { noNullPrototype: true });

function valuesOf(fields) {
  const entries = Object.entries(fields).map(([name, field]) => [name, valueOf(field)]);
  return plainRecord(Object.fromEntries(entries));
}

const element = fc.oneof(
  ...Object.entries(KINDS).map(([kind, { fields }]) =>
    fc
      .tuple(fc.nat(999), valuesOf(ELEMENT_FIELDS), valuesOf(fields))
      .map(([id, placement, props]) => ({ id: `element-${id}`, kind, ...placement, props }))
      .filter((candidate) => !findProblem(candidate)),
  ),
);

const point = fc.tuple(number(ELEMENT_FIELDS.x), number(ELEMENT_FIELDS.y));

const annotation = fc.oneof(
  ...Object.entries(ANNOTATION_POINTS).map(([kind, count]) =>
    plainRecord({
      id: fc.uuid(),
      kind: fc.constant(kind),
      points: fc.array(point, { minLength: count, maxLength: count }),
      text: valueOf(ANNOTATION_TEXT),
    }),
  ),
);

const withOwnIds = (item, maxLength) =>
  fc.uniqueArray(item, { maxLength, selector: ({ id }) => id });

/** Any valid scheme, built from the table of fields so that a new field is covered at once. */
export const arbitraryScheme = plainRecord({
  id: fc.uuid(),
  ...Object.fromEntries(Object.entries(SCHEME_FIELDS).map(([key, field]) => [key, valueOf(field)])),
  elements: withOwnIds(element, 10),
  annotations: withOwnIds(annotation, 4),
  overlays: valuesOf(OVERLAY_FIELDS),
  view: plainRecord({ zoom: between(0.001, 1000), cx: between(-1e5, 1e5), cy: between(-1e5, 1e5) }),
  sourceExampleId: fc.constantFrom(null, "tessar"),
  createdAt: fc.constant("2026-03-01T09:30:00.000Z"),
}).map(createScheme);
