import { useEffect, useEffectEvent } from "react";

/** Calls the latest `callback` when the component goes. */
export function useOnUnmount(callback) {
  const latest = useEffectEvent(callback);
  useEffect(() => () => void latest(), []);
}
