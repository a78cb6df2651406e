import { useMemo, useState } from "react";

import { memoized } from "../../../modules/basics/index.js";
import { lensReport, workingWavelength } from "../../../modules/instruments/index.js";

/**
 * `reportOn(elements)` gives a lens report at the source's wavelength, or at one that was set. That
 * holds until it is set to null, or the source changes colour.
 */
export function useLensReport(elements) {
  const [typed, setTyped] = useState(null);
  const sourceNm = workingWavelength(elements);
  if (typed && typed.sourceNm !== sourceNm) setTyped(null);
  const typedNm = typed?.nm;
  return {
    reportOn: useMemo(() => memoized((list) => lensReport(list, typedNm)), [typedNm]),
    followsSource: !typed,
    setWavelength: (nm) => setTyped(nm === null || nm === sourceNm ? null : { nm, sourceNm }),
  };
}
