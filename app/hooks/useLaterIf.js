import { useDeferredValue } from "react";

/** The value; but if it `isSlow` to use, only in a later render of its own, and null at first. */
export function useLaterIf(isSlow, value) {
  const later = useDeferredValue(isSlow ? value : null, null);
  return isSlow ? later : value;
}
