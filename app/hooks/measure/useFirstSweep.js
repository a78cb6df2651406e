import { useMemo } from "react";
import { useSelector } from "react-redux";

import { sweepOffers } from "../../../modules/sweep/index.js";
import { selectSelection } from "../../store/editorSlice.js";
import { useComputed } from "../compute/useComputed.js";

/**
 * The `offer` that a sweep starts from, while one `isWanted`. It is at once the likeliest by kind,
 * which a job then tries on the light, and replaces if its reading stays level.
 */
export function useFirstSweep(elements, isWanted) {
  const [selectedId] = useSelector(selectSelection);
  const bench = useMemo(
    () => (isWanted ? { elements, selectedId } : null),
    [elements, selectedId, isWanted],
  );
  const { value, input, isFinal } = useComputed("firstSweep", bench);
  return useMemo(() => {
    if (!bench) return {};
    const isTried = input && input.selectedId === bench.selectedId;
    const offer = (isTried && value) || sweepOffers(bench).next().value;
    return { offer, isTrying: !isFinal, hasNoLaw: isTried && value === null };
  }, [bench, input, value, isFinal]);
}
