import { readAmount, say } from "../../../modules/text/index.js";

const LARGEST = 1e15;

/**
 * A typed answer as `{value}` in its kept `unit`, or null with any `problem` in words. A bare number
 * is in the `shown` unit, and one that is typed with a unit is in that.
 */
export function readTyped(text, { label, unit, shown }) {
  if (/^[\s−-]*$/.test(text)) return { value: null };
  const bare = readAmount(text, { label, unit: "", max: LARGEST }, {});
  const { value, problem } = bare.problem
    ? readAmount(text, { label, unit, max: LARGEST }, {})
    : { value: bare.value * shown.size };
  return problem
    ? { value: null, problem: say(problem) }
    : { value: Math.abs(value) < LARGEST ? value : null };
}
