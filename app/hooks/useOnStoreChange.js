import { useEffect } from "react";
import { useStore } from "react-redux";

import { useLatest } from "./useLatest.js";

/** Calls `onChange(now, before)` whenever what `select` gives changes, without a render. */
export function useOnStoreChange(select, onChange) {
  const store = useStore();
  const getOnChange = useLatest(onChange);
  useEffect(() => {
    let now = select(store.getState());
    return store.subscribe(() => {
      const before = now;
      now = select(store.getState());
      if (now !== before) getOnChange()(now, before);
    });
  }, [select, store, getOnChange]);
}
