import * as v from "valibot";

import { isRecord } from "../basics/index.js";
import { ELEMENT_FIELDS, field, KINDS } from "../kinds/index.js";
import { phrase } from "../text/index.js";
import { attachmentsSchema } from "./attachments.js";
import { createScheme, DEFAULT_VIEW } from "./defaults.js";
import { expectType, versionOf } from "./documents.js";
import {
  ANNOTATION_POINTS,
  ANNOTATION_TEXT,
  LETTERING_FIELDS,
  OVERLAY_FIELDS,
  SCHEME_FIELDS,
} from "./fields.js";
import { collectUnknownFields, nameList, notesOn } from "./leftOut.js";
import { LIMITS } from "./limits.js";
import { keyword, readFields } from "./readFields.js";
import { resultsSchema } from "./results.js";
import { refusal, shortened, within } from "./SchemeError.js";
import { fromVersion1 } from "./version1.js";

/**
 * @typedef {object} ReadScheme
 * @property {object} scheme Whole, valid and of the current version
 * @property {number} skipped How many elements and annotations were of unknown kinds
 * @property {object[]} notes Phrases that name whatever was left out
 */

/** The step from version 1 to 2 comes first, and each later version adds one. */
const MIGRATIONS = [fromVersion1];

const between = (min, max) => v.pipe(v.number(), v.minValue(min), v.maxValue(max));

let detailsSchema;

/** These parts move no ray, so one that is missing or wrong takes its default. */
function readDetails(data) {
  if (!detailsSchema) {
    const centre = between(-10 * LIMITS.distanceMm, 10 * LIMITS.distanceMm);
    const date = v.pipe(
      v.string(),
      v.regex(/^\d{4}-\d\d-\d\d/),
      v.toDate(),
      v.transform((when) => when.toISOString()),
    );
    detailsSchema = v.object({
      id: v.fallback(v.string(), ""),
      view: v.fallback(
        v.object({ zoom: between(1e-6, 1e6), cx: centre, cy: centre }),
        DEFAULT_VIEW,
      ),
      sourceExampleId: v.fallback(v.pipe(v.string(), v.maxLength(LIMITS.idLength)), null),
      createdAt: v.fallback(date, null),
      updatedAt: v.fallback(date, null),
    });
  }
  return v.parse(detailsSchema, data);
}

function readElement(kind, given, reading) {
  const { fields, rule } = KINDS[kind];
  const placement = readFields(ELEMENT_FIELDS, given, reading);
  const props = readFields(fields, recordAt(given, "props"), reading);
  const problem = rule?.(props);
  if (problem) throw refusal("field", { name: problem.field, problem: problem.phrase });
  return { ...placement, props };
}

/** A part that the app writes, and people do not, so a refusal need only say where it is wrong. */
function readPart(key, schema, given) {
  const { success, output, issues } = v.safeParse(schema, given[key], { abortEarly: true });
  if (success) return output;
  const [{ path = [], type, requirement }] = issues;
  const name = [key, ...path.map((step) => step.key)].join(".");
  throw type === "max_length"
    ? refusal("partTooLong", { name, most: requirement })
    : refusal("partDamaged", { name });
}

const annotationFields = {};

function readAnnotation(kind, given) {
  annotationFields[kind] ??= {
    points: field.points(ANNOTATION_POINTS[kind]),
    text: ANNOTATION_TEXT,
  };
  const fields = readFields(annotationFields[kind], given);
  if (kind === "label" && given.heightMm)
    Object.assign(fields, readFields(LETTERING_FIELDS, given));
  if (!given.attachments) return fields;
  return {
    ...fields,
    attachments: readPart("attachments", attachmentsSchema(fields.points.length), given),
  };
}

const ELEMENTS = { key: "elements", kinds: KINDS, read: readElement };
const ANNOTATIONS = { key: "annotations", kinds: ANNOTATION_POINTS, read: readAnnotation };

function recordAt(data, key) {
  const record = data[key] ?? {};
  if (!isRecord(record)) throw refusal("notObject", { name: key });
  return record;
}

function givenId({ id }) {
  const text = typeof id === "string" || typeof id === "number" ? String(id) : "";
  return text.slice(0, LIMITS.idLength);
}

function kindOf(given, knownKinds) {
  if (typeof given?.kind === "string") return keyword(given.kind);
  throw refusal("noKind", { kinds: knownKinds.join(", ") });
}

function readList(data, { key, kinds, read }, reading) {
  const list = data[key] ?? [];
  if (!Array.isArray(list)) throw refusal("notList", { name: key });
  const knownKinds = Object.keys(kinds);
  const found = list.filter((given) => knownKinds.includes(keyword(given?.kind))).length;
  if (found > LIMITS[key]) throw refusal(`tooMany.${key}`, { most: LIMITS[key], found });
  return list.flatMap((given, index) => {
    const number = index + 1;
    const kind = within(key, { number }, () => kindOf(given, knownKinds));
    if (!knownKinds.includes(kind)) {
      reading.unknownKinds.push(kind);
      return [];
    }
    const id = givenId(given);
    const called = id ? phrase("scheme:places.kindAndId", { kind, id: shortened(id) }) : kind;
    const fields = within(`${key}OfKind`, { number, item: called }, () =>
      read(kind, given, reading),
    );
    const item = { id, kind, ...fields };
    collectUnknownFields(given, item, reading.unknownFields);
    return item;
  });
}

/** Gives each item an id of its own. The first bearer of a repeated id keeps it. */
function mendIds(items) {
  const taken = new Set(items.map((item) => item.id));
  const seen = new Set([""]);
  for (const item of items) {
    if (seen.has(item.id)) {
      const stem = item.id.slice(0, LIMITS.idLength / 2) || item.kind;
      let number = item.id ? 2 : 1;
      while (taken.has(`${stem}-${number}`)) number += 1;
      item.id = `${stem}-${number}`;
      taken.add(item.id);
    }
    seen.add(item.id);
  }
}

/**
 * The one reader, for parsed JSON of any version. What is `sparse`, as a link is, may lack any field.
 * @returns {ReadScheme}
 */
export function readScheme(given, { sparse = false } = {}) {
  expectType(given, "scheme");
  if (!Array.isArray(given.elements)) throw refusal("noElements");
  const reading = { sparse, unknownKinds: [], unknownFields: new Set() };
  const steps = MIGRATIONS.slice(versionOf(given) - 1);
  const { type, idRanks, ...data } = steps.reduce((old, step) => step(old, reading), given);

  const elements = readList(data, ELEMENTS, reading);
  if (elements.length === 0 && data.elements.length > 0) {
    throw refusal("noKnownKinds", { names: nameList(reading.unknownKinds) });
  }
  const annotations = readList(data, ANNOTATIONS, reading);
  mendIds([...elements, ...annotations]);
  const overlays = recordAt(data, "overlays");
  const scheme = createScheme({
    ...readDetails(data),
    ...within("scheme", {}, () => readFields(SCHEME_FIELDS, data)),
    elements,
    annotations,
    overlays: within("overlays", {}, () => readFields(OVERLAY_FIELDS, overlays)),
    results: data.results ? readPart("results", resultsSchema(), data) : null,
  });
  collectUnknownFields(data, scheme, reading.unknownFields);
  return { scheme, skipped: reading.unknownKinds.length, notes: notesOn(reading) };
}
