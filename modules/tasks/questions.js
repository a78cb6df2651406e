import * as v from "valibot";

import { memoized } from "../basics/index.js";
import { PLACE } from "../quantities/index.js";
import { LIMITS, readSparseScheme } from "../scheme/index.js";
import {
  areAllowed,
  controlField,
  isSoundControl,
  list,
  NUMBER,
  OWN_TEXT,
  readStep,
  withValues,
} from "../steps/index.js";
import { damagedAt, readPart } from "./parts.js";
import { readRoute } from "./puzzles.js";

/**
 * A Step of modules/steps, or a puzzle as `{id, kind: "route" | "predict", prompt, puzzle}`.
 * @typedef {object} Question
 */

const VARY = v.strictObject({
  label: OWN_TEXT,
  values: list(NUMBER, 2, LIMITS.taskVariants),
  control: v.strictObject({
    of: list(v.string(), 1, 1),
    set: v.string(),
    range: v.strictTuple([NUMBER, NUMBER]),
    about: v.optional(PLACE),
    fromDeg: v.optional(NUMBER),
  }),
});

const schemeOf = memoized((task) => readSparseScheme(task.scheme).scheme);

export const withValue = (scheme, control, value) =>
  withValues({ controls: [control], scheme }, [value]);

/** A ray may come from either side of the normal, but its angle is stated without a sign. */
const statedValues = ({ control, values }) =>
  control.set === "swing" ? values.map(Math.abs) : values;

/** What differs from pupil to pupil, as `{label, unit, values}`, or null. */
export const variationOf = memoized((task) => {
  if (!task.vary) return null;
  const { label, control, values } = readPart("vary", VARY, task.vary);
  const isSound =
    isSoundControl(control, schemeOf(task)) &&
    values.every((value) => areAllowed([control], [value]));
  if (!isSound) throw damagedAt("vary");
  return {
    label,
    unit: controlField(control, schemeOf(task)).unit,
    values: statedValues(task.vary),
  };
});

export const variantCount = (task) => variationOf(task)?.values.length ?? 1;

/** A question as a task holds it. A route puzzle is the same for everyone, so it is never `varied`. */
export function readQuestion(data, scheme, varied = scheme) {
  if (data.kind === "route") return readRoute(data, scheme);
  const { overlays, start, without = [], ...fields } = data;
  if (!Array.isArray(without)) throw damagedAt("without");
  const elements = varied.elements.filter(({ id }) => !without.includes(id));
  const step = readStep({ ...fields, scheme: { ...varied, elements, overlays } });
  if (start === undefined) return step;
  if (!areAllowed(step.controls, start)) throw damagedAt("start");
  return readStep({ ...step, scheme: withValues(step, start) });
}

/**
 * The questions that one pupil gets from a task with a scheme. It throws a PhrasedError.
 * @returns {Question[]}
 */
export function questionsOf(task, variant = 0) {
  const scheme = { ...schemeOf(task), name: task.title };
  const varied = variationOf(task)
    ? withValue(scheme, task.vary.control, task.vary.values[variant % variantCount(task)])
    : scheme;
  const questions = task.questions.map((data) => readQuestion(data, scheme, varied));
  if (new Set(questions.map(({ id }) => id)).size < questions.length) throw damagedAt("questions");
  return questions;
}
