import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useDeferredValue, useId, useState } from "react";

import { createSignal } from "../utils/signals.js";
import { useSignal } from "./useSignal.js";

const waiting = createSignal([]);

/**
 * Whether something that is slow to draw has had its turn. Turns come after the screen has shown, in
 * order, each in a render of its own that a touch can interrupt. A covered screen takes none.
 */
export function useTurn() {
  const id = useId();
  const isFirst = useSignal(waiting, ([first]) => first === id);
  const [wasFirst, setWasFirst] = useState(false);
  if (isFirst && !wasFirst) setWasFirst(true);
  const hasHadTurn = useDeferredValue(wasFirst);

  useFocusEffect(
    useCallback(() => {
      if (hasHadTurn) return undefined;
      waiting.set([...waiting.get(), id]);
      return () => waiting.set(waiting.get().filter((other) => other !== id));
    }, [id, hasHadTurn]),
  );
  return hasHadTurn;
}
