import { useSyncExternalStore } from "react";

/** A signal's value, or what `select` takes from it. The component renders when that changes. */
export const useSignal = (signal, select = (value) => value) =>
  useSyncExternalStore(signal.subscribe, () => select(signal.get()));
