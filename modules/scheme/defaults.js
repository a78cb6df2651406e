import { fillFields, withDefaults } from "../kinds/index.js";
import { OVERLAY_FIELDS, SCHEME_FIELDS } from "./fields.js";
import { SCHEMA_VERSION } from "./limits.js";

export const DEFAULT_VIEW = { zoom: 2, cx: 0, cy: 0 };

/** A whole scheme from any of its parts. `view.zoom` is in points per millimetre. */
export function createScheme({ elements = [], overlays, createdAt, updatedAt, ...parts }) {
  const created = createdAt ?? new Date().toISOString();
  return {
    id: "",
    view: DEFAULT_VIEW,
    sourceExampleId: null,
    previewPng: "",
    createdAt: created,
    updatedAt: updatedAt ?? created,
    annotations: [],
    results: null,
    ...parts,
    ...fillFields(SCHEME_FIELDS, parts),
    schemaVersion: SCHEMA_VERSION,
    elements: elements.map(withDefaults),
    overlays: fillFields(OVERLAY_FIELDS, overlays),
  };
}
