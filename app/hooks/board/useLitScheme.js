import { useMemo } from "react";

import { withChanges } from "../../../modules/editing/index.js";
import { deriveSignal } from "../../utils/signals.js";
import { traceAtOnce } from "./useTrace.js";

function relit(lit, changes) {
  const edited = withChanges(lit, changes);
  const isTraced = !lit.rays || edited.elements === lit.elements;
  return isTraced ? edited : { ...edited, rays: traceAtOnce(edited.elements) };
}

const signalsById = (changes) =>
  new Map(
    ["elements", "annotations"].flatMap((list) =>
      changes.get()[list].map(({ id }, i) => [id, deriveSignal(changes, (now) => now[list][i])]),
    ),
  );

/**
 * The scheme with its rays, as `lit`. During an edit that lags behind the finger, and signals give
 * the latest: `live` the whole, and `moving` each changed item by its id.
 */
export function useLitScheme({ elements, annotations, overlays }, rays, steps) {
  const lit = useMemo(
    () => ({ elements, annotations, overlays, rays }),
    [elements, annotations, overlays, rays],
  );
  const changes = useMemo(
    () => steps?.get().changes && deriveSignal(steps, (step) => step.changes),
    [steps],
  );
  const moving = useMemo(() => changes && signalsById(changes), [changes]);
  const live = useMemo(
    () => changes && deriveSignal(changes, (now) => relit(lit, now)),
    [changes, lit],
  );
  return { lit, live, moving };
}
