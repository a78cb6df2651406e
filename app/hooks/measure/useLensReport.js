import { useMemo, useState } from "react";

import { memoized } from "../../../modules/basics/index.js";
import { affordableSegments } from "../../../modules/drawing/index.js";
import { lensMarks, workingWavelength } from "../../../modules/instruments/index.js";
import { DEVICE } from "../board/useTrace.js";
import { useComputed } from "../compute/useComputed.js";

const SEGMENTS_FOR_MARKS = 5000;

/**
 * The lens `report`, or null until there is one. The last one stands until the next `isFinal`, unless a
 * lens of it is gone. It is at the source's wavelength, or at one that was set, which holds until it is
 * set to null or the source changes colour. `marksOn(elements)` is what the board draws of it: in a
 * small scheme, that follows a drag.
 */
export function useLensReport(elements, isShown) {
  const [typed, setTyped] = useState(null);
  const sourceNm = workingWavelength(elements);
  if (typed && typed.sourceNm !== sourceNm) setTyped(null);
  const wavelengthNm = typed?.nm;
  const wanted = useMemo(
    () => (isShown ? { elements, wavelengthNm } : null),
    [isShown, elements, wavelengthNm],
  );
  const { value = null, input, isFinal } = useComputed("lensReport", wanted, { restMs: 0 });
  const isGone = (lensId) => elements.every(({ id }) => id !== lensId);
  const report = !isShown || value?.lensIds?.some(isGone) ? null : value;
  const isSmall = affordableSegments(elements, DEVICE) >= SEGMENTS_FOR_MARKS;
  return {
    report,
    isFinal,
    marksOn: useMemo(
      () =>
        memoized((list) =>
          report && isSmall && list !== input.elements
            ? { pupilMm: report.pupilMm, ...lensMarks(list, wavelengthNm) }
            : report,
        ),
      [report, isSmall, input, wavelengthNm],
    ),
    followsSource: !typed,
    setWavelength: (nm) => setTyped(nm === null || nm === sourceNm ? null : { nm, sourceNm }),
  };
}
