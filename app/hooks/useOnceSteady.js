import { useEffect } from "react";

import { useLatest } from "./useLatest.js";

/** Calls the latest `action` once `value` has stayed the same for `ms`, unless it is empty. */
export function useOnceSteady(value, ms, action) {
  const getAction = useLatest(action);
  useEffect(() => {
    if (!value) return undefined;
    const timer = setTimeout(() => getAction()(), ms);
    return () => clearTimeout(timer);
  }, [value, ms, getAction]);
}
