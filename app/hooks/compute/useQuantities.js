import { useCallback, useMemo } from "react";

import { needsLight, readQuantities } from "../../../modules/quantities/index.js";
import { useServices } from "../../context/ServicesContext.js";
import { useSetting } from "../useSetting.js";
import { isCostly } from "../board/useTrace.js";
import { useComputed } from "./useComputed.js";

/**
 * A row of the formulas' values for each list of elements in `layouts`. Those that need the
 * continuous light, and all on a costly bench, come from another thread, and are undefined until then.
 * The arguments must keep their identity until they change.
 */
export function useQuantities(formulas, layouts, before, options = {}) {
  const [usualConvention] = useSetting("signConvention");
  const { annotations, signConvention = usualConvention } = options;
  const areAllSlow = layouts.some(isCostly);
  const slow = useMemo(
    () => (areAllSlow ? formulas : formulas.filter(needsLight)),
    [formulas, areAllSlow],
  );
  const wanted = useMemo(
    () =>
      slow.length > 0 ? { formulas: slow, layouts, annotations, before, signConvention } : null,
    [slow, layouts, annotations, before, signConvention],
  );
  const { value, input } = useComputed("quantities", wanted, { hasDraft: true });
  const computed = input?.formulas === slow ? value : undefined;
  return useMemo(
    () =>
      layouts.map((elements, row) =>
        formulas.map((formula) =>
          slow.includes(formula)
            ? computed?.[row]?.[slow.indexOf(formula)]
            : readQuantities([formula], elements, { annotations, before, signConvention })[0],
        ),
      ),
    [formulas, layouts, annotations, before, signConvention, slow, computed],
  );
}

/** readQuantities, with slow work sent to another thread. It gives a promise. */
export function useQuantityReader() {
  const { compute } = useServices();
  return useCallback(
    async (formulas, elements, options) =>
      formulas.some(needsLight) || isCostly(elements)
        ? (await compute.run("quantities", { formulas, layouts: [elements], ...options }))[0]
        : readQuantities(formulas, elements, options),
    [compute],
  );
}
