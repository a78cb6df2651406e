import { useMemo } from "react";
import { useSelector } from "react-redux";

import { itemsAmong, subjectOf } from "../../store/editorCommands.js";
import { selectContent } from "../../store/editorSlice.js";
import { MOTION } from "../../theme.js";
import { splitParameters } from "../../utils/editor/splitParameters.js";
import { deriveSignal, pacedSignal } from "../../utils/signals.js";
import { useSignal } from "../useSignal.js";

function inspect(scheme, ids) {
  const items = itemsAmong(scheme, ids);
  const subject = subjectOf(items, ids);
  const diagram = scheme?.overlays.equation ? scheme.elements : null;
  const { essentials, others } = splitParameters(subject, diagram);
  const values = new Map([...essentials, ...others].map(({ id, get }) => [id, get(subject)]));
  return { items, subject, essentials, others, values };
}

/** All that the inspector shows but for its plain numbers, which follow a drag without a render. */
const outlineOf = ({ items, values }) =>
  JSON.stringify([
    items.annotations.length === 1 && items.elements.length === 0 && items.annotations,
    Array.from(values, ([id, value]) => (typeof value === "number" ? id : [id, value])),
  ]);

/**
 * The selected `items`, the `subject` of their parameters, those as `essentials` and `others`, and
 * their `values` by id. `liveOf(id)` is a signal of one of those while the signal `dragged` holds a scheme.
 */
export function useInspected(ids, dragged) {
  const content = useSelector(selectContent);
  const stored = useMemo(() => inspect(content, ids), [content, ids]);
  const { moving, liveOf } = useMemo(() => {
    const paced = pacedSignal(dragged, MOTION.liveNumbersMs);
    const inspected = deriveSignal(paced, (scheme) => scheme && inspect(scheme, ids));
    const signals = {};
    return {
      moving: inspected,
      liveOf: (id) => (signals[id] ??= deriveSignal(inspected, (now) => now?.values.get(id))),
    };
  }, [dragged, ids]);
  useSignal(dragged, Boolean);
  useSignal(moving, (now) => outlineOf(now ?? stored));
  return { ...(moving.get() ?? stored), liveOf };
}
