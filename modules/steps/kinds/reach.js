// Work the controls until something holds. The answer is `{values}`, one for each control.
import * as v from "valibot";

import { areAllowed, valuesSchema, withValues } from "../controls/controls.js";
import { findValues } from "../controls/search.js";
import { mistakesOf } from "../format/terms.js";
import { advised, RIGHT, wrongBecause } from "../verdicts.js";

async function judge(step, { values }, ask) {
  const { until, mistakes } = step;
  const [holds, ...errs] = await ask(
    [until, ...mistakes.map(({ when }) => when)],
    withValues(step, values),
  );
  if (holds) return RIGHT;
  return errs.includes(true) ? wrongBecause(mistakes[errs.indexOf(true)].say) : advised("notYet");
}

/** The values that the step states, or else the first found whose verdict `isWanted`. */
async function answerWith(stated, isWanted, step, ask) {
  const accepts = async (values) => isWanted(await judge(step, { values }, ask));
  const values = stated ?? (await findValues(step.controls, accepts))[0];
  return values ? { values } : null;
}

export const reach = {
  fields: ({ condition }) => ({
    until: condition,
    solution: v.optional(v.unknown()),
    mistakes: mistakesOf({ when: condition, example: v.optional(v.unknown()) }),
  }),
  problemOf({ controls, solution, mistakes }) {
    if (controls.length === 0) return "noControl";
    const stated = [solution, ...mistakes.map(({ example }) => example)];
    return stated.every((values) => values === undefined || areAllowed(controls, values))
      ? null
      : "badValues";
  },
  answerFields: (step) => ({ values: valuesSchema(step) }),
  finish: (_step, _draft, { values }) => ({ values }),
  judge,
  right: (step, ask) => answerWith(step.solution, ({ isRight }) => isRight, step, ask),
  wrong: (step, ask) =>
    Promise.all(
      step.mistakes.map(async ({ id, say, example }) => ({
        id,
        say,
        answer: await answerWith(example, ({ feedback }) => feedback === say, step, ask),
      })),
    ),
};
