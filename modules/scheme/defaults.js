import { remainder, roundToDecimals } from "../basics/index.js";
import { fillFields, withDefaults } from "../kinds/index.js";
import { OVERLAY_FIELDS, SCHEME_FIELDS } from "./fields.js";
import { SCHEMA_VERSION } from "./limits.js";

/**
 * A bench with all that is saved with it. docs/reference/scheme-format.md describes each key.
 * @typedef {{id: string, name: string, elements: Element[], annotations: Annotation[],
 *   overlays: object, results: ?Results, upright: boolean, view: object,
 *   sourceExampleId: ?string, createdAt: string, updatedAt: string, previewPng: string}} Scheme
 *
 * A ruler, protractor, label, line or arrow. It does not touch the light.
 * @typedef {{id: string, kind: string, points: number[][], text: string,
 *   attachments?: (?Attachment)[]}} Annotation
 */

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

export const itemsOf = ({ elements, annotations }) => [...elements, ...annotations];

/** A whole element with no id yet, at a place that was computed and so is rid of rounding noise. */
export function elementAt(frame, kind, props) {
  const [x, y, angleDeg] = [frame.x, frame.y, remainder(frame.angleDeg, 360)].map((value) =>
    roundToDecimals(value, 9),
  );
  return withDefaults({ id: "", kind, x, y, angleDeg, props });
}
