import { useEffect, useMemo, useRef, useState } from "react";
import { useStore } from "react-redux";

import { createFrame } from "../../modules/drawing/index.js";
import { centreOf, originOf } from "../../modules/editing/index.js";
import { isInView } from "../../modules/studio/index.js";
import { selectChosenItems } from "../store/editorCommands.js";
import { selectScheme, selectSelection } from "../store/editorSlice.js";

/**
 * Keeps the selection in sight on the board. Give `onLayout` to the view around the board, which
 * shrinks for the deck and the phone's keyboard. Call `follow()` after moving the selection, and
 * `showWhole()` after making a new one. `getFrame()` is the board as it is seen.
 */
export function useSelectionInView(boardRef) {
  const store = useStore();
  const size = useRef({ width: 0, height: 0 });
  const [request, setRequest] = useState(null);

  const sight = useMemo(
    () => ({
      getFrame: () => createFrame({ ...size.current, view: boardRef.current.getView() }),
      follow: () => setRequest({ keepsOthers: true }),
      showWhole: () => setRequest({ keepsOthers: true, whole: true }),
      onLayout({ nativeEvent: { layout } }) {
        if (!layout.width) return;
        size.current = { width: layout.width, height: layout.height };
        setRequest({});
      },
    }),
    [boardRef],
  );

  // An effect, because the board has to have the changed scheme and size first.
  useEffect(() => {
    const state = store.getState();
    const ids = selectSelection(state);
    if (!request || ids.length === 0) return;
    const frame = sight.getFrame();
    if (!request.whole && isInView(frame, centreOf(selectChosenItems(state)))) return;
    const others = selectScheme(state).elements.filter(
      (element) => request.keepsOthers && isInView(frame, originOf(element)),
    );
    boardRef.current.reveal([...ids, ...others.map(({ id }) => id)]);
  }, [boardRef, request, sight, store]);

  return sight;
}
