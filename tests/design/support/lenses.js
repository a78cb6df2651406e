import { findExample } from "../../../app/content/examples/index.js";
import { runToEnd } from "../../../modules/basics/index.js";
import { improveLens, judgeLens } from "../../../modules/design/index.js";
import { rowsOf, trainOf } from "../../../modules/prescriptions/index.js";

export const example = (id) => findExample(id).scheme.elements;

export const judge = (elements, conditions) => runToEnd(judgeLens({ elements, conditions }));

/** The whole Improvement, with the `elements` and `rmsMm` of its last step. */
export function improve(elements, goal, conditions) {
  const found = runToEnd(improveLens({ elements, goal, conditions }));
  return { ...found, ...found.steps?.at(-1) };
}

export const rowsIn = (elements) => rowsOf(trainOf(elements), elements);

export const byId = (elements, id) => elements.find((element) => element.id === id);

export const locking = (elements, ...ids) =>
  elements.map((it) => ({ ...it, locked: ids.includes(it.id) }));
