import { useMemo } from "react";
import { useStore } from "react-redux";

import { solve, typableFields } from "../../../modules/solving/index.js";
import { say } from "../../../modules/text/index.js";
import { workingsOf } from "../../../modules/textbook/index.js";
import { itemsChanged, selectScheme } from "../../store/editorSlice.js";
import { selectUnits } from "../../store/settingsSlice.js";
import { isCostly, traceAtOnce } from "../board/useTrace.js";
import { useSetting } from "../useSetting.js";

// Each try traces the bench on this thread, and no book sets a problem about a crowd.
const MOST_ELEMENTS = 10;

/**
 * Lets a Working of the open scheme be typed into. `fieldsOf(working)` gives the fields, and
 * `solve(working, knowns)` changes the bench in one undo step, or returns the reason why not.
 */
export function useSolver() {
  const store = useStore();
  const [signConvention] = useSetting("signConvention");
  return useMemo(
    () => ({
      fieldsOf(working) {
        const elements = selectScheme(store.getState())?.elements;
        const isProblem = elements?.length <= MOST_ELEMENTS && !isCostly(elements);
        return isProblem ? typableFields(working, elements) : {};
      },
      solve(working, knowns) {
        // A field hands over its text as it goes, by when the scheme may have been closed.
        const { elements, overlays } = selectScheme(store.getState()) ?? {};
        if (!elements?.some(({ id }) => id === working.elementId)) return undefined;
        const options = { signConvention, showsNormals: overlays.normals };
        const workingsFor = (bench) => workingsOf(traceAtOnce(bench), options);
        const solved = solve({ working, elements, workingsFor }, knowns);
        if (solved.problem) return say(solved.problem, selectUnits(store.getState()));
        store.dispatch(itemsChanged(solved));
      },
    }),
    [store, signConvention],
  );
}
