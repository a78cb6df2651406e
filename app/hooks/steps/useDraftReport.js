import { useEffect, useEffectEvent } from "react";

import { MOTION } from "../../theme.js";
import { useOnUnmount } from "../useOnUnmount.js";

/** Calls `onChange(draft, values)` whenever a play has come to rest, and as it goes. */
export function useDraftReport({ draft, values }, onChange) {
  const report = () => onChange?.(draft, values);
  const reportAtRest = useEffectEvent(report);
  useOnUnmount(report);
  useEffect(() => {
    const timer = setTimeout(() => reportAtRest(), MOTION.viewRestMs);
    return () => clearTimeout(timer);
  }, [draft, values]);
}
