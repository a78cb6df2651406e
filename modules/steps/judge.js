import { readQuantities } from "../quantities/index.js";
import { KINDS } from "./kinds/index.js";

/**
 * @typedef {object} Verdict
 * @property {boolean} isRight
 * @property {?import("./texts.js").Text} feedback  what to say of a wrong answer
 * @property {Array} [marks]  a Verdict for each part of a drawing, or a list for each row of a table
 *
 * Gives the values of formulas, as readQuantities does, or a promise of them. A screen hands in one
 * that sends slow work to another thread.
 * @typedef {(formulas: Array[], elements: object[], options: object) => *} Reader
 */

const askerFor =
  (step, read) =>
  async (formulas, { elements }, signConvention) =>
    read(formulas, elements, { before: step.scheme.elements, signConvention });

/** @returns {Promise<Verdict>} */
export const judge = async (step, answer, read = readQuantities) =>
  KINDS[step.kind].judge(step, answer, askerFor(step, read));

/** A right answer, or null if none can be found. */
export const rightAnswer = async (step, { signConvention, read = readQuantities } = {}) =>
  KINDS[step.kind].right(step, askerFor(step, read), signConvention);

/** Each wrong answer that the step lists, as `{id, answer, say}`. The answer is null if none is found. */
export const wrongAnswers = async (step, { signConvention, read = readQuantities } = {}) =>
  KINDS[step.kind].wrong(step, askerFor(step, read), signConvention);

/** An answer that has not been begun. */
export const blankDraft = (step) => KINDS[step.kind].blank?.(step) ?? {};

/** A draft as an answer, given the controls' `values` and the `signConvention`; null until it is whole. */
export const answerFrom = (step, draft, context) =>
  KINDS[step.kind].finish(step, draft, context) || null;
