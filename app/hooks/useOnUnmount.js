import { useEffect } from "react";

import { useLatest } from "./useLatest.js";

/** Calls the latest `callback` when the component goes. */
export function useOnUnmount(callback) {
  const getCallback = useLatest(callback);
  useEffect(() => () => void getCallback()(), [getCallback]);
}
