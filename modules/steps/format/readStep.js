import * as v from "valibot";

import { PLACE } from "../../quantities/index.js";
import { readScheme, SCHEMA_VERSION } from "../../scheme/index.js";
import { phrase, PhrasedError } from "../../text/index.js";
import { isSoundControl } from "../controls/controls.js";
import { KINDS } from "../kinds/index.js";
import { isPrediction, revealedSetup } from "../setup.js";
import { SETUP_DEFAULTS, setupFields } from "./setupFields.js";
import { ID, list, STEP_LIMITS, termsFor, TEXT } from "./terms.js";

/**
 * A Setup, with the fields of its kind and these.
 * @typedef {object} Step
 * @property {string} id
 * @property {"choose" | "reach" | "number" | "table" | "draw"} kind
 * @property {string} phase  a step that is to "predict" takes one answer, right or not
 * @property {import("../texts.js").Text} prompt  with an optional `hint`, `result` and `working`
 * @property {Object<string, Array>} figures  formulas, by the names that its texts use
 * @property {number[][]} [bounds]  the lower left and upper right corners of what must be in view
 * @property {object} reveal  the parts of its Setup that change once it is answered
 */

const PHASES = ["explore", "predict", "observe", "measure", "explain", "apply"];
const LONGEST_PLACE = 60;

const refusal = (place, problem) =>
  new PhrasedError(phrase("steps:refusals.at", { place: place.slice(0, LONGEST_PLACE), problem }));

function parse(schema, data, whole) {
  const { success, output, issues } = v.safeParse(schema, data, { abortEarly: true });
  if (success) return output;
  const [issue] = issues;
  const key = /^\w+:\S+$/.test(issue.message) ? issue.message : "steps:refusals.malformed";
  throw refusal(v.getDotPath(issue) ?? whole, phrase(key));
}

/** A scheme with anything left out would be marked wrongly. */
function wholeScheme(given) {
  const { scheme, notes } = readScheme(
    { schemaVersion: SCHEMA_VERSION, ...given },
    { sparse: true },
  );
  if (notes.length > 0) throw refusal("scheme", notes[0]);
  return scheme;
}

const OUTLINE = v.looseObject({
  kind: v.picklist(Object.keys(KINDS)),
  scheme: v.looseObject({}),
  reveal: v.optional(v.looseObject({ scheme: v.optional(v.looseObject({})) }), {}),
});

const hasFewFigures = (figures) => Object.keys(figures ?? {}).length <= STEP_LIMITS.figures;

const stepSchema = (kind, terms) =>
  v.strictObject({
    id: ID,
    kind: v.string(),
    phase: v.optional(v.picklist(PHASES), "apply"),
    prompt: TEXT,
    hint: v.optional(TEXT),
    result: v.optional(TEXT),
    working: v.optional(list(TEXT, 0, STEP_LIMITS.workingLines), []),
    figures: v.optional(
      v.pipe(v.custom(hasFewFigures, "steps:refusals.tooMany"), v.record(ID, terms.formula)),
      {},
    ),
    bounds: v.optional(
      v.pipe(
        v.strictTuple([PLACE, PLACE]),
        v.check(([low, high]) => low[0] < high[0] && low[1] < high[1]),
      ),
    ),
    ...setupFields(terms),
    reveal: v.strictObject(setupFields(terms)),
    ...kind.fields(terms),
  });

/**
 * The one reader of steps, for bundled ones and strangers' alike.
 * @returns {Step}
 */
export function readStep(data) {
  const given = parse(OUTLINE, data, "step");
  const kind = KINDS[given.kind];
  const scheme = wholeScheme(given.scheme);
  const later = given.reveal.scheme && { scheme: wholeScheme(given.reveal.scheme) };
  const terms = termsFor([...scheme.elements, ...(later?.scheme.elements ?? [])]);
  const read = parse(
    stepSchema(kind, terms),
    { ...given, scheme, reveal: { ...given.reveal, ...later } },
    "step",
  );
  const step = { ...SETUP_DEFAULTS, light: isPrediction(read) ? "off" : "on", ...read };

  for (const { controls, scheme: shown } of [step, revealedSetup(step)]) {
    const index = controls.findIndex((control) => !isSoundControl(control, shown));
    if (index >= 0)
      throw refusal(`${step.id}.controls.${index}`, phrase("steps:refusals.badControl"));
  }
  const problem = kind.problemOf?.(step);
  if (problem) throw refusal(step.id, phrase(`steps:refusals.${problem}`));
  return step;
}

/** An answer from another device, checked against its step. */
export const readAnswer = (step, data) =>
  parse(v.strictObject(KINDS[step.kind].answerFields(step)), data, "answer");
