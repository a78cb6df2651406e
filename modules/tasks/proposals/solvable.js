// Whether a proposed question can be answered.
import { memoized, roundTo, withValueAt } from "../../basics/index.js";
import { auditStep, judge, rightAnswer, valuesOf } from "../../steps/index.js";
import { PhrasedError } from "../../text/index.js";
import { readQuestion } from "../questions.js";
import { worded } from "../words.js";

const OTHER_STARTS = [0.8, 0.15];

function readOrNull(question, scheme, varied) {
  try {
    return readQuestion(worded(question), scheme, varied);
  } catch (error) {
    if (error instanceof PhrasedError) return null;
    throw error;
  }
}

const holdsAt = async (step, values, read) => (await judge(step, { values }, read)).isRight;

// What solved a goal for one pupil's numbers usually solves it for the next.
const solutionsOf = memoized(() => new Map());

/** One control must be enough, which keeps the search short for the pupil and for us. */
async function canBeReached(step, solutions, read) {
  if (await holdsAt(step, valuesOf(step), read)) return false;
  const alone = step.controls.map((control) => ({ ...step, controls: [control] }));
  for (const [i, { values }] of solutions) {
    if (await holdsAt(alone[i], values, read)) return true;
  }
  for (const [i, one] of alone.entries()) {
    const solution = await rightAnswer(one, { read });
    if (!solution) continue;
    solutions.set(i, solution);
    return true;
  }
  return false;
}

/** With a `varied` scheme, it is for the pupil who gets that one. */
export async function isSolvable(proposal, { scheme, newReader }, varied) {
  const { question, isFair = () => true, solvedBy } = proposal;
  const [step, read] = [readOrNull(question, scheme, varied), newReader()];
  if (!step || !(await isFair(step, read))) return false;
  if (solvedBy && solutionsOf(question).size === 0) solutionsOf(question).set(...solvedBy);
  if (step.kind === "reach") return canBeReached(step, solutionsOf(question), read);
  return Boolean(step.puzzle) || (await auditStep(step, { read })).length === 0;
}

/** Teachers build the bench that works, so a goal that already holds gets another `start`. */
export async function withWorkToDo(proposal, { scheme, newReader }) {
  const step = proposal.question.kind === "reach" && readOrNull(proposal.question, scheme);
  const read = newReader();
  if (!step || !(await holdsAt(step, valuesOf(step), read))) return proposal;
  for (const [i, { range }] of step.controls.entries()) {
    const [low, high] = range;
    for (const part of OTHER_STARTS) {
      const start = withValueAt(valuesOf(step), [i], roundTo(low + part * (high - low), 1));
      if (!(await holdsAt(step, start, read)))
        return { ...proposal, question: { ...proposal.question, start } };
    }
  }
  return proposal;
}
