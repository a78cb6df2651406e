import { createContext, useContext, useEffect, useMemo, useState } from "react";

import { createSignal } from "../../utils/signals.js";

export const PenContext = createContext(null);

export const useIsPresented = () => useContext(PenContext) !== null;

function createPen() {
  const strokes = createSignal([]);
  const earlier = () => strokes.get().slice(0, -1);
  const undo = () => strokes.set(earlier());
  const phases = {
    start: (point) => strokes.set([...strokes.get(), [point, point]]),
    // A key can erase the stroke while it is being drawn.
    move: (point) => strokes.set([...earlier(), [...(strokes.get().at(-1) ?? []), point]]),
    cancel: undo,
  };
  return {
    strokes,
    undo,
    erase: () => strokes.set([]),
    board: {
      onStroke: ({ phase, point }) => phases[phase]?.(point),
      onTap(point) {
        phases.start(point);
        return true;
      },
    },
  };
}

/** `strokes` is a signal of lines in the board's own millimetres, so they stay with what they mark. */
export function usePen(slide) {
  const [pen] = useState(createPen);
  const [isInHand, setInHand] = useState(false);
  useEffect(() => pen.erase, [pen, slide]);
  return useMemo(() => ({ ...pen, isInHand, toggle: () => setInHand(!isInHand) }), [pen, isInHand]);
}
