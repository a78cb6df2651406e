import { useMemo } from "react";

import { bundledQuestions } from "../../utils/tasks/openQuestions.js";
import { useComputed } from "../compute/useComputed.js";

/** A PupilRow for each of the `answers`, with what was `handedIn`; undefined until first marked. */
export function useMarkedAnswers(task, answers) {
  const wanted = useMemo(
    () => ({ task, bundled: bundledQuestions(task), answers }),
    [task, answers],
  );
  const { value, input } = useComputed("markAnswers", wanted, { restMs: 0 });
  return useMemo(
    () => value?.map((row) => ({ ...row, handedIn: input.answers[row.index] })),
    [value, input],
  );
}
