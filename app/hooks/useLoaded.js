import { useEffect, useState } from "react";

const loadedBy = new WeakMap();

/** What `load()` imports, as `{loaded, retry}`. There is a `retry` only after it has failed. */
export function useLoaded(load, isWanted = true) {
  const [{ loaded, hasFailed }, setOutcome] = useState({ loaded: loadedBy.get(load) });
  useEffect(() => {
    if (loaded || hasFailed || !isWanted) return;
    load().then(
      (imported) => {
        loadedBy.set(load, imported);
        setOutcome({ loaded: imported });
      },
      () => setOutcome({ hasFailed: true }),
    );
  }, [load, loaded, hasFailed, isWanted]);
  return { loaded, retry: hasFailed ? () => setOutcome({}) : null };
}
