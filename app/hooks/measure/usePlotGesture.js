import { useMemo, useRef, useState } from "react";
import { Gesture } from "react-native-gesture-handler";

import { useLatest } from "../useLatest.js";
import { useNoFling } from "../useNoFling.js";

/** A finger must go this far sideways to scrub, so that the panel can still be scrolled. */
const SCRUB_SLOP = [-5, 5];

/**
 * The `gesture` of a plot, whose view takes the ref `surface`. A tap or a sideways drag calls
 * `onScrub(x)`, and a pinch ends in `onPinch(scale)`.
 */
export function usePlotGesture(testId, handlers) {
  const surface = useRef(null);
  const [isScrubbing, setScrubbing] = useState(false);
  useNoFling(surface, isScrubbing);
  const getHandlers = useLatest(handlers);
  const gesture = useMemo(() => {
    const scrub = ({ x }) => getHandlers().onScrub?.(x);
    return Gesture.Race(
      Gesture.Pan()
        .runOnJS(true)
        .maxPointers(1)
        .activeOffsetX(SCRUB_SLOP)
        .onStart(() => setScrubbing(true))
        .onUpdate(scrub)
        .onFinalize(() => setScrubbing(false))
        .withTestId(testId),
      Gesture.Pinch()
        .runOnJS(true)
        .onEnd(({ scale }) => getHandlers().onPinch?.(scale)),
      Gesture.Tap().runOnJS(true).onEnd(scrub),
    );
  }, [getHandlers, testId]);
  return { gesture, surface };
}
