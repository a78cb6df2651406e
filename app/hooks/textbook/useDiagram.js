import { useCallback, useState } from "react";
import { useDispatch } from "react-redux";

import { distance } from "../../../modules/basics/index.js";
import { imagePointers, toScreen } from "../../../modules/drawing/index.js";
import { TOUCH_SIZE } from "../../../modules/editing/index.js";
import { t } from "../../../modules/text/index.js";
import { useMessages } from "../../context/MessagesContext.jsx";
import { overlaysChanged } from "../../store/editorSlice.js";
import { createSignal } from "../../utils/signals.js";

/**
 * Ties the open scheme's board to its `<EquationStrip>`, and gives the props of each. A tap on the
 * pointer to an image brings the image into view, and any other tap goes on to `onTap`.
 */
export function useDiagram({ scheme: { overlays }, rays, selection, boardRef, onTap }) {
  const dispatch = useDispatch();
  const { notify } = useMessages();
  const [shown] = useState(() => createSignal(null));

  const onHide = useCallback(() => {
    dispatch(overlaysChanged({ equation: false }));
    notify(t("textbook:strip.hidden"));
  }, [dispatch, notify]);

  function followPointer(point, ...scale) {
    const frame = boardRef.current.getFrame();
    const isTapped = ({ at }) => distance(at, toScreen(frame, point)) <= TOUCH_SIZE / 2;
    if (!imagePointers({ overlays, rays }, frame).some(isTapped)) return onTap(point, ...scale);
    boardRef.current.fit();
    return true;
  }

  return {
    board: { onShown: overlays.equation ? shown.set : undefined, onTap: followPointer },
    strip: {
      rays,
      shown,
      showsNormals: overlays.normals,
      selectedId: selection[0],
      onHide,
    },
  };
}
