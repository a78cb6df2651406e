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

const holdsAt = async (step, values) => (await judge(step, { values })).isRight;

// What solved a goal for one pupil's numbers usually solves it for the next.
const solutionsOf = memoized(() => new Map());

/** One control must be enough, which keeps the search short for the pupil and for us. */
async function canBeReached(step, solutions) {
  if (await holdsAt(step, valuesOf(step))) return false;
  const alone = step.controls.map((control) => ({ ...step, controls: [control] }));
  for (const [i, { values }] of solutions) {
    if (await holdsAt(alone[i], values)) return true;
  }
  for (const [i, one] of alone.entries()) {
    const solution = await rightAnswer(one);
    if (!solution) continue;
    solutions.set(i, solution);
    return true;
  }
  return false;
}

export async function isSolvable({ question, isFair = () => true, solvedBy }, scheme, varied) {
  const read = readOrNull(question, scheme, varied);
  if (!read || !(await isFair(read))) return false;
  if (solvedBy && solutionsOf(question).size === 0) solutionsOf(question).set(...solvedBy);
  if (read.kind === "reach") return canBeReached(read, solutionsOf(question));
  return Boolean(read.puzzle) || (await auditStep(read)).length === 0;
}

/** Teachers build the bench that works, so a goal that already holds gets another `start`. */
export async function withWorkToDo(proposal, scheme) {
  const step = proposal.question.kind === "reach" && readOrNull(proposal.question, scheme);
  if (!step || !(await holdsAt(step, valuesOf(step)))) return proposal;
  for (const [
    i,
    {
      range: [low, high],
    },
  ] of step.controls.entries()) {
    for (const part of OTHER_STARTS) {
      const start = withValueAt(valuesOf(step), [i], roundTo(low + part * (high - low), 1));
      if (!(await holdsAt(step, start)))
        return { ...proposal, question: { ...proposal.question, start } };
    }
  }
  return proposal;
}
