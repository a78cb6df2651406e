import { useMemo } from "react";

import { memoized } from "../../../modules/basics/index.js";
import { withChanges, withItems } from "../../../modules/editing/index.js";
import { deriveSignal } from "../../utils/signals.js";
import { traceAtOnce } from "./useTrace.js";

// Each may need a trace of its own, so more than these wait for the drag's next report.
const MOST_FOLLOWED = 24;

const isAttached = ({ attachments }) => Boolean(attachments);

const areFollowed = memoized((annotations) => {
  const count = annotations.filter(isAttached).length;
  return count > 0 && count <= MOST_FOLLOWED;
});

/** It is traced only if its rays are read, which they need not be while another thread draws them. */
function relit(lit, changes) {
  const edited = (areFollowed(lit.annotations) ? withChanges : withItems)(lit, changes);
  if (!lit.rays || edited.elements === lit.elements) return edited;
  const { elements, annotations, overlays } = edited;
  let rays;
  return {
    elements,
    annotations,
    overlays,
    get rays() {
      return (rays ??= traceAtOnce(elements));
    },
  };
}

const asItIs = (lit) => lit;

/** `[id, signal]` for the items of one `list` in a signal of items. */
const signalsIn = (items, list, isWanted = () => true) =>
  items
    .get()
    [list].flatMap((item, i) =>
      isWanted(item) ? [[item.id, deriveSignal(items, (now) => now[list][i])]] : [],
    );

/**
 * The scheme with its rays, as `lit`. During an edit that lags behind the finger, and signals give
 * the latest: `live` the whole, and `moving` each changed or attached item by its id.
 */
export function useLitScheme({ elements, annotations, overlays }, rays, steps, conceal = asItIs) {
  const whole = useMemo(
    () => ({ elements, annotations, overlays, rays }),
    [elements, annotations, overlays, rays],
  );
  const lit = useMemo(() => conceal(whole), [conceal, whole]);
  const changes = useMemo(
    () => steps?.get().changes && deriveSignal(steps, (step) => step.changes),
    [steps],
  );
  const edited = useMemo(
    () =>
      changes && new Map(["elements", "annotations"].flatMap((list) => signalsIn(changes, list))),
    [changes],
  );
  const live = useMemo(
    () => changes && deriveSignal(changes, (now) => conceal(relit(whole, now))),
    [changes, conceal, whole],
  );
  const moving = useMemo(
    () =>
      live && areFollowed(annotations)
        ? new Map([...edited, ...signalsIn(live, "annotations", isAttached)])
        : edited,
    [annotations, edited, live],
  );
  return { lit, live, moving };
}
