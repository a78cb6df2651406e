// Give a number. The answer is `{value, signConvention}`, in the unit that the quantity is kept in.
import { NUMBER } from "../format/terms.js";
import { revealedSetup } from "../setup.js";
import { amountFields, formulasOfAmount, markAmount, SIGN_CONVENTION } from "./amounts.js";

const valuesFor = (step, ask, signConvention) =>
  ask(formulasOfAmount(step), revealedSetup(step).scheme, signConvention);

const answerOf = (value, signConvention) =>
  Number.isFinite(value) ? { value, signConvention } : null;

export const number = {
  fields: amountFields,
  answerFields: () => ({ value: NUMBER, signConvention: SIGN_CONVENTION }),
  finish: (_step, { value }, { signConvention }) => answerOf(value, signConvention),
  judge: async (step, { value, signConvention }, ask) =>
    markAmount(
      value,
      step,
      await valuesFor(step, ask, signConvention),
      revealedSetup(step).scheme.elements,
    ),
  right: async (step, ask, signConvention) =>
    answerOf((await valuesFor(step, ask, signConvention))[0], signConvention),
  async wrong(step, ask, signConvention) {
    const [, ...values] = await valuesFor(step, ask, signConvention);
    return step.mistakes.map(({ id, say }, i) => ({
      id,
      say,
      answer: answerOf(values[i], signConvention),
    }));
  },
};
