// The generator itself: it is of use only if it reaches what the format allows.
import assert from "node:assert/strict";
import { test } from "node:test";

import { ELEMENT_FIELDS, findProblem, KINDS, modeOf } from "../../modules/kinds/index.js";
import {
  ANNOTATION_POINTS,
  ANNOTATION_TEXT,
  ATTACHMENT_ID_COUNTS,
  LETTERING_FIELDS,
  LIMITS,
  OVERLAY_FIELDS,
  SCHEME_FIELDS,
} from "../../modules/scheme/index.js";
import { listOf } from "./support/ends.js";
import { FAMILIES } from "./support/schemes.js";

const schemes = Object.values(FAMILIES).flatMap(({ count, schemeOf }) => listOf(count, schemeOf));
const all = (key) => schemes.flatMap((scheme) => scheme[key] ?? []);

const lengthOf = (value) => value?.[Symbol.iterator] && [...value].length;

/** Those of a field's limits that none of some values has. */
function unreachedOf(field, values) {
  const { type, min, max, minMagnitude, minItems, maxItems, maxLength, choices, item, parts } =
    field;
  const lacking = (wanted, found) => wanted.filter((it) => it !== undefined && !found.includes(it));
  const some = values.filter((value) => value !== null);
  return [
    ...lacking([min, max, minMagnitude, ...Object.keys(choices ?? {})], values),
    ...lacking(type === "toggle" ? [false, true] : field.nullLabel ? [null] : [], values),
    ...lacking([minItems, maxItems, maxLength], values.map(lengthOf)).map((it) => `length ${it}`),
    ...(item ? unreachedOf(item, some.flat(2)) : []),
    ...Object.keys(parts ?? {}).flatMap((name) =>
      unreachedOf(
        parts[name],
        some.map((it) => it[name]),
      ),
    ),
  ];
}

const unreachedAmong = (fields, records) =>
  Object.entries(fields).flatMap(([name, field]) => {
    const counts = (it) => it[name] === null || (field.usedWhen?.(it) ?? true);
    const values = records.filter(counts).map((it) => it[name]);
    return unreachedOf(field, values).map((limit) => `${name} ${limit}`);
  });

const assertAllOf = (found, table) => assert.deepEqual(new Set(found), new Set(Object.keys(table)));

for (const [kind, { fields, modes }] of Object.entries(KINDS)) {
  test(`the ${kind} comes in every mode, and with each field in use at each of its limits`, () => {
    const elements = all("elements").filter((element) => element.kind === kind);
    assert.deepEqual(elements.map(findProblem).filter(Boolean), []);
    assertAllOf(
      elements.map((element) => modeOf(element).id),
      modes,
    );
    // A hole must be smaller than its mirror.
    assert.deepEqual(
      unreachedAmong(
        fields,
        elements.map(({ props }) => props),
      ),
      kind === "mirror" ? [`holeMm ${LIMITS.distanceMm}`] : [],
    );
  });
}

test("so do the fields of every element, of the scheme and of its overlays", () => {
  assert.deepEqual(unreachedAmong(ELEMENT_FIELDS, all("elements")), []);
  assert.deepEqual(unreachedAmong(SCHEME_FIELDS, schemes), []);
  assert.deepEqual(unreachedAmong(OVERLAY_FIELDS, all("overlays")), []);
});

test("annotations come in every kind, lettered and attached in every way", () => {
  const annotations = all("annotations");
  const attachments = annotations.flatMap((it) => it.attachments ?? []);
  const fields = { ...LETTERING_FIELDS, text: ANNOTATION_TEXT, points: { item: ELEMENT_FIELDS.x } };
  assertAllOf(
    annotations.map(({ kind }) => kind),
    ANNOTATION_POINTS,
  );
  assertAllOf(
    attachments.map(({ to }) => to),
    ATTACHMENT_ID_COUNTS,
  );
  assert.deepEqual(unreachedAmong(fields, annotations), []);
});

test("each list is both empty and full, and a table holds the greatest readings", () => {
  const upTo = (maxItems) => ({ minItems: 0, maxItems });
  const lists = { elements: upTo(LIMITS.elements), annotations: upTo(LIMITS.annotations) };
  const item = { min: -LIMITS.reading, max: LIMITS.reading, nullLabel: true };
  const table = { columns: upTo(LIMITS.resultColumns), rows: { ...upTo(LIMITS.resultRows), item } };
  assert.deepEqual(unreachedAmong(lists, schemes), []);
  assert.deepEqual(unreachedAmong(table, all("results")), []);
});
