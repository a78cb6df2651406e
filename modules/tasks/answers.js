// One pupil's answer to one question.
import * as v from "valibot";

import { sameData } from "../basics/index.js";
import { answerFrom, blankDraft, readAnswer, valuesOf } from "../steps/index.js";
import { PhrasedError } from "../text/index.js";
import { PUZZLE_RULES } from "./puzzles.js";

/** Stands for the answer of a pupil who asked a lesson to show the right one. */
export const SHOWN = { wasShown: true };

/** Stored or handed-in data as an answer to a question, or null if it is not one. */
export function answerTo(question, data) {
  if (!data) return null;
  if (question.puzzle) return v.is(PUZZLE_RULES[question.kind].schema, data) ? data : null;
  if (sameData(data, SHOWN)) return SHOWN;
  try {
    return readAnswer(question, data);
  } catch (error) {
    if (error instanceof PhrasedError) return null;
    throw error;
  }
}

/** What is worth keeping of a step in hand: a whole answer, or a drawing or table that is begun. */
export function answerSoFar(step, draft, { values, signConvention }) {
  if (step.kind === "reach" && sameData(values, valuesOf(step))) return null;
  const whole = answerFrom(step, draft, { values, signConvention });
  if (whole) return whole;
  const blank = blankDraft(step);
  if (!sameData(draft.parts, blank.parts)) return { parts: draft.parts };
  return sameData(draft.rows, blank.rows)
    ? null
    : answerTo(step, { rows: draft.rows, signConvention });
}

/** Whether nothing is left to do. Only a route, whose player shows it, must also be right. */
export function isFinished(question, answer) {
  if (!answer) return false;
  if (question.kind === "route") return PUZZLE_RULES.route.isSolved(question.puzzle, answer);
  return (
    answer === SHOWN || question.kind === "predict" || answerFrom(question, answer, answer) !== null
  );
}
