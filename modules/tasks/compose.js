import { asDocument, LIMITS, readTaskOutline, tidyName } from "../scheme/index.js";
import { STEP_LIMITS } from "../steps/index.js";
import { phrase, PhrasedError } from "../text/index.js";
import { worded } from "./words.js";

export const isTicked = ({ question, isSuggested }, ticks = {}) =>
  ticks[question.id] ?? isSuggested;

const refusal = (id, values) => new PhrasedError(phrase(`tasks:problems.${id}`, values));

/** Its options stand in the order of the alphabet, which does not tell the right one. */
function writtenQuestion({ prompt, right, wrong, isLit }, number, overlays) {
  const texts = [...new Set([right, ...wrong.split("\n")].map((text) => text.trim()))]
    .filter(Boolean)
    .sort();
  if (!right.trim() || texts.length < 2 || texts.length > STEP_LIMITS.options)
    throw refusal("options", { most: STEP_LIMITS.options - 1 });
  return {
    id: `choose-own-${number}`,
    kind: "choose",
    prompt: prompt.trim(),
    light: isLit ? "on" : "incident",
    overlays,
    options: texts.map((text, i) => ({ id: `option-${i}`, text })),
    right: `option-${texts.indexOf(right.trim())}`,
  };
}

const withoutMeasures = ({ annotations, ...scheme }) => ({
  ...scheme,
  annotations: annotations?.filter(({ kind }) => kind === "label"),
});

function contentOf({ scheme, overlays, proposals, vary }, { ticks, prompts = {}, own = [] }) {
  const ticked = proposals.filter((proposal) => isTicked(proposal, ticks));
  const written = own.filter(({ isOn }) => isOn);
  const questions = [
    ...ticked.map(({ question }) => ({
      ...question,
      prompt: prompts[question.id]?.trim() ?? question.prompt,
    })),
    ...written.map((it, i) => writtenQuestion(it, i + 1, overlays)),
  ];
  if (questions.length === 0) throw refusal("noQuestions");
  if (questions.length > LIMITS.taskQuestions)
    throw refusal("tooMany", { most: LIMITS.taskQuestions });
  if (questions.some(({ prompt }) => prompt === "")) throw refusal("noWords");
  const values = vary?.values.filter((value) =>
    ticked.every(({ worksFor }) => worksFor.includes(value)),
  );
  if (values?.length < 2) throw refusal("cannotVary");
  // A ruler may measure the very answer, so it stays only for the teacher's own questions.
  const shown = written.length > 0 ? scheme : withoutMeasures(scheme);
  return worded({ scheme: shown, questions, vary: values && { ...vary, values } });
}

/**
 * A `task` that has a solution for every pupil, or else the phrase for its `problem`. It is made from
 * a Plan, with the teacher's `ticks`, `prompts` and `own` questions, or from `{lesson}` or `{puzzle}`.
 */
export function composeTask(source, { id, title, ...edits }) {
  try {
    const content = source.proposals ? contentOf(source, edits) : source;
    if (tidyName(title) === "") throw refusal("noTitle");
    return { task: readTaskOutline(asDocument("task", { id, title, ...content })) };
  } catch (error) {
    if (error instanceof PhrasedError) return { problem: error.phrase };
    throw error;
  }
}
