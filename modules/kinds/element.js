import { memoized, toWorld } from "../basics/index.js";
import { fieldProblem } from "./fields/checks.js";
import { fillFields, hasFields } from "./fields/fallbacks.js";
import * as field from "./fields/types.js";
import { sampleCurves } from "./geometry/curves.js";
import { ELEMENT_LIMITS } from "./limits.js";
import { KINDS, modeOf } from "./table/index.js";

/**
 * One thing on the bench. It is whole when no field is missing, and is never changed in place.
 * @typedef {{id: string, kind: string, name: string, number: number, x: number, y: number,
 *   angleDeg: number, locked: boolean, enabled: boolean, props: object}} Element
 */

/** What every element has beside its `id`, `kind` and `props`. */
export const ELEMENT_FIELDS = {
  name: field.text("name", "", {
    optional: true,
    mayBeBlank: true,
    maxLength: ELEMENT_LIMITS.elementNameLength,
  }),
  number: field.count("number", 1, { optional: true, max: 1_000_000 }),
  x: field.coordinate("x"),
  y: field.coordinate("y"),
  angleDeg: field.angle("angle", 0),
  locked: field.toggle("locked", false, { optional: true }),
  enabled: field.toggle("enabled", true, { optional: true }),
};

/** A whole element from one that has at least its `id` and `kind`. */
export function withDefaults(element) {
  const whole = fillFields(ELEMENT_FIELDS, element, { id: element.id, kind: element.kind });
  whole.props = fillFields(KINDS[element.kind].fields, element.props);
  return whole;
}

/** The same, but a whole element is returned as it is. */
export const wholeOf = (element) =>
  hasFields(ELEMENT_FIELDS, element) && hasFields(KINDS[element.kind].fields, element.props)
    ? element
    : withDefaults(element);

function firstProblem(fields, values) {
  for (const name in fields) {
    const phrase = fieldProblem(fields[name], values[name]);
    if (phrase) return { field: name, phrase };
  }
  return null;
}

const problemInFields = (element) =>
  firstProblem(ELEMENT_FIELDS, element) ?? firstProblem(KINDS[element.kind].fields, element.props);

const brokenRule = ({ kind, props }) => KINDS[kind].rule?.(props) ?? null;

/** Why a whole element is not valid, as `{field, phrase}`, or null when it is. */
export const findProblem = (element) => problemInFields(element) ?? brokenRule(element);

/** The same for an edit, which also may not state a size that the element would not have. */
export const editProblem = (element, before) =>
  problemInFields(element) ??
  KINDS[element.kind].editRule?.(element.props, before.props) ??
  brokenRule(element);

/** The element facing the other way, in the same place; itself if it has no other way to face. */
export function flipped(element) {
  const changes = modeOf(element).flip?.(element);
  return changes ? { ...element, ...changes } : element;
}

export const canFlip = (element) => flipped(element) !== element;

export const shapeOf = (element) => modeOf(element).shape(element.props);

/** Runs of [u, v] points: one closed run for a body, and an open run for each curve of a sheet. */
export function outlineOf(element) {
  const { isBody, curves } = shapeOf(element);
  const runs = sampleCurves(curves);
  return isBody ? [runs.flatMap((points) => points.slice(0, -1))] : runs;
}

export const worldOutlineOf = (element) =>
  outlineOf(element).map((points) => points.map((point) => toWorld(element, point)));

/** The same points in one list. Every edit measures the whole bench, so each element keeps its own. */
export const outlinePointsOf = memoized((element) => worldOutlineOf(element).flat());
