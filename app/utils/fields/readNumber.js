import { fieldProblem } from "../../../modules/kinds/index.js";
import { readAmount, say } from "../../../modules/text/index.js";

/** Why a value does not suit a field, in words, or null when it does. */
export function refusalOf(field, value, units) {
  const problem = fieldProblem(field, value);
  return problem && say(problem, units);
}

/** What was typed into a number field: `{value}` within its limits, or `{problem}` in words. */
export function readNumber(text, field, units) {
  const read = readAmount(text, field, units);
  const problem = read.problem ? say(read.problem) : refusalOf(field, read.value, units);
  return problem ? { problem } : read;
}
