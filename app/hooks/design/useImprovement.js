import { useEffect, useEffectEvent, useState } from "react";
import { useDispatch } from "react-redux";

import { sameData } from "../../../modules/basics/index.js";
import { useServices } from "../../context/ServicesContext.js";
import { itemsChanged } from "../../store/editorSlice.js";

/** The job is often over in a blink, so each of its steps is left up long enough to be seen. */
const STEP_MS = 350;

/**
 * Improve, step by step. Until it ends or is stopped, only `shown` changes; the scheme then takes that
 * as one undo step. The `outcome`, `{beforeMm, afterMm, problem, isDone}`, lasts until the next edit.
 */
export function useImprovement(elements) {
  const dispatch = useDispatch();
  const { compute } = useServices();
  const [run, setRun] = useState(null);
  const [outcome, setOutcome] = useState(null);
  if (run && run.input.elements !== elements) setRun(null);
  const { input, steps = [], count = 0, isDone, beforeMm, problem, error } = run ?? {};
  const step = steps[count - 1];

  useEffect(() => {
    if (!input) return undefined;
    const running = new AbortController();
    const take = (found) => setRun((it) => it && { ...it, ...found });
    compute.run("improveLens", input, { signal: running.signal, onProgress: take }).then(
      (found) => take({ ...found, isDone: true }),
      (failure) => take({ error: failure }),
    );
    return () => running.abort();
  }, [compute, input]);

  function stop() {
    if (!run) return;
    if (step) dispatch(itemsChanged({ elements: step.elements }));
    setOutcome({
      elements: step?.elements ?? elements,
      beforeMm,
      afterMm: step?.rmsMm,
      problem,
      isDone,
    });
    setRun(null);
  }

  const hasMore = count < steps.length;
  const goOn = useEffectEvent(() =>
    hasMore ? setRun((it) => it && { ...it, count: count + 1 }) : stop(),
  );
  const isDue = hasMore || isDone;
  useEffect(() => {
    if (!isDue) return undefined;
    const timer = setTimeout(() => goOn(), count > 0 ? STEP_MS : 0);
    return () => clearTimeout(timer);
  }, [isDue, count]);

  if (error) throw error;
  return {
    shown: step?.elements ?? elements,
    isRunning: run !== null,
    outcome: !run && outcome && sameData(outcome.elements, elements) ? outcome : null,
    start: (request) => setRun({ input: { elements, ...request } }),
    stop,
  };
}
