import { useCallback } from "react";

import { useServices } from "../../context/ServicesContext.js";
import { quickReadings } from "../../utils/measure/quickReadings.js";
import { DEVICE } from "../board/useTrace.js";

/** `await readScreens(scheme)` gives its final readings, for a file or a picture. */
export function useReadScreens() {
  const { compute } = useServices();
  return useCallback(
    async ({ elements }) =>
      quickReadings(elements, DEVICE) ?? compute.run("readScreens", { elements }),
    [compute],
  );
}
