import { useCallback, useRef, useState } from "react";

import { createSignal } from "../../utils/signals.js";

/** What a step acts on. A gesture's steps all act on the same. */
const subjectOf = ({ changes, drag }) =>
  changes && [drag?.handle, ...changes.elements, ...changes.annotations].map((it) => it?.id).join();

/**
 * The gesture under way, as `[steps, show]`. `steps` is a signal of its latest Step, or null at rest.
 * `show(step)` renders only for a gesture's first step, and for the null that ends it.
 */
export function useGestureSteps() {
  const [steps, setSteps] = useState(null);
  const gesture = useRef(null);
  const show = useCallback((step) => {
    const subject = step && subjectOf(step);
    if (gesture.current && gesture.current.subject === subject)
      return gesture.current.steps.set(step);
    gesture.current = step && { subject, steps: createSignal(step) };
    setSteps(gesture.current?.steps ?? null);
  }, []);
  return [steps, show];
}
