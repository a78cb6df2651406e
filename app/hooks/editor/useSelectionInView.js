import { useEffect, useMemo, useRef, useState } from "react";
import { useStore } from "react-redux";

import { originOf } from "../../../modules/basics/index.js";
import { isOnScreen, toScreen } from "../../../modules/drawing/index.js";
import { centreOf } from "../../../modules/editing/index.js";
import { isInView } from "../../../modules/studio/index.js";
import { selectChosenItems } from "../../store/editorCommands.js";
import { selectScheme, selectSelection } from "../../store/editorSlice.js";
import { MOTION } from "../../theme.js";
import { useOnUnmount } from "../useOnUnmount.js";

/**
 * Keeps the selection in sight on the board, but leaves alone someone who has zoomed in on its edge.
 *   onLayout     for the view around the board, which shrinks for the deck and the keyboard
 *   follow()     before a change that may move the selection
 *   startEdit()  the board's, followed in that way
 *   showWhole()  after making a new selection
 *   getFrame()   the board as it is seen
 */
export function useSelectionInView(boardRef) {
  const store = useStore();
  const size = useRef({ width: 0, height: 0 });
  const resizing = useRef(null);
  useOnUnmount(() => clearTimeout(resizing.current?.timer));
  const [request, setRequest] = useState(null);

  const sight = useMemo(() => {
    const getFrame = () => boardRef.current.getFrame();
    function follow() {
      const centre = centreOf(selectChosenItems(store.getState()));
      if (boardRef.current && isInView(getFrame(), centre)) setRequest({});
    }
    return {
      getFrame,
      follow,
      startEdit: () => boardRef.current.startEdit(follow),
      showWhole: () => setRequest({ whole: true }),
      onLayout({ nativeEvent: { layout } }) {
        if (!layout.width) return;
        // The board passes through other sizes as the keyboard rises and the deck folds away.
        const formerSize = resizing.current?.formerSize ?? size.current;
        clearTimeout(resizing.current?.timer);
        const timer = setTimeout(() => {
          resizing.current = null;
          setRequest({ formerSize });
        }, MOTION.resizeRestMs);
        resizing.current = { formerSize, timer };
        size.current = { width: layout.width, height: layout.height };
      },
    };
  }, [boardRef, store]);

  // An effect, because the board has to have the changed scheme and size first.
  useEffect(() => {
    const state = store.getState();
    const ids = selectSelection(state);
    if (!request || ids.length === 0) return;
    const { whole, formerSize } = request;
    const frame = sight.getFrame();
    const centre = centreOf(selectChosenItems(state));
    const wasOutOfSight =
      formerSize?.width === frame.width && !isOnScreen(formerSize, toScreen(frame, centre));
    if (!whole && (wasOutOfSight || isInView(frame, centre))) return;
    const staying = selectScheme(state).elements.filter(
      (element) => !formerSize && isInView(frame, originOf(element)),
    );
    boardRef.current.reveal([...ids, ...staying.map(({ id }) => id)]);
  }, [boardRef, request, sight, store]);

  return sight;
}
