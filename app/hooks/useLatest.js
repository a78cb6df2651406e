import { useCallback, useLayoutEffect, useRef } from "react";

/** A function that never changes and returns `value` as of the last render, for use in handlers. */
export function useLatest(value) {
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });
  return useCallback(() => latest.current, []);
}
