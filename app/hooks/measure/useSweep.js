import { useEffect, useMemo, useState } from "react";

import { planSweep } from "../../../modules/sweep/index.js";
import { useJob } from "../compute/useJob.js";

/**
 * A sweep, which goes on while other tools are open. `start(elements)` sweeps them as they are now.
 * It is `running`, as `{plan, part, outline}`, until it has a `result`: `{elements, plan,
 * points, isCut, isNarrowed}`.
 */
export function useSweep() {
  const [isShown, setShown] = useState(false);
  const [choices, setChoices] = useState({});
  const [elements, start] = useState(null);
  const [finished, setFinished] = useState(null);
  const job = useJob("sweep");
  const { start: startJob, cancel } = job;
  const plan = useMemo(() => elements && planSweep(elements, choices), [elements, choices]);

  useEffect(() => {
    if (!plan) return undefined;
    startJob({ elements, choices }).then((curve) => setFinished({ elements, plan, ...curve }));
    return cancel;
  }, [startJob, cancel, elements, choices, plan]);

  const result = plan && finished?.plan === plan ? finished : null;
  return {
    isShown,
    setShown,
    choices,
    setChoices,
    running: plan && !result ? { plan, ...job.progress } : null,
    result,
    start,
    close: () => start(null),
  };
}
