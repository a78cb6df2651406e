import { useCallback, useState } from "react";

import { createSignal } from "../../utils/signals.js";

/**
 * A signal of a board's elements at each step of a drag, which is null at rest, and the `onShown` that
 * feeds it. That also calls `onAlsoShown`.
 */
export function useMovingElements(onAlsoShown) {
  const [moving] = useState(() => createSignal(null));
  const onShown = useCallback(
    (lit, isMoving) => {
      moving.set(isMoving ? lit.elements : null);
      onAlsoShown?.(lit, isMoving);
    },
    [moving, onAlsoShown],
  );
  return { moving, onShown };
}
