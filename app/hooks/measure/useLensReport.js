import { useMemo, useState } from "react";

import { memoized } from "../../../modules/basics/index.js";
import { affordableSegments } from "../../../modules/drawing/index.js";
import { lensReport, workingWavelength } from "../../../modules/instruments/index.js";
import { DEVICE } from "../board/useTrace.js";
import { useComputed } from "../compute/useComputed.js";

const SEGMENTS_IN_A_REPORT = 5000;

/** A large scheme's report is a job. The last one stands until the next, unless a lens of it is gone. */
function useSlowReport(elements, wavelengthNm, isWanted) {
  const input = useMemo(
    () => (isWanted ? { elements, wavelengthNm } : null),
    [isWanted, elements, wavelengthNm],
  );
  const { value = null } = useComputed("lensReport", input, { restMs: 0 });
  const isGone = (lensId) => elements.every(({ id }) => id !== lensId);
  return value?.lensIds?.some(isGone) ? null : value;
}

/**
 * `reportOn(elements)` gives a lens report, or null until there is one. It is at the source's
 * wavelength, or at one that was set, which holds until it is set to null or the source changes colour.
 */
export function useLensReport(elements, isShown) {
  const [typed, setTyped] = useState(null);
  const sourceNm = workingWavelength(elements);
  if (typed && typed.sourceNm !== sourceNm) setTyped(null);
  const typedNm = typed?.nm;
  const isSlow = affordableSegments(elements, DEVICE) < SEGMENTS_IN_A_REPORT;
  const slowReport = useSlowReport(elements, typedNm, isShown && isSlow);
  return {
    reportOn: useMemo(
      () => memoized((list) => (isSlow ? slowReport : lensReport(list, typedNm))),
      [isSlow, slowReport, typedNm],
    ),
    followsSource: !typed,
    setWavelength: (nm) => setTyped(nm === null || nm === sourceNm ? null : { nm, sourceNm }),
  };
}
