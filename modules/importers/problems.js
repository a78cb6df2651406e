import { SchemeError } from "../scheme/index.js";
import importers from "../text/en/importers.json" with { type: "json" };
import { addTopics, phrase } from "../text/index.js";

addTopics({ importers });

/**
 * What the user has agreed to. A refusal that one of these would lift has a `question`: its `id` is
 * the name of the answer, and one for a glass has the `name` that the file uses.
 * @typedef {object} Answers
 * @property {Map<string, object>} [glasses]  The Substance to use for each name that is not known
 * @property {boolean} [enlarge]  Scale up a lens whose radii are too small
 * @property {boolean} [leaveOut]  Leave out the objects that cannot be traced
 * @property {boolean} [anyway]  Open a lens whose parts stand in each other's light
 */

export const note = (id, values) => phrase(`importers:${id}`, values);

export const refusal = (id, values) => new SchemeError(note(id, values));

export const question = (id, values) =>
  Object.assign(refusal(`questions.${id}.cause`, values), { question: { id, ...values } });
