import { useCallback, useState } from "react";

import { createSignal } from "../../utils/signals.js";

/**
 * A signal of a board's LitScheme at each step of a drag, which is null at rest, and the `onShown` that
 * feeds it. That also calls `onAlsoShown`.
 */
export function useDraggedScheme(onAlsoShown) {
  const [dragged] = useState(() => createSignal(null));
  const onShown = useCallback(
    (lit, isMoving) => {
      dragged.set(isMoving ? lit : null);
      onAlsoShown?.(lit, isMoving);
    },
    [dragged, onAlsoShown],
  );
  return { dragged, onShown };
}
