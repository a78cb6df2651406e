import { useCallback, useLayoutEffect, useRef } from "react";

/**
 * A function that never changes and returns `value` as of the last render, for use in handlers.
 * Prefer it in a shared hook to useEffectEvent, which React 19.2 never updates inside `memo`.
 */
export function useLatest(value) {
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });
  return useCallback(() => latest.current, []);
}
