import { useMemo } from "react";

import { useSetting } from "./useSetting.js";
import { useUnits } from "./useUnits.js";

/** The settings that decide what is written on a picture. */
export function useNotation() {
  const units = useUnits();
  const [wavelengthDisplay] = useSetting("wavelengthDisplay");
  return useMemo(
    () => ({ ...units, wavelengthLabels: wavelengthDisplay === "labelled" }),
    [units, wavelengthDisplay],
  );
}
