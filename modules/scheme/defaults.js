import { ELEMENT_FIELDS, KINDS, OVERLAY_FIELDS, SCHEME_NAME } from "./kinds.js";
import { SCHEMA_VERSION } from "./limits.js";

export const DEFAULT_VIEW = { zoom: 2, cx: 0, cy: 0 };

export function fallbackOf(field, values) {
  return typeof field.fallback === "function" ? field.fallback(values) : field.fallback;
}

/** The values of `fields`, in the table's order, with each missing one at its fallback. */
export function fillFields(fields, given = {}, values = {}) {
  for (const name in fields) {
    const value = given[name];
    values[name] = value === undefined ? fallbackOf(fields[name], values) : value;
  }
  return values;
}

/** A whole element from one that has at least its `id` and `kind`. */
export function withDefaults(element) {
  const whole = fillFields(ELEMENT_FIELDS, element, { id: element.id, kind: element.kind });
  whole.props = fillFields(KINDS[element.kind].fields, element.props);
  return whole;
}

/** A whole scheme from any of its parts. `view.zoom` is in points per millimetre. */
export function createScheme({ elements = [], overlays, createdAt, updatedAt, ...parts }) {
  const created = createdAt ?? new Date().toISOString();
  return {
    schemaVersion: SCHEMA_VERSION,
    id: "",
    name: SCHEME_NAME.fallback,
    view: DEFAULT_VIEW,
    sourceExampleId: null,
    previewPng: "",
    createdAt: created,
    updatedAt: updatedAt ?? created,
    annotations: [],
    ...parts,
    elements: elements.map(withDefaults),
    overlays: fillFields(OVERLAY_FIELDS, overlays),
  };
}

/** What people call an element: "Lens", or "Lens 2" among several. */
export function elementName(element, elements) {
  const sameKind = elements.filter((other) => other.kind === element.kind);
  const { label } = KINDS[element.kind];
  if (sameKind.length < 2) return label;
  return `${label} ${sameKind.findIndex((other) => other.id === element.id) + 1}`;
}
