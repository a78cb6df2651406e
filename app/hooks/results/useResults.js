import { useCallback, useMemo } from "react";
import { useDispatch } from "react-redux";

import { headingsOf, readingFor, readyTable, withoutRow } from "../../../modules/results/index.js";
import { resultsChanged } from "../../store/editorSlice.js";
import { useQuantities } from "../compute/useQuantities.js";
import { useSetting } from "../useSetting.js";

/** The scheme's `table` as it stands ready, with its `headings` and the row that would come `next`. */
export function useResults({ elements, annotations, results }) {
  const dispatch = useDispatch();
  const [signConvention] = useSetting("signConvention");
  const { table, headings, reading, layouts } = useMemo(() => {
    const scheme = { elements, annotations, results };
    const ready = readyTable(scheme, signConvention);
    return {
      table: ready,
      headings: headingsOf(ready.columns, scheme),
      reading: readingFor(ready, scheme),
      layouts: [elements],
    };
  }, [elements, annotations, results, signConvention]);

  // While the formulas keep their identity, a slow reading stays on show until the next is ready.
  const formulasText = JSON.stringify(reading.formulas);
  const formulas = useMemo(() => JSON.parse(formulasText), [formulasText]);
  const [values] = useQuantities(formulas, layouts, undefined, reading.options);

  const change = useCallback((next) => dispatch(resultsChanged(next)), [dispatch]);
  const deleteRow = useCallback((index) => change(withoutRow(results, index)), [change, results]);
  return { table, headings, next: reading.rowOf(values), change, deleteRow };
}
