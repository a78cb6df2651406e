import { useEffect } from "react";
import { Platform } from "react-native";

const keepFromBrowser = (event) => event.cancelable && event.preventDefault();

/**
 * For a view that handles its own drags. Chromium ends a quick drag with an unseen fling, even
 * where nothing may scroll, and spends the next tap on stopping it.
 */
export function useNoFling(viewRef, isActive = true) {
  useEffect(() => {
    if (Platform.OS !== "web" || !isActive) return undefined;
    const node = viewRef.current;
    node.addEventListener("touchmove", keepFromBrowser, { passive: false });
    return () => node.removeEventListener("touchmove", keepFromBrowser);
  }, [viewRef, isActive]);
}
