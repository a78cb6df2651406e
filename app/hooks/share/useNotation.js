import { useMemo } from "react";

import { useSetting } from "../useSetting.js";

/** The settings that decide what is written on a picture. */
export function useNotation() {
  const [angleUnit] = useSetting("angleUnit");
  const [wavelengthDisplay] = useSetting("wavelengthDisplay");
  return useMemo(
    () => ({ angleUnit, wavelengthLabels: wavelengthDisplay === "labelled" }),
    [angleUnit, wavelengthDisplay],
  );
}
