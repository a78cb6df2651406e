import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef } from "react";
import { Platform } from "react-native";

/**
 * In a browser, the keyboard's place on a screen: at its bar when it opens, and where it was left
 * when it is returned to. Gives the ref for the bar. A `tab` leaves the focus on the tab bar.
 */
export function useScreenFocus(tab) {
  const bar = useRef(null);
  const leftAt = useRef(null);

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== "web") return undefined;
      const screen = bar.current.closest("main");
      // The body has no offset parent, nor has a control on a screen that was just covered.
      const isAdrift = !document.activeElement.offsetParent;
      const place = leftAt.current?.isConnected ? leftAt.current : !tab && bar.current;
      if (isAdrift && place) place.focus({ preventScroll: true });

      const remember = ({ target }) => (leftAt.current = target);
      screen.addEventListener("focusin", remember);
      return () => screen.removeEventListener("focusin", remember);
    }, [tab]),
  );

  return bar;
}
