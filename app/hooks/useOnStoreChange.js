import { useEffect, useEffectEvent } from "react";
import { useStore } from "react-redux";

/** Calls `onChange(now, before)` whenever what `select` gives changes, without a render. */
export function useOnStoreChange(select, onChange) {
  const store = useStore();
  const report = useEffectEvent(onChange);
  useEffect(() => {
    let now = select(store.getState());
    return store.subscribe(() => {
      const before = now;
      now = select(store.getState());
      if (now !== before) report(now, before);
    });
  }, [select, store]);
}
