import { useMemo, useState } from "react";

import { hitOn, readPatternAt, zoomedRange } from "../../../modules/instruments/index.js";
import { useComputed } from "../compute/useComputed.js";
import { useSignal } from "../useSignal.js";

const CLOSE_UP = { extent: "closeUp" };

const holds = ([from, to], mm) => mm !== null && mm >= from && mm <= to;

/**
 * The profile of a screen or detector, which follows the meter, with the choices of what it shows.
 * `profile` is undefined until it is known, and null where it is dark. `extent` is "closeUp",
 * "whole", or null after zooming.
 */
export function useProfile(meter, target) {
  const elements = useSignal(meter.elements);
  const sourceIds = (hitOn(target, useSignal(meter.readings))?.sources ?? [])
    .filter(
      ({ sourceId, intensity }) => intensity > 0 && elements.some(({ id }) => id === sourceId),
    )
    .map(({ sourceId }) => sourceId);
  const [chosenId, setSourceId] = useState(null);
  const [view, setView] = useState(CLOSE_UP);
  const [cursorMm, setCursorMm] = useState(null);

  const sourceId = sourceIds.includes(chosenId) ? chosenId : null;
  const [elementId, halfMm] = [target.id, target.props.lengthMm / 2];
  const input = useMemo(() => {
    const rangeMm = view.extent === "whole" ? [-halfMm, halfMm] : view.rangeMm;
    return { elements, elementId, sourceId, rangeMm };
  }, [elements, elementId, sourceId, view, halfMm]);
  const {
    value: profile,
    input: measured,
    isFinal,
  } = useComputed("profile", input, { hasDraft: true });

  const shown = profile ? [profile.pattern.fromMm, profile.pattern.toMm] : [0, 0];
  const range = input.rangeMm ?? shown;
  const zoomTo = (factor, middleMm) =>
    setView({ extent: null, rangeMm: zoomedRange(target, range, factor, middleMm) });
  return {
    profile,
    isFinal,
    elements: measured?.elements ?? elements,
    sources: { ids: sourceIds, chosenId: sourceId, choose: setSourceId },
    extent: view.extent,
    setExtent: (extent) => setView({ extent }),
    zoomBy: (factor) => zoomTo(factor, holds(range, cursorMm) ? cursorMm : undefined),
    cursor: profile && holds(shown, cursorMm) ? readPatternAt(profile.pattern, cursorMm) : null,
    moveCursor(mm) {
      setCursorMm(mm);
      if (!holds(range, mm)) zoomTo(1, mm);
    },
  };
}
