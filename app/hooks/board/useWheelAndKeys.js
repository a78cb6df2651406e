import { useEffect, useRef } from "react";
import { Platform } from "react-native";

import { listenToWheelAndKeys } from "../../../modules/editing/index.js";

/** The ref for a board's surface, which in a browser then answers the wheel and the keys. */
export function useWheelAndKeys(getProps, camera, controller) {
  const surface = useRef(null);

  useEffect(() => {
    if (Platform.OS !== "web") return undefined;
    return listenToWheelAndKeys(surface.current, { getProps, camera, controller });
  }, [getProps, camera, controller]);

  return surface;
}
