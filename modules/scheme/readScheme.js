import * as v from "valibot";

import { ELEMENT_FIELDS, field, KINDS } from "../kinds/index.js";
import { say } from "../text/index.js";
import { createScheme, DEFAULT_VIEW } from "./defaults.js";
import { ANNOTATION_POINTS, ANNOTATION_TEXT, OVERLAY_FIELDS, SCHEME_NAME } from "./fields.js";
import { LIMITS, SCHEMA_VERSION } from "./limits.js";
import { isRecord, keyword, readFields } from "./readFields.js";
import { quoted, SchemeError, within } from "./SchemeError.js";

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

function readElement(kind, given, options) {
  const { fields, rule } = KINDS[kind];
  const placement = readFields(ELEMENT_FIELDS, given, options);
  const props = readFields(fields, recordAt(given, "props"), options);
  const problem = rule?.(props);
  if (problem) throw new SchemeError(`${problem.field}: ${say(problem.phrase)}`);
  return { ...placement, props };
}

const annotationFields = {};

function readAnnotation(kind, given) {
  annotationFields[kind] ??= {
    points: field.points(ANNOTATION_POINTS[kind]),
    text: ANNOTATION_TEXT,
  };
  return readFields(annotationFields[kind], given);
}

const ELEMENTS = { key: "elements", noun: "Element", kinds: KINDS, read: readElement };
const ANNOTATIONS = {
  key: "annotations",
  noun: "Annotation",
  kinds: ANNOTATION_POINTS,
  read: readAnnotation,
};

function recordAt(data, key) {
  const record = data[key] ?? {};
  if (!isRecord(record)) throw new SchemeError(`${key}: It must be an object, in { }.`);
  return record;
}

function givenId({ id }) {
  const text = typeof id === "string" || typeof id === "number" ? String(id) : "";
  return text.slice(0, LIMITS.idLength);
}

function readList(data, { key, noun, kinds, read }, options) {
  const list = data[key] ?? [];
  if (!Array.isArray(list)) throw new SchemeError(`${key}: It must be a list, in [ ].`);
  const knownKinds = Object.keys(kinds);
  const count = list.filter((given) => knownKinds.includes(keyword(given?.kind))).length;
  if (count > LIMITS[key]) {
    throw new SchemeError(`A scheme holds at most ${LIMITS[key]} ${key}. This one has ${count}.`);
  }
  const items = [];
  list.forEach((given, index) => {
    const kind = keyword(given?.kind);
    if (typeof kind !== "string") {
      throw new SchemeError(
        `${noun} ${index + 1}, kind: It must be one of ${knownKinds.join(", ")}.`,
      );
    }
    if (!knownKinds.includes(kind)) return;
    const id = givenId(given);
    const place = `${noun} ${index + 1} (${kind}${id && ` ${quoted(id)}`}), `;
    items.push({ id, kind, ...within(place, () => read(kind, given, options)) });
  });
  return { items, skipped: list.length - count };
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

export function checkVersion(data) {
  const version = data?.schemaVersion ?? SCHEMA_VERSION;
  if (version === SCHEMA_VERSION) return;
  throw new SchemeError(
    typeof version === "number" && version > SCHEMA_VERSION
      ? "Made with a newer version of Sundog. Update the app to open it."
      : `schemaVersion: It must be the number ${SCHEMA_VERSION}, without quotes.`,
  );
}

/** A whole, valid scheme from parsed JSON, and how many items of unknown kinds it `skipped`. */
export function readScheme(data, options) {
  checkVersion(data);
  if (!isRecord(data) || !Array.isArray(data.elements)) {
    throw new SchemeError("This is not a Sundog scheme: it has no list of “elements”.");
  }
  const elements = readList(data, ELEMENTS, options);
  const annotations = readList(data, ANNOTATIONS);
  mendIds([...elements.items, ...annotations.items]);
  const overlays = recordAt(data, "overlays");
  const scheme = createScheme({
    ...readDetails(data),
    ...within("Scheme, ", () => readFields({ name: SCHEME_NAME }, data)),
    elements: elements.items,
    annotations: annotations.items,
    overlays: within("Overlays, ", () => readFields(OVERLAY_FIELDS, overlays)),
  });
  return { scheme, skipped: elements.skipped + annotations.skipped };
}
