import assert from "node:assert/strict";

import { replaceById } from "../../../modules/editing/index.js";
import { traceRays } from "../../../modules/engine/index.js";
import { knownAmong, solve, typableFields } from "../../../modules/solving/index.js";
import { distanceParameterOf, parametersOf, placeElement } from "../../../modules/studio/index.js";
import { readAmount, say } from "../../../modules/text/index.js";
import { workingsOf } from "../../../modules/textbook/index.js";
import { preset } from "../../instruments/support/bench.js";
import { ALL, HOME } from "../../studio/support/bench.js";

export const object = (x, props) => preset("object", x, props);

export const lens = (x, idealFocalMm, props) =>
  preset("converging-lens", x, { id: `lens ${x}`, idealFocalMm, ...props });

/** At the origin, facing left. */
export const mirror = (focalMm, props) =>
  preset("concave-mirror", 0, { curvatureMm: -2 * focalMm, ...props });

function valueOf(typed, field) {
  if (typeof typed !== "string" || field.type === "choice") return typed;
  const { value } = readAmount(typed, field.item ?? field, {});
  return field.item ? [value] : value;
}

function withTyped(elements, [label, typed]) {
  const last = elements.at(-1);
  const { field, set } = [distanceParameterOf(last, elements), ...parametersOf(last)].find(
    (parameter) => parameter && say(parameter.field.label) === label,
  );
  const { elements: changed, problem } = set(last, valueOf(typed, field));
  assert.equal(problem && say(problem), undefined);
  return replaceById(elements, changed);
}

/** The elements after some steps as problems.js writes them. */
export const setUp = (steps) =>
  steps.reduce((elements, step, i) => {
    if (!Array.isArray(step)) return Object.entries(step).reduce(withTyped, elements);
    const { element } = ALL.find(({ name }) => name === step.at(-1));
    return [...elements, { ...placeElement(element, elements, HOME), id: `${i}` }];
  }, []);

export const worked = (elements, options) =>
  workingsOf(traceRays(elements, { budget: 2000 }), options);

/** Types numbers, by the names of their quantities, into the Working at a `place`: `{elements}` or `{problem}`. */
export function withKnown(start, known, { place = 0, ...options } = {}) {
  const workingsFor = (bench) => worked(bench, options);
  let [elements, knowns] = [start, []];
  for (const [name, typed] of Object.entries(known)) {
    const working = workingsFor(elements)[place];
    const field = Object.values(typableFields(working, elements)).find(
      ({ label }) => say(label) === name,
    );
    knowns = [[field.id, valueOf(typed, field)], ...knownAmong(working, knowns)];
    const result = solve({ working, elements, workingsFor }, knowns);
    if (result.problem) return { problem: say(result.problem) };
    ({ elements } = result);
  }
  return { elements };
}
