import { useEffect } from "react";
import { Platform } from "react-native";

/**
 * In a browser, keeps a finger's moves over a view from those around it. React and its responders
 * would search all of them for a handler at every step, which takes a fifth of a drag's script.
 */
export function useOwnMoves(viewRef) {
  useEffect(() => {
    if (Platform.OS !== "web") return undefined;
    const listening = new AbortController();
    const listen = (type, listener) =>
      viewRef.current.addEventListener(type, listener, { passive: true, signal: listening.signal });
    // The responders need the first move, or they await the mouse events that follow a tap.
    let hasMoved = false;
    listen("touchstart", () => (hasMoved = false));
    listen("touchmove", (event) => {
      if (hasMoved) event.stopPropagation();
      hasMoved = true;
    });
    listen("pointermove", (event) => event.stopPropagation());
    return () => listening.abort();
  }, [viewRef]);
}
