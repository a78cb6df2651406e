import { createContext, useContext, useMemo, useRef, useState } from "react";

import { useOnceSteady } from "../hooks/useOnceSteady.js";
import { DOUBLE_TAP_REACH, MOTION } from "../theme.js";

const TapsContext = createContext(null);
const LastTapContext = createContext(null);

// A press by a key or a screen reader has no place.
function placeOf(event) {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  return pageX || pageY ? { x: pageX, y: pageY } : null;
}

const isNear = (a, b) => Math.max(Math.abs(a.x - b.x), Math.abs(a.y - b.y)) < DOUBLE_TAP_REACH - 1;

/** Remembers where a control was tapped, for as long as another tap there would be a double tap. */
export function TapsProvider({ children }) {
  const [lastTap, setLastTap] = useState(null);
  const latest = useRef(null);

  // The time counts from when the tap's result is drawn, however long that takes.
  useOnceSteady(lastTap, MOTION.doubleTapMs, () => {
    latest.current = null;
    setLastTap(null);
  });

  const taps = useMemo(
    () => ({
      accept(event, { repeats } = {}) {
        const place = placeOf(event);
        if (!place) return true;
        // A busy phone can report the second tap before its cover is drawn.
        if (latest.current && isNear(latest.current, place)) return false;
        latest.current = repeats ? null : place;
        setLastTap(latest.current);
        return true;
      },
    }),
    [],
  );

  return (
    <TapsContext value={taps}>
      <LastTapContext value={lastTap}>{children}</LastTapContext>
    </TapsContext>
  );
}

/** `accept(pressEvent, {repeats})` is false for the second tap of a double tap. */
export const useTaps = () => useContext(TapsContext);

export const useLastTap = () => useContext(LastTapContext);
