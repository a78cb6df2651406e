import { useEffect, useMemo, useState } from "react";

import { followJob } from "../../../modules/compute/index.js";
import { useServices } from "../../context/ServicesContext.js";
import { MOTION } from "../../theme.js";

/**
 * The latest result of a job, as `{value, input, isFinal, progress}`. The given `input` must keep
 * its identity until it changes, and null stops the work. While it changes the last result stays,
 * or drafts follow it if the job `hasDraft`; the final run starts after `restMs`.
 */
export function useComputed(name, input, { hasDraft = false, restMs = MOTION.sceneRestMs } = {}) {
  const { compute } = useServices();
  const [computed, setComputed] = useState({});
  const follower = useMemo(
    () => followJob(compute, name, setComputed, { hasDraft }),
    [compute, name, hasDraft],
  );

  useEffect(() => follower.stop, [follower]);
  useEffect(() => {
    if (input) follower.update(input, restMs);
    else follower.stop();
  }, [follower, input, restMs]);

  const isFinal = computed.input === input && !computed.isDraft;
  const result = useMemo(() => ({ ...computed, isFinal }), [computed, isFinal]);
  if (computed.error) throw computed.error;
  return result;
}
