import { useEffect, useState } from "react";

const loadedBy = new WeakMap();

/** Loads ahead of need, so that useLoaded has it at its first render. */
export async function preload(load) {
  const imported = await load();
  loadedBy.set(load, imported);
  return imported;
}

/** What `load()` imports, as `{loaded, retry}`. There is a `retry` only after it has failed. */
export function useLoaded(load, isWanted = true) {
  const [{ loaded, hasFailed }, setOutcome] = useState({ loaded: loadedBy.get(load) });
  useEffect(() => {
    if (loaded || hasFailed || !isWanted) return;
    preload(load).then(
      (imported) => setOutcome({ loaded: imported }),
      () => setOutcome({ hasFailed: true }),
    );
  }, [load, loaded, hasFailed, isWanted]);
  return { loaded, retry: hasFailed ? () => setOutcome({}) : null };
}
