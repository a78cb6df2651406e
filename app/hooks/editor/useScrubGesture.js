import { useDispatch } from "react-redux";

import { gestureCancelled, gestureEnded, gestureStarted } from "../../store/editorSlice.js";

/** The props that make a RulerSlider's scrub one undo step of the open scheme. */
export function useScrubGesture() {
  const dispatch = useDispatch();
  return {
    onScrubStart: () => dispatch(gestureStarted()),
    onScrubEnd: () => dispatch(gestureEnded()),
    onScrubCancel: () => dispatch(gestureCancelled()),
  };
}
