// Pick one option. The answer is `{choice}`.
import * as v from "valibot";

import { ID, listWithIds, STEP_LIMITS, TEXT } from "../format/terms.js";
import { revealedSetup } from "../setup.js";
import { advised, RIGHT, wrongBecause } from "../verdicts.js";

/** The one that is stated to be `right`, or else the first that `holds` once the step is revealed. */
async function rightOption(step, ask) {
  const { options, right } = step;
  if (right) return options.find(({ id }) => id === right);
  const truths = await ask(
    options.map(({ holds }) => holds),
    revealedSetup(step).scheme,
  );
  return options[truths.indexOf(true)];
}

export const choose = {
  fields: ({ condition }) => ({
    options: listWithIds(
      v.strictObject({ id: ID, text: TEXT, say: v.optional(TEXT), holds: v.optional(condition) }),
      2,
      STEP_LIMITS.options,
    ),
    right: v.optional(ID),
  }),
  problemOf({ options, right }) {
    const isDecided = right
      ? options.some(({ id }) => id === right)
      : options.every(({ holds }) => holds);
    return isDecided ? null : "noRightOption";
  },
  answerFields: ({ options }) => ({ choice: v.picklist(options.map(({ id }) => id)) }),
  finish: (_step, { choice }) => choice && { choice },

  async judge(step, { choice }, ask) {
    const chosen = step.options.find(({ id }) => id === choice);
    if (chosen === (await rightOption(step, ask))) return RIGHT;
    return chosen.say ? wrongBecause(chosen.say) : advised("otherOption");
  },
  async right(step, ask) {
    const option = await rightOption(step, ask);
    return option ? { choice: option.id } : null;
  },
  async wrong(step, ask) {
    const right = await rightOption(step, ask);
    return step.options
      .filter((option) => option !== right)
      .map(({ id, say }) => ({ id, say, answer: { choice: id } }));
  },
};
