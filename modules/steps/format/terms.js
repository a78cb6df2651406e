// The pieces that steps are made of, as Valibot schemas. A message with a colon is a catalogue key.
import * as v from "valibot";

import { formulaProblem, needsLight, quantitiesIn } from "../../quantities/index.js";
import { messageAt } from "../../text/index.js";

export const STEP_LIMITS = Object.freeze({
  textLength: 600,
  quantities: 40,
  figures: 16,
  controls: 4,
  readouts: 4,
  marks: 16,
  options: 6,
  mistakes: 8,
  rows: 8,
  columns: 4,
  parts: 6,
  legs: 6,
  workingLines: 8,
});

/** The length comes first, so that a huge list is refused without reading it. */
export const list = (item, least, most) =>
  v.pipe(
    v.custom((items) => Array.isArray(items) && items.length <= most, "steps:refusals.tooMany"),
    v.array(item),
    v.minLength(least, "steps:refusals.tooFew"),
  );

export const listWithIds = (item, least, most) =>
  v.pipe(
    list(item, least, most),
    v.check(
      (items) => new Set(items.map(({ id }) => id)).size === items.length,
      "steps:refusals.sameId",
    ),
  );

export const ID = v.pipe(v.string(), v.regex(/^[\w-]{1,40}$/));

export const NUMBER = v.pipe(v.number(), v.finite());

export const POSITIVE = v.pipe(NUMBER, v.gtValue(0));

export const OWN_TEXT = v.pipe(
  v.string(),
  v.maxLength(STEP_LIMITS.textLength, "steps:refusals.tooLong"),
);

const isMessage = (key) => /^\w+:[\w.-]{1,200}$/.test(key) && typeof messageAt(key) === "string";

const MESSAGE = v.strictObject({
  key: v.pipe(v.string(), v.check(isMessage, "steps:refusals.noMessage")),
});

export const TEXT = v.lazy((given) => (typeof given === "string" ? OWN_TEXT : MESSAGE));

/** Wrong answers with feedback of their own. */
export const mistakesOf = (entries) =>
  v.optional(
    listWithIds(v.strictObject({ id: ID, say: TEXT, ...entries }), 0, STEP_LIMITS.mistakes),
    [],
  );

/** The terms that depend on a step's elements. One set counts the quantities of one step. */
export function termsFor(elements) {
  const asked = new Set();

  function problemOf(given, { isTruth, isQuick }) {
    const problem = formulaProblem(given, elements, { isTruth });
    if (problem) return `quantities:problems.${problem}`;
    if (isQuick && needsLight(given)) return "steps:refusals.tooSlow";
    quantitiesIn(given).forEach((quantity) => asked.add(JSON.stringify(quantity)));
    return asked.size > STEP_LIMITS.quantities ? "steps:refusals.tooManyQuantities" : null;
  }

  const formula = (wanted) =>
    v.custom(
      (given) => !problemOf(given, wanted),
      ({ input }) => problemOf(input, wanted),
    );
  const coordinate = formula({ isQuick: true });
  const elementId = (suits = () => true) =>
    v.custom(
      (id) => elements.some((it) => it.id === id && suits(it)),
      "quantities:problems.noElement",
    );

  return {
    formula: formula({}),
    condition: formula({ isTruth: true }),
    point: v.strictTuple([coordinate, coordinate]),
    elementId,
  };
}
