import { useState } from "react";
import { useStore } from "react-redux";

import { readingFor, readyTable, rowProblem, withRow } from "../../../modules/results/index.js";
import { LIMITS } from "../../../modules/scheme/index.js";
import { say, t } from "../../../modules/text/index.js";
import { useMessages } from "../../context/MessagesContext.jsx";
import { useServices } from "../../context/ServicesContext.js";
import { resultsChanged, selectContent, selectOpenings } from "../../store/editorSlice.js";
import { useQuantityReader } from "../compute/useQuantities.js";
import { useSetting } from "../useSetting.js";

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
