import { runWithPauses } from "../../basics/index.js";

function* untilAborted(signal, steps) {
  let step = steps.next();
  for (; !step.done && !signal.aborted; step = steps.next()) yield;
  return step.value;
}

/** A compute service for some jobs, in this thread, as the page's policy allows no worker. */
export const runInSlices = (jobs) => ({
  run: (name, input, { signal }) => runWithPauses(untilAborted(signal, jobs[name](input))),
});
