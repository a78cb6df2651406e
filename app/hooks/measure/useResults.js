import { useCallback, useMemo, useState } from "react";
import { useDispatch, useStore } from "react-redux";

import {
  headingsOf,
  readingFor,
  readyTable,
  rowProblem,
  withoutRow,
  withRow,
} from "../../../modules/results/index.js";
import { LIMITS } from "../../../modules/scheme/index.js";
import { say, t } from "../../../modules/text/index.js";
import { useMessages } from "../../context/MessagesContext.jsx";
import { useServices } from "../../context/ServicesContext.js";
import { resultsChanged, selectContent, selectOpenings } from "../../store/editorSlice.js";
import { useQuantities, useQuantityReader } from "../compute/useQuantities.js";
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

/** `record()` adds a row to the open scheme's table, from final readings of the bench as it is now. */
export function useRecord() {
  const store = useStore();
  const read = useQuantityReader();
  const { notify, warn } = useMessages();
  const { haptics } = useServices();
  const [signConvention] = useSetting("signConvention");
  const [isRecording, setRecording] = useState(false);

  async function record() {
    const asked = store.getState();
    const scheme = selectContent(asked);
    const table = readyTable(scheme, signConvention);
    const { formulas, options, rowOf } = readingFor(table, scheme);
    setRecording(true);
    const row = rowOf(
      await read(formulas, scheme.elements, options).finally(() => setRecording(false)),
    );
    const now = store.getState();
    // A slow reading must not bring back a table that has been edited or closed meanwhile.
    if (
      selectOpenings(now) !== selectOpenings(asked) ||
      selectContent(now)?.results !== scheme.results
    )
      return;
    const problem = rowProblem(table, row);
    if (problem) return void (table.rows.length < LIMITS.resultRows ? notify : warn)(say(problem));
    store.dispatch(resultsChanged(withRow(table, row, scheme)));
    haptics.tick();
    notify(t("results:recorded", { number: table.rows.length + 1 }));
  }

  return { record, isRecording };
}
