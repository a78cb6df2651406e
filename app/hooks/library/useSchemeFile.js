import { useCallback } from "react";

import { NO_READINGS } from "../../../modules/instruments/index.js";
import { isDetector } from "../../../modules/kinds/index.js";
import { schemeFile } from "../../utils/files.js";
import { useReadScreens } from "../measure/useReadScreens.js";

/** `await fileOf(scheme)` is its JSON file, which carries what its detectors read. */
export function useSchemeFile() {
  const readScreens = useReadScreens();
  return useCallback(
    async (scheme) =>
      schemeFile(
        scheme,
        scheme.elements.some(isDetector) ? await readScreens(scheme) : NO_READINGS,
      ),
    [readScreens],
  );
}
